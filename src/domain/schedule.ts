import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';

import { parseLocalTime, toLocalDateTime } from './localTime';
import type { PlanStep, Schedule } from './plan';
import { getMinutesBetween, getProtocolBreedingStep, type Protocol } from './protocol';
import type { StepContent } from './stepActions';

export interface ScheduledStep extends StepContent {
  /** Calendar days from the breeding date to `at`. */
  dayOffset: number;
  at: Date;
}

/** Adds minutes to the clock reading. `addMinutes` adds elapsed time, which differs across DST. */
function addClockMinutes(date: Date, minuteCount: number): Date {
  if (minuteCount === 0) return date;
  return set(date, { minutes: date.getMinutes() + minuteCount });
}

/** Places the breeding step at `breedingAt`, and every other step at its clock interval from it. */
export function buildSchedule(protocol: Protocol, breedingAt: Date): ScheduledStep[] {
  const breedingStep = getProtocolBreedingStep(protocol);
  return protocol.steps.map((step) => {
    const { actions, customAction, note } = step;
    const at = addClockMinutes(breedingAt, getMinutesBetween(breedingStep, step));
    return { actions, customAction, note, at, dayOffset: differenceInCalendarDays(at, breedingAt) };
  });
}

/** Returns `date` at the protocol's default breeding time. */
export function applyDefaultTime(protocol: Protocol, date: Date): Date {
  const { hour, minute } = getProtocolBreedingStep(protocol);
  return set(date, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

/** Reuses the ids of `previousSteps`, so a calendar file shared again updates its earlier events. */
export function createSchedule(
  protocol: Protocol,
  breedingAt: Date,
  createId: () => string,
  previousSteps: PlanStep[] = [],
): Schedule {
  const steps = buildSchedule(protocol, breedingAt).map((step, index) => ({
    id: previousSteps.find((previous) => previous.protocolStepIndex === index)?.id ?? createId(),
    protocolStepIndex: index,
    at: toLocalDateTime(step.at),
    actions: step.actions,
    customAction: step.customAction,
    note: step.note,
    isEdited: false,
  }));
  return { protocol, breedingAt: toLocalDateTime(breedingAt), steps };
}

/** The first date, at the schedule's breeding time, on which no unedited step is before `now`. */
export function findEarliestBreedingAt(schedule: Schedule, now: Date): Date {
  const { protocol, steps } = schedule;
  const breedingAt = parseLocalTime(schedule.breedingAt);
  const isMovable = (index: number): boolean =>
    steps.some((step) => step.protocolStepIndex === index && !step.isEdited);

  for (let dayCount = differenceInCalendarDays(now, breedingAt); ; dayCount += 1) {
    const candidate = addDays(breedingAt, dayCount);
    const hasPastStep = buildSchedule(protocol, candidate).some(
      (step, index) => isMovable(index) && step.at < now,
    );
    if (candidate >= now && !hasPastStep) return candidate;
  }
}

/** Counts from the first treatment, Day 0, as printed protocols do. */
export function getDayNumber({ steps }: Schedule, step: PlanStep): number {
  const firstTreatment = steps.find((candidate) => candidate.actions.length > 0) ?? step;
  return differenceInCalendarDays(parseLocalTime(step.at), parseLocalTime(firstTreatment.at));
}
