import type { CalendarEvent, CalendarService } from '@/src/services/calendar';

import { createFailureInjector, type FailureControls } from './failures';
import { createFakePermission, type PermissionControls } from './permission';

type EventMethod = 'createEvent' | 'getEventNotes' | 'deleteEvent';

export interface FakeCalendar
  extends CalendarService, PermissionControls, FailureControls<EventMethod> {
  /** Lists the stored events in creation order. */
  getEvents(): (CalendarEvent & { id: string })[];
  /** Stores an event as another app would. */
  setEvent(eventId: string, event: CalendarEvent): void;
}

export function createFakeCalendar(): FakeCalendar {
  const permission = createFakePermission();
  const { failNext, throwIfFailing } = createFailureInjector<EventMethod>();
  const events = new Map<string, CalendarEvent>();
  let createdCount = 0;

  function checkAccess(method: EventMethod): void {
    if (!permission.isGranted()) throw new Error(`${method} requires the calendar permission`);
    throwIfFailing(method);
  }

  return {
    hasPermission: async () => permission.isGranted(),
    requestPermission: permission.request,
    async createEvent(event) {
      checkAccess('createEvent');
      createdCount += 1;
      const eventId = `event-${createdCount}`;
      events.set(eventId, event);
      return eventId;
    },
    async getEventNotes(eventId) {
      checkAccess('getEventNotes');
      return events.get(eventId)?.notes ?? null;
    },
    async deleteEvent(eventId) {
      checkAccess('deleteEvent');
      events.delete(eventId);
    },
    ...permission.controls,
    failNext,
    getEvents: () => [...events].map(([id, event]) => ({ id, ...event })),
    setEvent: (eventId, event) => void events.set(eventId, event),
  };
}
