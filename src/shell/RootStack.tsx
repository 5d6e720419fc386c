import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useTheme } from '@shared/theme/ThemeProvider';
import { useMotion } from '@shared/theme/useMotion';
import { preferencesAtom } from '@state/snapshots';

export function RootStack(): ReactNode {
  const { hasSeenGuide } = useAtomValue(preferencesAtom);
  const { scheme, colors } = useTheme();
  const { isReduced } = useMotion();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack screenOptions={{ headerShown: false, animation: isReduced ? 'none' : 'default' }}>
        <Stack.Protected guard={hasSeenGuide}>
          <Stack.Screen name="index" />
        </Stack.Protected>
        {/* The router falls back to the first available screen, so a first launch starts here. */}
        <Stack.Screen name="guide" />
      </Stack>
    </NavigationThemeProvider>
  );
}
