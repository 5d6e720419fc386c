import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas } from './Canvas';
import { CableDrawing, ControllerDrawing, Panel, PhoneDrawing } from './devices';
import { StatusMarker } from './StatusMarker';
import { useTheme } from '../../theme/ThemeProvider';

export function PlugInIllustration(): ReactNode {
  const { colors } = useTheme();

  return (
    <Canvas height={224}>
      <PhoneDrawing x={18} y={12} />
      <ControllerDrawing x={163.5} y={44} scale={0.62} />
      <Path d="M50 135v1m0 6v1" stroke={colors.warning} strokeWidth={3} />
      <CableDrawing path="M50 168v9q0 16 16 16h110q16 0 16-16v-55" />
      <Panel x={42} y={151} width={16} height={18} rx={4} />
      <Panel x={92} y={180} width={50} height={26} rx={7} />
    </Canvas>
  );
}

export function SearchingIllustration(): ReactNode {
  const { colors } = useTheme();

  return (
    <Canvas backdropRadii={[100, 74]}>
      <Path
        d="M100 80a36 36 0 0 0 0 40M200 80a36 36 0 0 1 0 40"
        stroke={colors.accent}
        strokeWidth={5}
      />
      <Path
        d="M84 66a60 60 0 0 0 0 68M216 66a60 60 0 0 1 0 68"
        stroke={colors.accent}
        strokeWidth={5}
        opacity={0.45}
      />
      <CableDrawing path="M150 158v38" />
      <Panel x={142} y={152} width={16} height={20} rx={4} />
      <PhoneDrawing x={118} y={42}>
        <Circle cx={29} cy={55} r={12} stroke={colors.accent} strokeWidth={4} />
        <Path d="M38 64l8 8" stroke={colors.accent} strokeWidth={4} />
      </PhoneDrawing>
    </Canvas>
  );
}

export function NothingFoundIllustration(): ReactNode {
  const { colors } = useTheme();

  return (
    <Canvas height={160}>
      <Path
        d="M178 36h84q12 0 12 12v52q0 12-12 12h-84q-12 0-12-12V48q0-12 12-12z"
        stroke={colors.captionText}
        strokeDasharray="5 7"
      />
      <CableDrawing path="M60 108v18q0 14 14 14h104q14 0 14-14v-4" />
      <Panel x={100} y={128} width={46} height={24} rx={7} />
      <PhoneDrawing x={32.8} y={10} scale={0.85} />
      <StatusMarker x={220} y={74} glyph="question" tone="warning" scale={0.9} />
    </Canvas>
  );
}

export function PermissionDeniedIllustration(): ReactNode {
  return (
    <Canvas>
      <PhoneDrawing x={18} y={14} />
      <ControllerDrawing x={163.5} y={36} scale={0.62} />
      <CableDrawing path="M50 132v28q0 16 16 16h110q16 0 16-16v-46" />
      <StatusMarker x={121} y={176} glyph="lock" tone="warning" />
    </Canvas>
  );
}
