import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Canvas } from './Canvas';
import { CableDrawing, ControllerDrawing, Panel } from './devices';
import { StatusMarker } from './StatusMarker';
import { useTheme } from '../../theme/ThemeProvider';

export function EmptyProfilesIllustration(): ReactNode {
  const { colors } = useTheme();

  return (
    <Canvas>
      <CableDrawing width={4} path="M150 78v40M82 118v-8q0-12 12-12h112q12 0 12 12v8" />
      <Panel x={100} y={18} width={100} height={60} rx={12} />
      <Path d="M116 36h36" stroke={colors.accent} strokeWidth={5} />
      <Path d="M116 49h64M116 61h48" stroke={colors.outline} strokeWidth={5} />
      {[60, 128, 196].map((x) => (
        <G key={x}>
          <Panel x={x} y={118} width={44} height={66} rx={6} />
          <Rect x={x + 9} y={127} width={26} height={18} rx={3} fill={colors.accentSurface} />
          <Circle cx={x + 33} cy={157} r={3} fill={colors.supportingText} />
        </G>
      ))}
      <StatusMarker x={200} y={22} glyph="plus" scale={0.75} />
    </Canvas>
  );
}

export function EmptyHistoryIllustration(): ReactNode {
  const { colors } = useTheme();

  return (
    <Canvas>
      <Panel x={92} y={30} width={116} height={144} rx={14} />
      <Panel x={126} y={20} width={48} height={20} rx={7} />
      {[68, 102, 136].map((y) => (
        <G key={y} stroke={colors.outline}>
          <Circle cx={117} cy={y} r={8} />
          <Path d={`M136 ${y - 5}h52M136 ${y + 6}h30`} strokeWidth={5} />
        </G>
      ))}
      <StatusMarker x={206} y={160} glyph="clock" />
    </Canvas>
  );
}

export function EmptyTrustedListIllustration(): ReactNode {
  return (
    <Canvas>
      <ControllerDrawing x={79} y={40} scale={0.75} />
      <StatusMarker x={216} y={146} glyph="key" scale={1.1} />
    </Canvas>
  );
}
