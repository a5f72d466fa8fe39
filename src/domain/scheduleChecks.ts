import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { parseLocalTime } from './localTime';
import { isBreedingStep, listStepPairs, type PlanStep, type Schedule } from './plan';
import type { HourWindow } from './protocol';
import { hasAnyAction } from './stepActions';

export const NIGHT_START_HOUR = 21;
export const NIGHT_END_HOUR = 5;
const SECOND_PGF_WINDOW: HourWindow = { minHours: 6, maxHours: 10 };
/** How far an interval that has no published window may differ from the protocol's. */
const INTERVAL_TOLERANCE_HOURS = 12;

/** The elapsed time from `referenceStep` to `step`, against the range that the protocol allows. */
export interface IntervalCheck {
  kind: 'ai' | 'secondPgf' | 'treatment';
  step: PlanStep;
  referenceStep: PlanStep;
  elapsedHours: number;
  window: HourWindow;
  isValid: boolean;
}

/** `step` must follow a PGF or an insert removal, and none precedes it. */
interface MissingReferenceCheck {
  kind: 'missingReference';
  step: PlanStep;
  isValid: false;
}

export type TimingCheck = IntervalCheck | MissingReferenceCheck;

function checkInterval(
  kind: IntervalCheck['kind'],
  step: PlanStep,
  referenceStep: PlanStep | undefined,
  window: HourWindow,
): TimingCheck {
  if (!referenceStep) return { kind: 'missingReference', step, isValid: false };
  const elapsedHours =
    differenceInMinutes(parseLocalTime(step.at), parseLocalTime(referenceStep.at)) / 60;
  const isValid = elapsedHours >= window.minHours && elapsedHours <= window.maxHours;
  return { kind, step, referenceStep, elapsedHours, window, isValid };
}

/** The last insert removal or PGF of `earlierSteps`; the first dose where one day has two. */
function findAiReferenceStep(earlierSteps: PlanStep[]): PlanStep | undefined {
  const lastStep = earlierSteps.findLast((step) =>
    hasAnyAction(step, ['cidrOut', 'deviceOut', 'pgf']),
  );
  if (!lastStep?.actions.includes('pgf')) return lastStep;
  const lastDate = lastStep.at.slice(0, 'yyyy-MM-dd'.length);
  return earlierSteps.find((step) => step.at.startsWith(lastDate) && step.actions.includes('pgf'));
}

/** Returns null for a step whose time no rule constrains. */
export function checkStepTiming(schedule: Schedule, step: PlanStep): TimingCheck | null {
  const { aiWindow } = schedule.protocol;
  const earlierSteps = schedule.steps.filter(({ at }) => at < step.at);
  if (aiWindow && isBreedingStep(schedule, step)) {
    return checkInterval('ai', step, findAiReferenceStep(earlierSteps), aiWindow);
  }
  if (step.actions.includes('secondPgf')) {
    const firstDose = earlierSteps.findLast(({ actions }) => actions.includes('pgf'));
    return checkInterval('secondPgf', step, firstDose, SECOND_PGF_WINDOW);
  }
  const pair = listStepPairs(schedule).find((candidate) => candidate.step.id === step.id);
  if (!pair) return null;
  return checkInterval('treatment', step, pair.previousStep, {
    minHours: pair.protocolMinutes / 60 - INTERVAL_TOLERANCE_HOURS,
    maxHours: pair.protocolMinutes / 60 + INTERVAL_TOLERANCE_HOURS,
  });
}

export function listTimingViolations(schedule: Schedule): TimingCheck[] {
  return schedule.steps.flatMap((step) => {
    const check = checkStepTiming(schedule, step);
    return check && !check.isValid ? check : [];
  });
}

/** Leaves out the violations that the user confirmed when saving `savedSchedule`. */
export function listNewTimingViolations(
  schedule: Schedule,
  savedSchedule: Schedule | null,
): TimingCheck[] {
  const getKey = (check: TimingCheck): string =>
    `${check.step.id} ${check.kind === 'missingReference' ? check.kind : check.elapsedHours}`;
  const confirmedKeys = savedSchedule ? listTimingViolations(savedSchedule).map(getKey) : [];
  return listTimingViolations(schedule).filter((check) => !confirmedKeys.includes(getKey(check)));
}

/** From 21:00 until just before 05:00. */
export function isNightStep(step: PlanStep): boolean {
  const hour = parseLocalTime(step.at).getHours();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}
