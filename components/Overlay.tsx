import { type ReactElement, type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { hideNotice } from '@/src/hooks/notices';
import { registerOverlay, useOverlayStore } from '@/src/stores/overlays';

// `aria-modal` hides only a view's siblings on iOS and nothing on Android, so the content below
// an overlay sets `aria-hidden`. `collapsable` keeps that change from recreating native views.

interface OverlayProps {
  /** Called on VoiceOver's escape gesture. */
  onEscape: () => void;
  children: ReactNode;
}

/** The layer of a sheet or a dialog. Screen readers reach only the top one. */
export function Overlay({ onEscape, children }: OverlayProps): ReactElement {
  const overlayId = useId();
  const isCovered = useOverlayStore(({ overlayIds }) =>
    overlayIds.slice(0, -1).includes(overlayId),
  );

  // The keyboard and a notice are drawn above the overlay, where they would cover its buttons.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideNotice();
    return registerOverlay(overlayId);
  }, [overlayId]);

  return (
    <Portal>
      <View
        testID="overlay"
        aria-hidden={isCovered}
        collapsable={false}
        onAccessibilityEscape={onEscape}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

/** Hides its children from screen readers while any overlay is open. */
export function OverlayBackground({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
  return (
    <View
      testID="overlay-background"
      aria-hidden={isCovered}
      collapsable={false}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
