import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { MAX_GESTATION_DAYS, MIN_GESTATION_DAYS } from '@/contract/gestation';

import { parseLocalTime, toLocalDate } from './localTime';

// Every date in this module is a `yyyy-MM-dd` string, so string order is date order.

export const DEFAULT_GESTATION_DAYS = 283;
export const CALVING_MARGIN_DAYS = 14;

export interface CalvingWindow {
  expectedDate: string;
  startDate: string;
  endDate: string;
}

function shiftDate(date: string, dayCount: number): string {
  return toLocalDate(addDays(parseLocalTime(date), dayCount));
}

function isAcceptedGestationDays(gestationDays: number): boolean {
  return (
    Number.isInteger(gestationDays) &&
    gestationDays >= MIN_GESTATION_DAYS &&
    gestationDays <= MAX_GESTATION_DAYS
  );
}

export function calculateCalvingWindow(breedingDate: string, gestationDays: number): CalvingWindow {
  if (!isAcceptedGestationDays(gestationDays)) {
    throw new RangeError(
      `gestationDays ${gestationDays} is not an integer from ${MIN_GESTATION_DAYS} to ${MAX_GESTATION_DAYS}`,
    );
  }
  return {
    expectedDate: shiftDate(breedingDate, gestationDays),
    startDate: shiftDate(breedingDate, gestationDays - CALVING_MARGIN_DAYS),
    endDate: shiftDate(breedingDate, gestationDays + CALVING_MARGIN_DAYS),
  };
}

export function calculateBreedingDate(calvingDate: string, gestationDays: number): string {
  return shiftDate(calvingDate, -gestationDays);
}

export function isMoreThanYearAhead(date: string, today: string): boolean {
  return date > toLocalDate(addYears(parseLocalTime(today), 1));
}

export interface PregnancyProgress {
  stage: 'notBred' | 'pregnant' | 'dueToday' | 'overdue';
  /** Negative before breeding. */
  elapsedDays: number;
  /** Negative after the expected date. */
  remainingDays: number;
}

export function getPregnancyProgress(
  breedingDate: string,
  gestationDays: number,
  today: string,
): PregnancyProgress {
  const elapsedDays = differenceInCalendarDays(parseLocalTime(today), parseLocalTime(breedingDate));
  const remainingDays = gestationDays - elapsedDays;
  const days = { elapsedDays, remainingDays };
  if (elapsedDays < 0) return { stage: 'notBred', ...days };
  if (remainingDays > 0) return { stage: 'pregnant', ...days };
  return { stage: remainingDays === 0 ? 'dueToday' : 'overdue', ...days };
}

export interface SireGestation {
  source: 'sire' | 'missing' | 'outOfRange';
  gestationDays: number;
}

/** Takes the sire's gestation length when it is in the accepted range, and the default otherwise. */
export function getSireGestation(sireGestationDays: number | null): SireGestation {
  if (sireGestationDays === null)
    return { source: 'missing', gestationDays: DEFAULT_GESTATION_DAYS };
  const gestationDays = Math.round(sireGestationDays);
  return isAcceptedGestationDays(gestationDays)
    ? { source: 'sire', gestationDays }
    : { source: 'outOfRange', gestationDays: DEFAULT_GESTATION_DAYS };
}
