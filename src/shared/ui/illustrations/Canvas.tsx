import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';

const CANVAS_WIDTH = 300;

interface CanvasProps {
  height?: number;
  /** The radii of the tinted circles behind the drawing. */
  backdropRadii?: readonly number[];
  children: ReactNode;
}

/** A decorative drawing, 300 units wide, that shrinks on a narrow screen. */
export function Canvas({
  height = 200,
  backdropRadii = [height / 2],
  children,
}: CanvasProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={{ width: '84%', maxWidth: CANVAS_WIDTH, alignSelf: 'center' }}>
      <View style={{ aspectRatio: CANVAS_WIDTH / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
          {backdropRadii.map((radius) => (
            <Circle
              key={radius}
              cx={CANVAS_WIDTH / 2}
              cy={height / 2}
              r={radius}
              fill={colors.accent}
              opacity={0.08}
            />
          ))}
          <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
            {children}
          </G>
        </Svg>
      </View>
    </View>
  );
}

export interface Placement {
  x: number;
  y: number;
  scale?: number;
}

/** Moves and scales a drawing whose origin is 0,0. Its outline keeps its width. */
export function TransformedGroup({
  x,
  y,
  scale = 1,
  children,
}: Placement & { children: ReactNode }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} strokeWidth={2 / scale}>
      {children}
    </G>
  );
}
