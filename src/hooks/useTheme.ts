import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '../constants/theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightTheme);
  const darkStyles = buildStyles(darkTheme);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
