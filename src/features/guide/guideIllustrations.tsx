import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@shared/theme/ThemeProvider';
import { Canvas } from '@shared/ui/illustrations/Canvas';
import {
  CableDrawing,
  ControllerDrawing,
  NetworkSwitchDrawing,
  Panel,
  PhoneDrawing,
} from '@shared/ui/illustrations/devices';
import { StatusMarker } from '@shared/ui/illustrations/StatusMarker';

const BACKDROP_RADII = [150, 112];

export function PowerIllustration(): ReactNode {
  return (
    <Canvas height={300} backdropRadii={BACKDROP_RADII}>
      <CableDrawing width={6} path="M60 46h30q18 0 18 18v22" />
      <StatusMarker x={46} y={46} glyph="power" />
      <ControllerDrawing x={55} y={84} />
    </Canvas>
  );
}

function CablingCanvas({ children }: { children: ReactNode }): ReactNode {
  return (
    <Canvas height={98} backdropRadii={[]}>
      <ControllerDrawing x={212} y={2} scale={0.44} />
      {children}
      <PhoneDrawing x={6} y={2} scale={0.56} />
      <Panel x={50} y={77} width={34} height={18} rx={5} />
    </Canvas>
  );
}

export function SiteNetworkIllustration(): ReactNode {
  return (
    <CablingCanvas>
      <NetworkSwitchDrawing x={98} y={24} />
      <CableDrawing
        width={4}
        path="M24 66v8q0 12 12 12h65q12 0 12-12V44M155 44v30q0 12 12 12h53q12 0 12-12V57"
      />
    </CablingCanvas>
  );
}

export function DirectCableIllustration(): ReactNode {
  return (
    <CablingCanvas>
      <CableDrawing width={4} path="M24 66v8q0 12 12 12h184q12 0 12-12V57" />
    </CablingCanvas>
  );
}

export function FindIllustration(): ReactNode {
  const { colors } = useTheme();

  return (
    <Canvas height={300} backdropRadii={BACKDROP_RADII}>
      <ControllerDrawing x={160} y={104} scale={0.62} />
      <CableDrawing path="M82 216v22q0 16 16 16h74.5q16 0 16-16v-56" />
      <Panel x={112} y={242} width={46} height={24} rx={7} />
      <PhoneDrawing x={34} y={44} scale={1.5}>
        <Rect x={5} y={22} width={54} height={22} rx={6} fill={colors.accentSurface} />
        {[27, 51, 75].map((y, index) => {
          const color = index === 0 ? colors.accent : colors.separator;
          return (
            <G key={y}>
              <Rect x={10} y={y} width={12} height={12} rx={4} fill={color} />
              <Path d={`M28 ${y + 3}h24M28 ${y + 9}h14`} stroke={color} strokeWidth={3} />
            </G>
          );
        })}
      </PhoneDrawing>
      <StatusMarker x={130} y={72} glyph="check" tone="success" scale={0.8} />
    </Canvas>
  );
}
