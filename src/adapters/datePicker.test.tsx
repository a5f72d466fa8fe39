import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePickerService } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { Picker, presentation } = createDatePickerService();
const onChange = jest.fn();
const onDismiss = jest.fn();

function createPicker(mode) {
  return (
    <Picker
      mode={mode}
      value={new Date(2027, 4, 3, 8, 30)}
      locale="es"
      colorScheme="dark"
      onChange={onChange}
      onDismiss={onDismiss}
    />
  );
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function confirmDialog(date) {
  return act(async () => getOpenDialog().onValueChange({}, date));
}

beforeEach(() => jest.clearAllMocks());

test('is inline on iOS and modal on Android', () => {
  expect(presentation).toBe(Platform.select({ ios: 'inline', android: 'modal' }));
});

if (Platform.OS === 'ios') {
  test("follows the app's language and theme", () => {
    render(createPicker('date'));

    expect(screen.root.props).toMatchObject({ locale: 'es', themeVariant: 'dark' });
  });

  test('reports each edit', () => {
    render(createPicker('datetime'));

    fireEvent(screen.root, 'valueChange', {}, new Date(2027, 5, 1, 9));

    expect(onChange.mock.calls).toEqual([[new Date(2027, 5, 1, 9)]]);
  });
}

if (Platform.OS === 'android') {
  test('merges the date dialog and the time dialog into one value', async () => {
    render(createPicker('datetime'));

    await confirmDialog(new Date(2027, 5, 1));
    await confirmDialog(new Date(2027, 4, 3, 17, 45));

    expect(DateTimePickerAndroid.open.mock.calls.map(([{ mode }]) => mode)).toEqual([
      'date',
      'time',
    ]);
    expect(onChange.mock.calls).toEqual([[new Date(2027, 5, 1, 17, 45)]]);
  });

  test('keeps the time when only the date is picked', async () => {
    render(createPicker('date'));

    await confirmDialog(new Date(2027, 5, 1));

    expect(onChange.mock.calls).toEqual([[new Date(2027, 5, 1, 8, 30)]]);
  });

  test('changes nothing when the time dialog is cancelled', async () => {
    render(createPicker('datetime'));
    await confirmDialog(new Date(2027, 5, 1));

    await act(async () => getOpenDialog().onDismiss());

    expect(onChange).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog on a render', () => {
    render(createPicker('date'));

    screen.rerender(createPicker('date'));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
