import {
  type ColorScheme,
  type Elevation,
  elevations,
  type Palette,
  palettes,
} from '@pare/design-tokens';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  elevation: Elevation;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light, elevation: elevations.light },
  dark: { scheme: 'dark', colors: palettes.dark, elevation: elevations.dark },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per colour scheme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
