import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();

  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
