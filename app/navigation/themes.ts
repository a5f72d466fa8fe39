import { DefaultTheme, type Theme } from '@react-navigation/native';

import { type ColorScheme, PALETTES } from '@/constants/theme';

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const palette = PALETTES[colorScheme];
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.background,
      text: palette.primary,
      border: palette.divider,
      notification: palette.primary,
    },
  };
}

export const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
