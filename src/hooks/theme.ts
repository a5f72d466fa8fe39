import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/theme';

export function useActiveColorScheme(): ColorScheme {
  return useTheme().dark ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}

/** Builds a style sheet per color scheme and returns the hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useActiveColorScheme()];
  };
}
