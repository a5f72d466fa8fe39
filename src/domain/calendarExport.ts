import type { Plan } from './plan';

/** What this phone has written to its calendar for one plan. Backups exclude it. */
export interface CalendarExport {
  planId: string;
  eventIds: string[];
  /** The plan's fingerprint when its last event was written; null after a partial export. */
  fingerprint: string | null;
}

export type CalendarState = 'notExported' | 'current' | 'outOfDate';

/** Covers every field that appears in an event, and does not depend on the language. */
export function getCalendarFingerprint(plan: Plan): string {
  return JSON.stringify([
    plan.name,
    plan.group,
    plan.headCount,
    plan.protocol.id,
    plan.steps.map((step) => [step.at, step.actions, step.customAction, step.note]),
  ]);
}

export function getCalendarState(plan: Plan, calendarExport?: CalendarExport): CalendarState {
  if (!calendarExport) return 'notExported';
  return calendarExport.fingerprint === getCalendarFingerprint(plan) ? 'current' : 'outOfDate';
}
