import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type ColorScheme, type ThemeColors } from '../constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): ThemeColors {
  return COLORS[use(ColorSchemeContext)];
}

/** Builds a style sheet for each color scheme, and returns a hook that picks the current one. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: ThemeColors) => T,
): () => T {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
