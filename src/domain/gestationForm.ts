import { MAX_GESTATION_DAYS, MIN_GESTATION_DAYS } from '@/contract/gestation';

import { calculateBreedingDate, isMoreThanYearAhead } from './gestation';
import { createWholeNumberSchema } from './wholeNumber';

const gestationDaysSchema = createWholeNumberSchema(MIN_GESTATION_DAYS, MAX_GESTATION_DAYS);

export interface GestationForm {
  direction: 'fromBreeding' | 'fromCalving';
  /** The breeding date or the target calving date, depending on `direction`. */
  date: string;
  /** A rebreeding or the last day of the season. Used only from a breeding date. */
  secondDate: string | null;
  gestationDaysText: string;
}

export interface Pregnancy {
  breedingDate: string;
  secondBreedingDate: string | null;
  gestationDays: number;
}

export interface GestationFormResult {
  /** Null while the first date or the gestation length is invalid. */
  pregnancy: Pregnancy | null;
  errors: {
    date?: 'tooFarAhead';
    secondDate?: 'tooFarAhead' | 'beforeFirstDate';
    gestationDays?: 'outOfRange';
  };
}

export function evaluateGestationForm(form: GestationForm, today: string): GestationFormResult {
  const gestationDays = gestationDaysSchema.safeParse(form.gestationDaysText).data;
  if (gestationDays === undefined)
    return { pregnancy: null, errors: { gestationDays: 'outOfRange' } };

  const isFromBreeding = form.direction === 'fromBreeding';
  const breedingDate = isFromBreeding ? form.date : calculateBreedingDate(form.date, gestationDays);
  if (isMoreThanYearAhead(breedingDate, today))
    return { pregnancy: null, errors: { date: 'tooFarAhead' } };

  const pregnancy = { breedingDate, secondBreedingDate: null, gestationDays };
  if (!isFromBreeding || form.secondDate === null) return { pregnancy, errors: {} };
  if (form.secondDate < breedingDate)
    return { pregnancy, errors: { secondDate: 'beforeFirstDate' } };
  if (isMoreThanYearAhead(form.secondDate, today))
    return { pregnancy, errors: { secondDate: 'tooFarAhead' } };
  return { pregnancy: { ...pregnancy, secondBreedingDate: form.secondDate }, errors: {} };
}
