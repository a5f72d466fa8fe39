import type { CalendarExport } from '@/src/domain/calendarExport';
import type { SqlExecutor } from '@/src/services/database';

async function selectExports(
  executor: SqlExecutor,
  condition: string,
  parameters: string[] = [],
): Promise<CalendarExport[]> {
  const rows = await executor.getRows<Omit<CalendarExport, 'eventIds'> & { eventIds: string }>(
    `SELECT plan_id AS planId, event_ids AS eventIds, fingerprint
     FROM plan_calendar_exports WHERE ${condition}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, eventIds: JSON.parse(row.eventIds) as string[] }));
}

export function readCalendarExports(executor: SqlExecutor): Promise<CalendarExport[]> {
  return selectExports(executor, 'TRUE');
}

export async function readCalendarExport(
  executor: SqlExecutor,
  planId: string,
): Promise<CalendarExport | undefined> {
  return (await selectExports(executor, 'plan_id = ?', [planId]))[0];
}

/** Returns the exports whose plan no longer exists. */
export function readOrphanedExports(executor: SqlExecutor): Promise<CalendarExport[]> {
  return selectExports(executor, 'plan_id NOT IN (SELECT id FROM plans)');
}

export async function writeCalendarExport(
  executor: SqlExecutor,
  { planId, eventIds, fingerprint }: CalendarExport,
): Promise<void> {
  await executor.run(
    'INSERT OR REPLACE INTO plan_calendar_exports (plan_id, event_ids, fingerprint) VALUES (?, ?, ?)',
    [planId, JSON.stringify(eventIds), fingerprint],
  );
}

export async function deleteCalendarExport(executor: SqlExecutor, planId: string): Promise<void> {
  await executor.run('DELETE FROM plan_calendar_exports WHERE plan_id = ?', [planId]);
}
