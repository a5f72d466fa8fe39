import { createFakeCalendar } from '@/dev/fakes/calendar';
import { readCalendarExport } from '@/src/db/calendarExports';
import { deletePlan, readPlan, upsertPlan } from '@/src/db/plans';
import { getCalendarState } from '@/src/domain/calendarExport';
import { toLocalDateTime } from '@/src/domain/localTime';
import { buildPlan, createEnglishPlanText, editStep } from '@/tests/factories/plan';
import { openTestDatabases } from '@/tests/support/databases';

import {
  deleteOrphanedEvents,
  exportPlan,
  refreshExportedPlan,
  removePlanFromCalendar,
} from './planCalendar';

const plan = buildPlan();
const editedPlan = editStep(plan, 1, { at: '2100-05-12T18:00' });
const PLAN_TIMES = ['2100-05-05T17:00', '2100-05-12T17:00', '2100-05-15T08:00'];

async function createContext() {
  const { userDatabase } = await openTestDatabases();
  const calendar = createFakeCalendar();
  await calendar.requestPermission();
  await upsertPlan(userDatabase, plan);
  return {
    userDatabase,
    calendar,
    text: createEnglishPlanText(),
    listEventTimes: () => calendar.getEvents().map((event) => toLocalDateTime(event.startsAt)),
    getStatus: async () => (await readPlan(userDatabase, plan.id))!.status,
    getState: async () =>
      getCalendarState(
        (await readPlan(userDatabase, plan.id))!,
        await readCalendarExport(userDatabase, plan.id),
      ),
  };
}

async function createExportedContext() {
  const context = await createContext();
  await exportPlan(context, plan.id);
  return context;
}

test('creates no duplicates when two exports overlap', async () => {
  const context = await createContext();

  await Promise.all([exportPlan(context, plan.id), exportPlan(context, plan.id)]);

  expect(context.listEventTimes()).toEqual(PLAN_TIMES);
  expect(await context.getState()).toBe('current');
});

test('keeps a draft after a partial first export', async () => {
  const context = await createContext();
  context.calendar.failNext('createEvent', undefined, 1);

  await expect(exportPlan(context, plan.id)).rejects.toThrow('createEvent failed');

  expect([await context.getStatus(), await context.getState()]).toEqual(['draft', 'outOfDate']);
});

test.each(['createEvent', 'deleteEvent', 'getEventNotes'] as const)(
  'creates no duplicates after %s fails partway',
  async (method) => {
    const context = await createExportedContext();
    context.calendar.failNext(method, undefined, 1);
    await expect(exportPlan(context, plan.id)).rejects.toThrow(`${method} failed`);
    expect(await context.getState()).toBe('outOfDate');

    await exportPlan(context, plan.id);

    expect(context.listEventTimes()).toEqual(PLAN_TIMES);
  },
);

test('deletes an event whose id could not be stored', async () => {
  const context = await createContext();
  await context.userDatabase.execute('PRAGMA query_only = ON');

  await expect(exportPlan(context, plan.id)).rejects.toBeDefined();

  expect(context.listEventTimes()).toEqual([]);
});

test('restores an event that the user deleted', async () => {
  const context = await createExportedContext();
  await context.calendar.deleteEvent('event-2');

  await exportPlan(context, plan.id);

  expect(context.listEventTimes()).toEqual(PLAN_TIMES);
});

test('leaves an unrelated event that has a stored id', async () => {
  const context = await createExportedContext();
  const [event] = context.calendar.getEvents();
  context.calendar.setEvent(event!.id, { ...event!, title: 'Dentist', notes: '' });

  await removePlanFromCalendar(context, plan.id);

  expect(context.calendar.getEvents()).toMatchObject([{ title: 'Dentist' }]);
});

test('returns a plan to draft when it is removed from the calendar', async () => {
  const context = await createExportedContext();

  await removePlanFromCalendar(context, plan.id);

  expect([await context.getStatus(), await context.getState()]).toEqual(['draft', 'notExported']);
});

test('is out of date after an edit made without the permission', async () => {
  const context = await createExportedContext();
  context.calendar.setPermission('denied');
  await upsertPlan(context.userDatabase, editedPlan);

  await refreshExportedPlan(context, plan.id);

  expect(await context.getState()).toBe('outOfDate');
});

test('does not export an edited plan that was never exported', async () => {
  const context = await createContext();

  await refreshExportedPlan(context, plan.id);

  expect(context.listEventTimes()).toEqual([]);
});

test('deletes the events of a deleted plan once the permission returns', async () => {
  const context = await createExportedContext();
  context.calendar.setPermission('denied');
  await deletePlan(context.userDatabase, plan.id);
  await deleteOrphanedEvents(context);
  context.calendar.setPermission('granted');

  await deleteOrphanedEvents(context);

  expect(context.listEventTimes()).toEqual([]);
  expect(await readCalendarExport(context.userDatabase, plan.id)).toBeUndefined();
});
