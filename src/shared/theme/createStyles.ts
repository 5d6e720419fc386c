import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { type Theme, THEMES } from './tokens';

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };

  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
