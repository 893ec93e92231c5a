import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@dockleaf/core/brand/palette';
import { FONT_FAMILY, TEXT_STYLES } from './typography';

export type ColorSchemeName = 'light' | 'dark';

export const PALETTES: Record<ColorSchemeName, Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

// The weight stays 400 because the family carries it. Android ignores a family with another weight.
const BASE_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILY.regular, fontWeight: '400', letterSpacing: 0 },
});

const PAPER_FONTS: MD3Theme['fonts'] = {
  ...BASE_FONTS,
  headlineSmall: { ...BASE_FONTS.headlineSmall, ...TEXT_STYLES.screenTitle },
  titleMedium: { ...BASE_FONTS.titleMedium, ...TEXT_STYLES.cardTitle },
  titleSmall: { ...BASE_FONTS.titleSmall, fontFamily: FONT_FAMILY.semibold },
  labelLarge: { ...BASE_FONTS.labelLarge, fontFamily: FONT_FAMILY.semibold },
  labelMedium: { ...BASE_FONTS.labelMedium, fontFamily: FONT_FAMILY.medium },
  bodyMedium: { ...BASE_FONTS.bodyMedium, ...TEXT_STYLES.body },
};

export const PAPER_THEMES: Record<ColorSchemeName, MD3Theme> = {
  light: createPaperTheme(MD3LightTheme, LIGHT_PALETTE, DARK_PALETTE),
  dark: createPaperTheme(MD3DarkTheme, DARK_PALETTE, LIGHT_PALETTE),
};

export const NAVIGATION_THEMES: Record<ColorSchemeName, NavigationTheme> = {
  light: createNavigationTheme(DefaultTheme, LIGHT_PALETTE),
  dark: createNavigationTheme(DarkTheme, DARK_PALETTE),
};

function createPaperTheme(base: MD3Theme, palette: Palette, inversePalette: Palette): MD3Theme {
  const { surface } = palette;
  return {
    ...base,
    fonts: PAPER_FONTS,
    colors: {
      ...palette,
      onBackground: palette.onSurface,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.primary,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.primaryContainer,
      onTertiaryContainer: palette.onPrimaryContainer,
      inverseSurface: palette.onSurface,
      inverseOnSurface: palette.background,
      inversePrimary: inversePalette.primary,
      surfaceDisabled: palette.outlineVariant,
      onSurfaceDisabled: palette.outline,
      shadow: base.colors.shadow,
      scrim: base.colors.scrim,
      backdrop: 'rgba(8, 12, 10, 0.55)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        // Menus use this level. In the dark scheme, a shadow cannot separate them from a card.
        level2: base.dark ? palette.surfaceVariant : surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createNavigationTheme(base: NavigationTheme, palette: Palette): NavigationTheme {
  return {
    ...base,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.onSurface,
      border: palette.outlineVariant,
      notification: palette.error,
    },
  };
}
