import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { CORNER_RADIUS, OVERLAY, SPACE } from '@/constants/theme';

/** A caption over a picture. `style` positions it. */
export function PhotoBadge(props: { label: string; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.badge, props.style]}>
      <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.label}>
        {props.label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: OVERLAY.scrim,
    pointerEvents: 'none',
  },
  label: { color: OVERLAY.content, textAlign: 'center' },
});
