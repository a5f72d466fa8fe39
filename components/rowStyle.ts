import type { ViewStyle } from 'react-native';

import { type Palette, SPACE } from '@/constants/theme';

/** A list row: its children side by side, above a divider. */
export function createRowStyle(palette: Palette): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  };
}
