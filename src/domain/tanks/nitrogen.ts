import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';

import type { TankSummary } from './inventory';
import { parseLocalTime } from '../localTime';

const DUE_SOON_DAYS = 7;
const REMINDER_HOUR = 8;
const OVERDUE_REMINDER_DELAY_DAYS = 3;

export type RefillSchedule = Pick<TankSummary, 'lastFilledOn' | 'refillIntervalWeeks'>;

export interface RefillStatus {
  state: 'ok' | 'due' | 'overdue';
  filledDate: Date;
  dueDate: Date;
  /** Negative when overdue. */
  remainingDays: number;
  /** The part of the interval that is left, from 0 to 1. */
  remainingFraction: number;
}

/** Returns null until a fill is logged. */
export function getRefillStatus(schedule: RefillSchedule, now: Date): RefillStatus | null {
  if (schedule.lastFilledOn === null) return null;
  const filledDate = parseLocalTime(schedule.lastFilledOn);
  const dueDate = addWeeks(filledDate, schedule.refillIntervalWeeks);
  const remainingDays = differenceInCalendarDays(dueDate, now);
  const intervalDays = differenceInCalendarDays(dueDate, filledDate);
  const remainingFraction = Math.min(1, Math.max(0, remainingDays / intervalDays));
  const status = { filledDate, dueDate, remainingDays, remainingFraction };
  if (remainingDays < 0) return { ...status, state: 'overdue' };
  // Halving keeps a tank with a one-week interval from being due on the day it is filled.
  const isDue = remainingDays <= Math.min(DUE_SOON_DAYS, intervalDays / 2);
  return { ...status, state: isDue ? 'due' : 'ok' };
}

/** One reminder on the morning of the due date, and one more if no fill has been logged since. */
export function getReminderTimes(
  schedule: RefillSchedule,
): { state: 'due' | 'overdue'; at: Date }[] {
  if (schedule.lastFilledOn === null) return [];
  const dueDate = addWeeks(parseLocalTime(schedule.lastFilledOn), schedule.refillIntervalWeeks);
  const dueTime = setHours(dueDate, REMINDER_HOUR);
  return [
    { state: 'due', at: dueTime },
    { state: 'overdue', at: addDays(dueTime, OVERDUE_REMINDER_DELAY_DAYS) },
  ];
}
