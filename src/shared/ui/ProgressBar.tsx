import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, type Tone, TONE_COLORS } from '../theme/tokens';
import { useMotion } from '../theme/useMotion';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({ label, progress, tone = 'accent' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { layoutMs } = useMotion();
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${percentage}%`,
            backgroundColor: colors[TONE_COLORS[tone].foreground],
            transitionProperty: 'width',
            transitionDuration: layoutMs,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.separator },
  fill: { height: 6, borderRadius: RADIUS.full },
}));
