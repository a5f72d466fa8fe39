import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { SPACE } from '@/constants/theme';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, style, leading, trailing, inputStyle, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style} isFocused={isFocused}>
      {leading}
      <AppTextInput
        aria-label={label ?? inputProps.placeholder}
        {...inputProps}
        style={[inputProps.multiline && styles.multiline, inputStyle]}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
