import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { type ColorScheme, OVERLAY, PALETTES, TYPEFACE } from './theme';

// Paper's Babel plugin cannot resolve MD3DarkTheme, and importing it would bundle every component.
function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const palette = PALETTES[colorScheme];
  const raisedColor = colorScheme === 'dark' ? palette.surface : palette.background;
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: TYPEFACE.regular, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.background,
      onBackground: palette.primary,
      surface: palette.background,
      onSurface: palette.primary,
      surfaceVariant: palette.surface,
      onSurfaceVariant: palette.secondary,
      surfaceDisabled: palette.divider,
      onSurfaceDisabled: palette.secondary,
      outline: palette.outline,
      outlineVariant: palette.divider,
      error: palette.error,
      backdrop: OVERLAY.scrim,
      elevation: {
        level0: 'transparent',
        level1: raisedColor,
        level2: raisedColor,
        level3: raisedColor,
        level4: raisedColor,
        level5: raisedColor,
      },
    },
  };
}

export const PAPER_THEMES: Record<ColorScheme, MD3Theme> = {
  light: createPaperTheme('light'),
  dark: createPaperTheme('dark'),
};
