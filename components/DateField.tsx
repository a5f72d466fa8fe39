import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/src/hooks/formatter';
import { useActiveColorScheme } from '@/src/hooks/theme';
import { useServices } from '@/src/services';
import type { DatePickerMode } from '@/src/services/datePicker';

import { AppSheet } from './AppSheet';
import { PillButton } from './PillButton';
import { SelectField, type SelectFieldProps } from './SelectField';

interface DateFieldProps extends Omit<SelectFieldProps, 'value' | 'onPress' | 'icon'> {
  mode?: DatePickerMode;
  value: Date | null;
  /** Where the picker starts while `value` is null. Defaults to the current time. */
  defaultDate?: Date;
  onChange: (value: Date) => void;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { mode = 'date', value, defaultDate, onChange, ...fieldProps } = props;
  const { t } = useTranslation();
  const { datePicker } = useServices();
  const formatter = useFormatter();
  const colorScheme = useActiveColorScheme();
  // Null while the picker is closed.
  const [draft, setDraft] = useState<Date | null>(null);

  const formatValue = {
    date: formatter.formatDate,
    time: formatter.formatTime,
    datetime: formatter.formatDateTime,
  }[mode];
  const closePicker = (): void => setDraft(null);
  const confirmDate = (date: Date): void => {
    closePicker();
    onChange(date);
  };
  const pickerProps = { mode, colorScheme, locale: formatter.languageTag, onDismiss: closePicker };

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'time' ? 'clock-outline' : 'calendar-blank-outline'}
        value={value && formatValue(value)}
        onPress={() => setDraft(value ?? defaultDate ?? new Date())}
      />
      {draft && datePicker.presentation === 'modal' && (
        <datePicker.Picker {...pickerProps} value={draft} onChange={confirmDate} />
      )}
      {draft && datePicker.presentation === 'inline' && (
        <AppSheet
          title={fieldProps.label}
          hasDraggableContent
          onClose={closePicker}
          footer={<PillButton label={t('common.done')} onPress={() => confirmDate(draft)} />}
        >
          <datePicker.Picker {...pickerProps} value={draft} onChange={setDraft} />
        </AppSheet>
      )}
    </>
  );
}
