import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors.js';
import { FONT_FAMILY, TEXT_STYLES } from './tokens.js';

function createPaperTheme(baseTheme, colors) {
  const font = { ...TEXT_STYLES.body, fontWeight: 'normal' };
  return {
    ...baseTheme,
    fonts: Object.fromEntries(Object.keys(baseTheme.fonts).map((variant) => [variant, font])),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.primaryContainer,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      outline: colors.fieldOutline,
      outlineVariant: colors.outline,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}

function createNavigationTheme(isDark, colors) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.outline,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILY.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILY.bold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILY.bold, fontWeight: 'normal' },
    },
  };
}

export const LIBRARY_THEMES = {
  light: {
    paperTheme: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
    navigationTheme: createNavigationTheme(false, LIGHT_COLORS),
  },
  dark: {
    paperTheme: createPaperTheme(MD3DarkTheme, DARK_COLORS),
    navigationTheme: createNavigationTheme(true, DARK_COLORS),
  },
};
