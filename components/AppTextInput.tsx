import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '@/constants/theme';
import { useActiveColorScheme, usePalette } from '@/src/hooks/theme';

export const IsInSheetContext = createContext(false);

export interface AppTextInputProps extends TextInputProps {
  value: string;
  /** Must accept every edit; validate the text instead of filtering it. */
  onChangeText: (text: string) => void;
}

/** A borderless themed input that cooperates with the keyboard handling of an enclosing sheet. */
export function AppTextInput(props: AppTextInputProps): ReactElement {
  const { value, onChangeText, style, ...inputProps } = props;
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  // A portal delivers `value` one commit late, which would move the native cursor on each edit.
  const [displayed, setDisplayed] = useState({ value, text: value });
  if (displayed.value !== value) setDisplayed({ value, text: value });

  return (
    <Input
      value={displayed.text}
      onChangeText={(text) => {
        setDisplayed({ value, text });
        onChangeText(text);
      }}
      placeholderTextColor={palette.tertiary}
      selectionColor={palette.tertiary}
      cursorColor={palette.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: palette.primary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // A lineHeight misplaces the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    // Android's font padding is uneven for Poppins and moves the text off center.
    includeFontPadding: false,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
