import { set } from 'date-fns/set';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/DateField';
import { FieldMessage } from '@/components/FieldMessage';
import { FieldRow } from '@/components/FieldRow';
import { SPACE } from '@/constants/theme';
import { parseLocalTime, toLocalDateTime } from '@/src/domain/localTime';

interface DateTimeFieldsProps {
  dateLabel: string;
  timeLabel: string;
  /** `yyyy-MM-ddTHH:mm` */
  value: string;
  /** Shows the date field as empty. Its picker still starts at `value`. */
  isDateEmpty?: boolean;
  hint: string;
  /** Replaces `hint`. */
  error?: string;
  onChange: (value: string, changedField: 'date' | 'time') => void;
}

/** Each picker changes only its own part of `value`. */
export function DateTimeFields(props: DateTimeFieldsProps): ReactElement {
  const { dateLabel, timeLabel, isDateEmpty = false, hint, error, onChange } = props;
  const { t } = useTranslation();
  const value = parseLocalTime(props.value);
  const combineFields = (date: Date, time: Date): string =>
    toLocalDateTime(set(date, { hours: time.getHours(), minutes: time.getMinutes() }));

  return (
    <View style={styles.group}>
      <FieldRow style={styles.row}>
        <DateField
          label={dateLabel}
          placeholder={t('planner.form.datePlaceholder')}
          value={isDateEmpty ? null : value}
          defaultDate={value}
          error={error === undefined ? undefined : ''}
          onChange={(date) => onChange(combineFields(date, value), 'date')}
          style={styles.date}
        />
        <DateField
          mode="time"
          label={timeLabel}
          value={value}
          onChange={(time) => onChange(combineFields(value, time), 'time')}
          style={styles.time}
        />
      </FieldRow>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  row: { alignItems: 'flex-end' },
  date: { flexGrow: 4, flexBasis: 158 },
  time: { flexGrow: 3, flexBasis: 122 },
});
