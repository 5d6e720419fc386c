import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { TransformedGroup, type Placement } from './Canvas';
import { useTheme } from '../../theme/ThemeProvider';
import { type Tone, TONE_COLORS } from '../../theme/tokens';

const GLYPHS = {
  check: { stroke: 'M-8 1l5.5 5.5L8-6', fill: '' },
  plus: { stroke: 'M-9 0H9M0-9V9', fill: '' },
  clock: { stroke: 'M0-11V0l7 5', fill: '' },
  question: { stroke: 'M-6-5a6 6 0 1 1 9 5.2C1 1.3 0 2.3 0 4M0 10.5v.1', fill: '' },
  key: { stroke: 'M-2 0a5 5 0 1 0-10 0A5 5 0 0 0-2 0h13v5M5 0v4', fill: '' },
  lock: {
    stroke: 'M-5-2v-4a5 5 0 0 1 10 0v4',
    fill: 'M-7-3H7q3 0 3 3v8q0 3-3 3H-7q-3 0-3-3V0q0-3 3-3z',
  },
  power: { stroke: '', fill: 'M3-13L-8 2h7l-2 11L8-3H1z' },
};

interface StatusMarkerProps extends Placement {
  glyph: keyof typeof GLYPHS;
  tone?: Tone;
}

/** A circle of radius 22 around `x`,`y` with a glyph in it. */
export function StatusMarker({
  glyph,
  tone = 'accent',
  ...placement
}: StatusMarkerProps): ReactNode {
  const { colors } = useTheme();

  return (
    <TransformedGroup {...placement}>
      <Circle r={22} fill={colors[TONE_COLORS[tone].foreground]} />
      <Path d={GLYPHS[glyph].stroke} stroke={colors.onAccent} strokeWidth={3.5} />
      <Path d={GLYPHS[glyph].fill} fill={colors.onAccent} />
    </TransformedGroup>
  );
}
