import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
