import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

interface GlassPanelProps {
  style: StyleProp<ViewStyle>;
  /** The solid fill and border, used where the system has no glass material. */
  fallbackStyle: StyleProp<ViewStyle>;
  tintColor?: string;
  isInteractive?: boolean;
  children?: ReactNode;
}

export function GlassPanel({ fallbackStyle, ...glassProps }: GlassPanelProps): ReactNode {
  const { scheme } = useTheme();

  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme={scheme} {...glassProps} />;
  }
  return <View style={[glassProps.style, fallbackStyle]}>{glassProps.children}</View>;
}
