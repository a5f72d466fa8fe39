import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown when the field is invalid. Defaults to the message of the validation error. */
  errorMessage?: string;
}

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, errorMessage, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && (errorMessage ?? fieldState.error.message)}
    />
  );
}
