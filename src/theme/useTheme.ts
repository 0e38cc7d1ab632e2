import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

type ColorScheme = 'light' | 'dark';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

/** Overrides the system setting for a subtree: `<FixedColorScheme value="dark">`. */
export const FixedColorScheme = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[useContext(FixedColorScheme) ?? systemScheme];
}

/** Returns a hook for the styles of the current theme. `buildStyles` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
