import { set } from 'date-fns/set';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DateField } from '@/components/DateField';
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
      <View style={styles.row}>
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
      </View>
      <AppText
        variant="detail"
        color={error ? 'error' : 'secondary'}
        role={error ? 'alert' : undefined}
      >
        {error ?? hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACE.sm },
  date: { flexGrow: 4, flexBasis: 158 },
  time: { flexGrow: 3, flexBasis: 122 },
});
