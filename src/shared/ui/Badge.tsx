import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING, type Tone, TONE_COLORS } from '../theme/tokens';
import { MAX_FONT_SCALE } from '../theme/typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** `ellipse` draws a status dot. */
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} color={foreground} size={icon === 'ellipse' ? 9 : 13} />}
        <Text
          variant="badge"
          color={foreground}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A row keeps the badge at its own width inside a parent that stretches its children.
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
