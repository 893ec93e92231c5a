import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type ColorSchemeName } from '@/constants/theme';
import type { Palette } from '@dockleaf/core/brand/palette';

export function useColorSchemeName(): ColorSchemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useColorSchemeName()];
}

/** Builds a style sheet once per color scheme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useColorSchemeName()];
  };
}
