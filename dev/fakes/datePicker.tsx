import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { DatePickerMode, DatePickerProps, DatePickerService } from '@/src/services/datePicker';

const FORMAT_BY_MODE: Record<DatePickerMode, string> = {
  date: 'yyyy-MM-dd',
  time: 'HH:mm',
  datetime: 'yyyy-MM-dd HH:mm',
};

/** Like the system pickers, it keeps the fields of `value` that `mode` does not edit. */
function parseInput(text: string, mode: DatePickerMode, value: Date): Date | null {
  const pattern = FORMAT_BY_MODE[mode];
  if (text.length !== pattern.length) return null;
  const date = parse(text, pattern, value);
  if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
  return isValid(date) ? date : null;
}

function TextDatePicker({ mode, value, colorScheme, onChange }: DatePickerProps): ReactElement {
  const pattern = FORMAT_BY_MODE[mode];
  const [text, setText] = useState(format(value, pattern));

  function handleChangeText(newText: string): void {
    setText(newText);
    const date = parseInput(newText, mode, value);
    if (date) onChange(date);
  }

  return (
    <TextInput
      testID="date-picker-input"
      accessibilityLabel={pattern}
      placeholder={pattern}
      value={text}
      onChangeText={handleChangeText}
      style={[styles.input, styles[colorScheme]]}
    />
  );
}

export function createFakeDatePicker(): DatePickerService {
  return { presentation: 'inline', Picker: TextDatePicker };
}

const styles = StyleSheet.create({
  input: { minHeight: 64, borderRadius: 12, fontSize: 22, textAlign: 'center' },
  light: { color: '#0A0A0A', backgroundColor: '#F5F5F5' },
  dark: { color: '#FFFFFF', backgroundColor: '#161616' },
});
