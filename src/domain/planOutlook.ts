import { addDays } from 'date-fns/addDays';

import { calculateCalvingWindow, type CalvingWindow, DEFAULT_GESTATION_DAYS } from './gestation';
import { parseLocalTime, toLocalDate } from './localTime';
import type { Schedule } from './plan';
import { hasAnyAction, type StepAction, TIMED_AI_ACTIONS } from './stepActions';

const RETURN_HEAT_MIN_DAYS = 18;
const RETURN_HEAT_MAX_DAYS = 24;
export const CLEAN_UP_BULL_DAYS = 14;

const BREEDING_PERIOD_ACTIONS: StepAction[] = [
  ...TIMED_AI_ACTIONS,
  'remainingAi',
  'heatDetectionStart',
  'heatDetectionEnd',
];

export interface PlanOutlook {
  returnHeatStart: Date;
  returnHeatEnd: Date;
  cleanUpBullDate: Date;
  calving: CalvingWindow;
}

/** Where animals are bred over several days, each range runs from the first AI to the last. */
export function calculateOutlook({ breedingAt, steps }: Schedule): PlanOutlook {
  const breedingSteps = steps.filter((step) => hasAnyAction(step, BREEDING_PERIOD_ACTIONS));
  const firstAi = parseLocalTime(breedingSteps[0]?.at ?? breedingAt);
  const lastAi = parseLocalTime(breedingSteps.at(-1)?.at ?? breedingAt);
  const getCalving = (date: Date): CalvingWindow =>
    calculateCalvingWindow(toLocalDate(date), DEFAULT_GESTATION_DAYS);
  return {
    returnHeatStart: addDays(firstAi, RETURN_HEAT_MIN_DAYS),
    returnHeatEnd: addDays(lastAi, RETURN_HEAT_MAX_DAYS),
    cleanUpBullDate: addDays(lastAi, CLEAN_UP_BULL_DAYS),
    calving: {
      expectedDate: getCalving(parseLocalTime(breedingAt)).expectedDate,
      startDate: getCalving(firstAi).startDate,
      endDate: getCalving(lastAi).endDate,
    },
  };
}
