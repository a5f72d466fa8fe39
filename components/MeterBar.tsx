import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorRole, CORNER_RADIUS } from '@/constants/theme';
import { createThemedStyles, usePalette } from '@/src/hooks/theme';

interface MeterBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
  style?: StyleProp<ViewStyle>;
}

/** A static bar that illustrates a number printed beside it. */
export function MeterBar({ fraction, color = 'primary', style }: MeterBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.track, style]}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: palette[color] }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    height: 6,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: palette.outline,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: CORNER_RADIUS.full },
}));
