import { Mutex } from 'async-mutex';

import {
  deleteCalendarExport,
  readCalendarExport,
  readOrphanedExports,
  writeCalendarExport,
} from '@/src/db/calendarExports';
import type { Database } from '@/src/db/database';
import { readPlan, transitionPlanStatus } from '@/src/db/plans';
import { getCalendarFingerprint, getCalendarState } from '@/src/domain/calendarExport';
import { buildCalendarEvent } from '@/src/i18n/planEvents';
import type { PlanText } from '@/src/i18n/planText';
import type { CalendarService } from '@/src/services/calendar';

export interface CalendarContext {
  userDatabase: Database;
  calendar: CalendarService;
  text: PlanText;
}

// Overlapping exports would each delete the old events and then both create new ones.
const calendarMutex = new Mutex();

/** Ids stay recorded until all are deleted, so a failed call can be repeated. */
async function deleteEvents(context: CalendarContext, planId: string): Promise<void> {
  const { userDatabase, calendar } = context;
  const calendarExport = await readCalendarExport(userDatabase, planId);
  if (!calendarExport) return;

  await writeCalendarExport(userDatabase, { ...calendarExport, fingerprint: null });
  for (const eventId of calendarExport.eventIds) {
    // An id restored from another phone can belong to an unrelated event.
    const notes = await calendar.getEventNotes(eventId);
    if (notes?.includes(planId)) await calendar.deleteEvent(eventId);
  }
}

/** Replaces the plan's events and moves a draft to scheduled. Requires the calendar permission. */
export function exportPlan(context: CalendarContext, planId: string): Promise<void> {
  const { userDatabase, calendar, text } = context;
  return calendarMutex.runExclusive(async () => {
    const plan = await readPlan(userDatabase, planId);
    if (!plan) return;
    await deleteEvents(context, planId);

    const eventIds: string[] = [];
    for (const step of plan.steps) {
      const eventId = await calendar.createEvent(buildCalendarEvent(plan, step, text));
      eventIds.push(eventId);
      try {
        await writeCalendarExport(userDatabase, { planId, eventIds, fingerprint: null });
      } catch (error) {
        // An unrecorded event would be duplicated by the next export.
        await calendar.deleteEvent(eventId);
        throw error;
      }
    }

    await userDatabase.runTransaction(async (transaction) => {
      const fingerprint = getCalendarFingerprint(plan);
      await writeCalendarExport(transaction, { planId, eventIds, fingerprint });
      await transitionPlanStatus(transaction, planId, 'draft', 'scheduled');
    });
  });
}

/** Exports the plan again if its events are out of date. Never prompts for the permission. */
export async function refreshExportedPlan(context: CalendarContext, planId: string): Promise<void> {
  const plan = await readPlan(context.userDatabase, planId);
  const calendarExport = await readCalendarExport(context.userDatabase, planId);
  if (!plan || getCalendarState(plan, calendarExport) !== 'outOfDate') return;
  if (await context.calendar.hasPermission()) await exportPlan(context, planId);
}

/** Deletes the plan's events and moves it back to draft. Requires the calendar permission. */
export function removePlanFromCalendar(context: CalendarContext, planId: string): Promise<void> {
  return calendarMutex.runExclusive(async () => {
    await deleteEvents(context, planId);
    await context.userDatabase.runTransaction(async (transaction) => {
      await deleteCalendarExport(transaction, planId);
      await transitionPlanStatus(transaction, planId, 'scheduled', 'draft');
    });
  });
}

/** Deletes the events of plans that no longer exist. Does nothing without the permission. */
export function deleteOrphanedEvents(context: CalendarContext): Promise<void> {
  return calendarMutex.runExclusive(async () => {
    for (const { planId } of await readOrphanedExports(context.userDatabase)) {
      if (!(await context.calendar.hasPermission())) return;
      await deleteEvents(context, planId);
      await deleteCalendarExport(context.userDatabase, planId);
    }
  });
}
