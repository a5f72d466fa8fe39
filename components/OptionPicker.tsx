import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { ChoiceChip } from './ChoiceChip';

interface OptionPickerProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A single choice among a few options, as a full-width row of pills. */
export function OptionPicker<Value>(props: OptionPickerProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.row}>
      {props.options.map(({ value, label }) => (
        <ChoiceChip
          key={label}
          role="radio"
          label={label}
          isLarge
          isSelected={value === props.selectedValue}
          onPress={() => props.onSelect(value)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  option: { flexGrow: 1, minWidth: '30%' },
});
