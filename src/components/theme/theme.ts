import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from './palette';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** `boxShadow` values. */
  shadows: { card: string; floating: string };
}

const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: PALETTES.light,
    shadows: {
      card: '0 4px 14px rgba(27, 29, 77, 0.06)',
      floating: '0 8px 20px rgba(27, 29, 77, 0.25)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: PALETTES.dark,
    shadows: { card: '0 4px 14px rgba(0, 0, 0, 0.2)', floating: '0 8px 20px rgba(0, 0, 0, 0.5)' },
  },
};

/** Provide `"dark"` to keep a subtree dark in both themes. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}

/** Returns a hook that gives the stylesheet of the current scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
