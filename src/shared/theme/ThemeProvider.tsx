import { createContext, type ReactNode, use } from 'react';

import { type ColorScheme, type Theme, THEMES } from './tokens';

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
