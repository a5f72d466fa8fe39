import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { set } from 'date-fns/set';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerMode, DatePickerProps, DatePickerService } from '@/src/services/datePicker';

const IOS_ACCENT_COLORS = { light: '#0A0A0A', dark: '#FFFFFF' };

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, locale, colorScheme, onChange } = props;
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'time' ? 'spinner' : 'inline'}
      value={value}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={IOS_ACCENT_COLORS[colorScheme]}
      style={styles.picker}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Resolves to null when the user cancels. */
function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
async function pickAndroidValue(mode: DatePickerMode, value: Date): Promise<Date | null> {
  const date = mode === 'time' ? value : await openAndroidDialog('date', value);
  if (!date) return null;
  const time = mode === 'date' ? value : await openAndroidDialog('time', value);
  if (!time) return null;
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

function AndroidDatePicker({ mode, value, onChange, onDismiss }: DatePickerProps): null {
  const pickValue = useEffectEvent(() => pickAndroidValue(mode, value));
  const reportResult = useEffectEvent((date: Date | null) => (date ? onChange(date) : onDismiss()));

  useEffect(() => {
    let isMounted = true;
    void pickValue().then((date) => isMounted && reportResult(date));
    return () => {
      isMounted = false;
    };
  }, []);

  return null;
}

export function createDatePickerService(): DatePickerService {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: IosDatePicker }
    : { presentation: 'modal', Picker: AndroidDatePicker };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
