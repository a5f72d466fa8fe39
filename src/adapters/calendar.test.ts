import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createCalendarService } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  AlarmMethod: { ALERT: 'alert' },
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  createCalendarAsync: jest.fn(),
  createEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getEventAsync: jest.fn(),
}));

const NOT_FOUND_ERROR = {
  code: Platform.select({ ios: 'ERR_EVENT_NOT_FOUND', android: 'E_EVENT_NOT_FOUND' }),
};
const EVENT = {
  title: 'PGF',
  notes: 'Heifers',
  startsAt: new Date(2027, 4, 3, 8),
  endsAt: new Date(2027, 4, 3, 9),
  alarmMinutesBefore: 60,
};
const service = createCalendarService();

function createCalendar(id, fields) {
  return { id, allowsModifications: true, isVisible: true, isPrimary: false, ...fields };
}

beforeEach(() => {
  jest.resetAllMocks();
  Calendar.getDefaultCalendarAsync.mockResolvedValue({ id: 'ios-default' });
  Calendar.getCalendarsAsync.mockResolvedValue([
    createCalendar('holidays', { allowsModifications: false, isPrimary: true }),
    createCalendar('hidden', { isVisible: false, isPrimary: true }),
    createCalendar('family'),
    createCalendar('android-primary', { isPrimary: true }),
  ]);
});

test('creates an event in the main writable calendar, with an alarm before its start', async () => {
  await service.createEvent(EVENT);

  expect(Calendar.createEventAsync).toHaveBeenCalledWith(
    Platform.select({ ios: 'ios-default', android: 'android-primary' }),
    {
      title: 'PGF',
      notes: 'Heifers',
      startDate: EVENT.startsAt,
      endDate: EVENT.endsAt,
      alarms: [{ relativeOffset: -60, method: 'alert' }],
    },
  );
});

test('getEventNotes resolves to null for a missing event', async () => {
  Calendar.getEventAsync.mockRejectedValue(NOT_FOUND_ERROR);

  expect(await service.getEventNotes('41')).toBeNull();
});

test('getEventNotes rejects on any other error', async () => {
  Calendar.getEventAsync.mockRejectedValue(new Error('permission revoked'));

  await expect(service.getEventNotes('41')).rejects.toThrow('permission revoked');
});

test('deleteEvent deletes an event that has no notes', async () => {
  Calendar.getEventAsync.mockResolvedValue({ notes: null });

  await service.deleteEvent('41');

  expect(Calendar.deleteEventAsync).toHaveBeenCalledWith('41');
});

test('deleteEvent resolves for a missing event', async () => {
  Calendar.getEventAsync.mockRejectedValue(NOT_FOUND_ERROR);
  Calendar.deleteEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_DELETED' });

  await expect(service.deleteEvent('41')).resolves.toBeUndefined();
});

if (Platform.OS === 'android') {
  test('creates a visible local calendar when none is writable', async () => {
    Calendar.getCalendarsAsync.mockResolvedValue([]);
    Calendar.createCalendarAsync.mockResolvedValue('local');

    await service.createEvent(EVENT);

    expect(Calendar.createCalendarAsync.mock.lastCall[0]).toMatchObject({
      isVisible: true,
      source: { isLocalAccount: true },
    });
    expect(Calendar.createEventAsync.mock.lastCall[0]).toBe('local');
  });

  test('treats an iOS event id as a missing event', async () => {
    Calendar.getEventAsync.mockRejectedValue(new Error('NumberFormatException'));

    expect(await service.getEventNotes('7F3A-11D0')).toBeNull();
  });
}
