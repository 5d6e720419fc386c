import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStyles } from '@shared/theme/createStyles';
import { RADIUS, SPACING } from '@shared/theme/tokens';
import { useMotion } from '@shared/theme/useMotion';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactNode {
  const styles = useStyles();
  const { fadeMs } = useMotion();

  return (
    <View style={styles.dots}>
      {Array.from({ length: stepCount }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            { transitionProperty: ['width', 'backgroundColor'], transitionDuration: fadeMs },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: SPACING.md },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.accent },
}));
