// The navigator's theme, which colours what shows between screens in a
// transition.

import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

import { PALETTES, type ColorScheme, type Palette } from '../theme/tokens';

function applyPalette(theme: Theme, palette: Palette): Theme {
  const { background, card, text, border } = palette;
  return {
    ...theme,
    colors: { ...theme.colors, background, card, text, border },
  };
}

export const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  dark: applyPalette(DarkTheme, PALETTES.dark),
  light: applyPalette(DefaultTheme, PALETTES.light),
};
