import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  /** Primary text and filled buttons. */
  primary: '#0A0A0A',
  secondary: '#525252',
  /** Reaches a contrast of 4.5 on `background` only. */
  tertiary: '#737373',
  /** Text on a `primary` fill. */
  onPrimary: '#FFFFFF',
  outline: '#D4D4D4',
  divider: '#E5E5E5',
  error: '#A32D2D',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorRole = keyof Palette;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    background: '#080808',
    surface: '#161616',
    primary: '#FFFFFF',
    secondary: '#A0A0A0',
    tertiary: '#8A8A8A',
    onPrimary: '#0A0A0A',
    outline: '#2A2A2A',
    divider: '#1C1C1C',
    error: '#E5484D',
  },
};

/** Colors drawn over photos and behind dialogs, the same in both color schemes. */
export const OVERLAY = { scrim: 'rgba(0, 0, 0, 0.6)', content: '#FFFFFF' } as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER_RADIUS = { input: 8, card: 12, hero: 20, full: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const PHOTO_ASPECT_RATIO = 4 / 3;

// Android ignores fontWeight for a custom font, so each weight is a separate family.
export const TYPEFACE = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  result: { fontFamily: TYPEFACE.semibold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: TYPEFACE.semibold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: TYPEFACE.semibold, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: TYPEFACE.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: TYPEFACE.regular, fontSize: 16, lineHeight: 22 },
  detailStrong: { fontFamily: TYPEFACE.semibold, fontSize: 13, lineHeight: 19 },
  detail: { fontFamily: TYPEFACE.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: TYPEFACE.regular, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: TYPEFACE.semibold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
