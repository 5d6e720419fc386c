import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, type Tone, TONE_COLORS } from '../theme/tokens';

const DIAMETERS = {
  large: { halo: 128, disc: 70, glyph: 40 },
  compact: { halo: 52, disc: 36, glyph: 24 },
};

interface StatusIconProps {
  /** A glyph with no circle of its own, such as `checkmark-sharp`, `close`, `alert` or `help`. */
  icon: IconName;
  tone: Tone;
  size?: keyof typeof DIAMETERS;
}

/** The round icon of a result screen. */
export function StatusIcon({ icon, tone, size = 'large' }: StatusIconProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const { halo, disc, glyph } = DIAMETERS[size];

  return (
    <View
      style={[styles.circle, { width: halo, height: halo, backgroundColor: colors[background] }]}
    >
      <View
        style={[styles.circle, { width: disc, height: disc, backgroundColor: colors[foreground] }]}
      >
        <Icon name={icon} color={background} size={glyph} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
