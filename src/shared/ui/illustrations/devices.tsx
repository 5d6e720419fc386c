import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { TransformedGroup, type Placement } from './Canvas';
import { useTheme } from '../../theme/ThemeProvider';

/** The color of the hardware's LED, the same in both themes. */
const LED_COLOR = '#34C759';

interface PanelProps {
  x?: number;
  y?: number;
  width: number;
  height: number;
  rx: number;
}

export function Panel(props: PanelProps): ReactNode {
  const { colors } = useTheme();

  return <Rect fill={colors.surface} stroke={colors.supportingText} {...props} />;
}

/** 190 by 144, with its Ethernet port at 46,122. */
export function ControllerDrawing(placement: Placement): ReactNode {
  const { colors } = useTheme();

  return (
    <TransformedGroup {...placement}>
      {[20, 104].map((x) => (
        <G key={x} stroke={colors.supportingText}>
          <Rect x={x} width={66} height={20} rx={4} fill={colors.surfaceInset} />
          <Path d={`M${x + 12} 7h.1m14 0h.1m14 0h.1m14 0h.1`} strokeWidth={4} />
        </G>
      ))}
      <Panel y={14} width={190} height={130} rx={18} />
      <Path d="M24 44h62M24 58h40" stroke={colors.outline} strokeWidth={5} />
      <Path
        d="M112 102v24m13-24v24m13-24v24m13-24v24m13-24v24"
        stroke={colors.outline}
        strokeWidth={2.5}
      />
      <G fill={LED_COLOR}>
        <Circle cx={152} cy={50} r={24} opacity={0.14} />
        <Circle cx={152} cy={50} r={15} opacity={0.26} />
        <Circle cx={152} cy={50} r={7} />
      </G>
      <G stroke={colors.supportingText}>
        <Path d="M26 102h40v22H55v7H37v-7H26z" fill={colors.surfaceInset} />
        <Path d="M37 103v7m6-7v7m6-7v7m6-7v7" strokeWidth={1.5} />
      </G>
    </TransformedGroup>
  );
}

/** 64 by 116, with its USB port at 32,116. `children` are drawn on its screen. */
export function PhoneDrawing({
  children,
  ...placement
}: Placement & { children?: ReactNode }): ReactNode {
  const { colors } = useTheme();

  return (
    <TransformedGroup {...placement}>
      <Panel width={64} height={116} rx={14} />
      <Path d="M24 11h16" stroke={colors.outline} strokeWidth={4} />
      {children}
    </TransformedGroup>
  );
}

/** 72 by 30, with its outer ports at 15,19 and 57,19. */
export function NetworkSwitchDrawing(placement: Placement): ReactNode {
  const { colors } = useTheme();

  return (
    <TransformedGroup {...placement}>
      <Panel width={72} height={30} rx={7} />
      {[10, 24, 38, 52].map((x) => (
        <Rect key={x} x={x} y={14} width={10} height={9} rx={2} fill={colors.outline} />
      ))}
      <Path d="M15 8h.1M57 8h.1" stroke={LED_COLOR} strokeWidth={4} />
    </TransformedGroup>
  );
}

export function CableDrawing({ path, width = 5 }: { path: string; width?: number }): ReactNode {
  const { colors } = useTheme();

  return <Path d={path} stroke={colors.accent} strokeWidth={width} />;
}
