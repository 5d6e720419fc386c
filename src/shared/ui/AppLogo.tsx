import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { THEMES } from '../theme/tokens';

const { accent, onAccent } = THEMES.light.colors;

/** The app icon: a door frame that continues as a cable. assets/brand/icon.svg has the same shape. */
export function AppLogo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={23} fill={accent} />
        <Path
          d="M61 57V28q0-7-7-7H33q-7 0-7 7v37q0 10 10 10h26"
          fill="none"
          stroke={onAccent}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Circle cx={49} cy={47} r={4} fill={onAccent} />
        <Path
          d="M61 66h10q4 0 4 4h3q2 0 2 2v6q0 2-2 2h-3q0 4-4 4H61q-4 0-4-4V70q0-4 4-4z"
          fill={onAccent}
        />
      </Svg>
    </View>
  );
}
