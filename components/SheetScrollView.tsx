import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';

import { SPACE } from '@/constants/theme';

/** Keeps the message below a field visible. */
const INPUT_CLEARANCE = 2 * SPACE.xl;

interface SheetScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused input in view when the keyboard shortens the sheet; the library does not. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  const revealFocusedInput = (event: LayoutChangeEvent): void => {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + INPUT_CLEARANCE - viewportHeight);
        if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: false });
      },
    );
  };

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      testID="sheet-scroll-view"
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
