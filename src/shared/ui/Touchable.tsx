import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { OPACITY } from '../theme/tokens';
import { useMotion } from '../theme/useMotion';

const PRESSED_SCALE = 0.98;

interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  /** Positions the touch target in its parent. */
  containerStyle?: StyleProp<ViewStyle>;
  /** Styles the visible surface, which dims and shrinks while pressed. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  containerStyle,
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { pressMs } = useMotion();
  const idleOpacity = pressableProps.disabled ? OPACITY.disabled : 1;

  return (
    <Pressable role="button" style={containerStyle} {...pressableProps}>
      {({ pressed }) => (
        <Animated.View
          style={[
            style,
            {
              opacity: pressed ? OPACITY.pressed : idleOpacity,
              transform: [{ scale: pressed ? PRESSED_SCALE : 1 }],
              transitionProperty: ['opacity', 'transform'],
              transitionDuration: pressMs,
            },
          ]}
        >
          {children}
        </Animated.View>
      )}
    </Pressable>
  );
}
