import type { ComponentType } from 'react';

export type DatePickerMode = 'date' | 'time' | 'datetime';

export interface DatePickerProps {
  mode: DatePickerMode;
  value: Date;
  /** BCP 47 language tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DatePickerService {
  /**
   * A `modal` picker opens a system dialog when mounted and calls `onChange` once, on confirmation.
   * An `inline` picker renders in place and calls `onChange` on every edit.
   */
  presentation: 'modal' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}
