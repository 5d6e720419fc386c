import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, type Tone, TONE_COLORS } from '../theme/tokens';

interface StatusIconProps {
  /** A glyph with no circle of its own, such as `checkmark-sharp`, `close`, `alert` or `help`. */
  icon: IconName;
  tone: Tone;
}

/** The large round icon of a result screen. */
export function StatusIcon({ icon, tone }: StatusIconProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.circle, styles.outer, { backgroundColor: colors[background] }]}>
      <View style={[styles.circle, styles.inner, { backgroundColor: colors[foreground] }]}>
        <Icon name={icon} color={background} size={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  outer: { width: 128, height: 128 },
  inner: { width: 70, height: 70 },
});
