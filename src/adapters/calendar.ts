// The class API looks an iOS event up by a different identifier than the one it returns.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from '@/src/services/calendar';

import { getErrorCode } from './errorCode';

const LOCAL_CALENDAR_NAME = 'Sirebook';
const EVENT_NOT_FOUND_CODE = Platform.OS === 'ios' ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';

function createLocalCalendar(): Promise<string> {
  return Calendar.createCalendarAsync({
    name: LOCAL_CALENDAR_NAME,
    title: LOCAL_CALENDAR_NAME,
    color: '#525252',
    ownerAccount: LOCAL_CALENDAR_NAME,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    source: { name: LOCAL_CALENDAR_NAME, isLocalAccount: true, type: Calendar.SourceType.LOCAL },
    isVisible: true,
    isSynced: true,
  });
}

async function getWritableCalendarId(): Promise<string> {
  if (Platform.OS === 'ios') return (await Calendar.getDefaultCalendarAsync()).id;

  // Android has no default calendar, and a hidden calendar shows no events and fires no alarms.
  const calendars = (await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT)).filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible,
  );
  const calendar = calendars.find((candidate) => candidate.isPrimary) ?? calendars[0];
  return calendar?.id ?? createLocalCalendar();
}

async function getEventNotes(eventId: string): Promise<string | null> {
  // Android ids are integers; it throws on an iOS id from a restored backup.
  if (Platform.OS === 'android' && !/^\d+$/.test(eventId)) return null;
  try {
    return (await Calendar.getEventAsync(eventId)).notes ?? '';
  } catch (error) {
    if (getErrorCode(error) === EVENT_NOT_FOUND_CODE) return null;
    throw error;
  }
}

export function createCalendarService(): CalendarService {
  return {
    hasPermission: async () => (await Calendar.getCalendarPermissionsAsync()).granted,
    requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,
    createEvent: async (event) =>
      Calendar.createEventAsync(await getWritableCalendarId(), {
        title: event.title,
        notes: event.notes,
        startDate: event.startsAt,
        endDate: event.endsAt,
        alarms: [{ relativeOffset: -event.alarmMinutesBefore, method: Calendar.AlarmMethod.ALERT }],
      }),
    getEventNotes,
    async deleteEvent(eventId) {
      // Android reports a missing event with the same code as a failed deletion.
      if ((await getEventNotes(eventId)) !== null) await Calendar.deleteEventAsync(eventId);
    },
  };
}
