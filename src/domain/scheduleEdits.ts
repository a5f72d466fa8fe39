import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseLocalTime, toLocalDateTime } from './localTime';
import { compareSteps, isBreedingStep, type PlanStep, type Schedule } from './plan';
import type { Protocol } from './protocol';
import { buildSchedule } from './schedule';
import { type StepAction, TIMED_AI_ACTIONS } from './stepActions';

function sortSteps(schedule: Schedule): Schedule {
  return { ...schedule, steps: [...schedule.steps].sort(compareSteps) };
}

/** Returns `step` as the protocol defines it for the schedule's `breedingAt`; null if added. */
function getProtocolVersion(schedule: Schedule, step: PlanStep): PlanStep | null {
  if (step.protocolStepIndex === null) return null;
  const scheduledSteps = buildSchedule(schedule.protocol, parseLocalTime(schedule.breedingAt));
  const { at, actions, customAction } = scheduledSteps[step.protocolStepIndex]!;
  const localAt = isBreedingStep(schedule, step) ? schedule.breedingAt : toLocalDateTime(at);
  return { ...step, at: localAt, actions, customAction, isEdited: false };
}

/**
 * Moves the breeding step and every unedited step. The steps in `doneStepIds` have been carried
 * out, so they become edited and keep their times.
 */
export function moveBreedingAt(
  schedule: Schedule,
  breedingAt: string,
  doneStepIds: string[] = [],
): Schedule {
  const movedSchedule = { ...schedule, breedingAt };
  const steps = schedule.steps.map((step) => {
    if (isBreedingStep(schedule, step)) return { ...step, at: breedingAt };
    if (step.isEdited || doneStepIds.includes(step.id)) return { ...step, isEdited: true };
    return getProtocolVersion(movedSchedule, step) ?? step;
  });
  return sortSteps({ ...movedSchedule, steps });
}

/** Moves edited steps too, by whole days. For a copy of a plan, whose steps were never fixed. */
export function shiftWholeSchedule(schedule: Schedule, breedingAt: string): Schedule {
  const dayCount = differenceInCalendarDays(
    parseLocalTime(breedingAt),
    parseLocalTime(schedule.breedingAt),
  );
  const steps = schedule.steps.map((step) => ({
    ...step,
    at: toLocalDateTime(addDays(parseLocalTime(step.at), dayCount)),
  }));
  return moveBreedingAt({ ...schedule, steps }, breedingAt);
}

/** The steps that a new `breedingAt` would move although `savedSchedule` has them before `now`. */
export function listMovablePastSteps(
  schedule: Schedule,
  savedSchedule: Schedule | null,
  now: Date,
): PlanStep[] {
  return schedule.steps.filter(
    (step) =>
      !step.isEdited &&
      !isBreedingStep(schedule, step) &&
      parseLocalTime(step.at) <= now &&
      savedSchedule?.steps.some((saved) => saved.id === step.id && saved.at === step.at),
  );
}

/** Compares the time and the actions, and ignores the note. */
function hasChangedTimeOrActions(before: PlanStep, after: PlanStep): boolean {
  return (
    before.at !== after.at ||
    before.customAction !== after.customAction ||
    [...before.actions].sort().join() !== [...after.actions].sort().join()
  );
}

/**
 * Adds or replaces a step. A new time or action marks it as edited; a new note does not, so
 * writing a note never detaches an injection from the breeding time. The breeding step keeps its
 * time, which only `moveBreedingAt` changes.
 */
export function saveStep(schedule: Schedule, input: PlanStep): Schedule {
  const step = isBreedingStep(schedule, input) ? { ...input, at: schedule.breedingAt } : input;
  const storedStep = schedule.steps.find(({ id }) => id === step.id);
  if (!storedStep) {
    return sortSteps({ ...schedule, steps: [...schedule.steps, { ...step, isEdited: true }] });
  }
  const isEdited = storedStep.isEdited || hasChangedTimeOrActions(storedStep, step);
  return replaceStep(schedule, { ...step, isEdited });
}

function replaceStep(schedule: Schedule, newStep: PlanStep): Schedule {
  const steps = schedule.steps.map((step) => (step.id === newStep.id ? newStep : step));
  return sortSteps({ ...schedule, steps });
}

/** Restores the protocol's time and actions, and keeps the note. */
export function resetStep(schedule: Schedule, step: PlanStep): Schedule {
  return replaceStep(schedule, getProtocolVersion(schedule, step) ?? step);
}

/** Restores the protocol's time, and keeps the actions and the note. */
export function resetStepTime(schedule: Schedule, step: PlanStep): Schedule {
  const protocolVersion = getProtocolVersion(schedule, step);
  if (!protocolVersion) return schedule;
  const newStep = { ...step, at: protocolVersion.at };
  return replaceStep(schedule, {
    ...newStep,
    isEdited: hasChangedTimeOrActions(protocolVersion, newStep),
  });
}

export function removeStep(schedule: Schedule, step: PlanStep): Schedule {
  if (isBreedingStep(schedule, step)) throw new Error(`step ${step.id} is the breeding step`);
  return { ...schedule, steps: schedule.steps.filter(({ id }) => id !== step.id) };
}

/** True when a step was edited, added or removed. */
export function differsFromProtocol({ protocol, steps }: Schedule): boolean {
  return steps.length !== protocol.steps.length || steps.some((step) => step.isEdited);
}

/** The schedule's steps as a protocol, whose default breeding time is the schedule's. */
export function toUserProtocol(
  schedule: Schedule,
  identity: Pick<Protocol, 'id' | 'name' | 'groups'>,
): Protocol {
  const breedingAt = parseLocalTime(schedule.breedingAt);
  const steps = schedule.steps.map(({ at, actions, customAction, note }) => {
    const time = parseLocalTime(at);
    const dayOffset = differenceInCalendarDays(time, breedingAt);
    return {
      dayOffset,
      hour: time.getHours(),
      minute: time.getMinutes(),
      actions,
      customAction,
      note,
    };
  });
  return { ...identity, source: 'user', aiWindow: schedule.protocol.aiWindow, steps };
}

/** Gives the steps new ids. A step that was only fixed at its protocol time is unedited again. */
export function copySchedule(source: Schedule, createId: () => string): Schedule {
  const steps = source.steps.map((step) => {
    const protocolVersion = getProtocolVersion(source, step);
    const isEdited = !protocolVersion || hasChangedTimeOrActions(protocolVersion, step);
    return { ...step, id: createId(), isEdited };
  });
  return { protocol: source.protocol, breedingAt: source.breedingAt, steps };
}

const COMMON_ACTIONS: StepAction[] = ['gnrh', 'pgf', 'secondPgf', 'cidrIn', 'cidrOut', 'heatPatch'];

/** The actions that the user can turn on or off. Those that define the breeding step are fixed. */
export function listEditableActions(schedule: Schedule, step: PlanStep): StepAction[] {
  const fixedActions: StepAction[] = isBreedingStep(schedule, step)
    ? [...TIMED_AI_ACTIONS, 'heatDetectionStart']
    : [];
  const protocolActions = getProtocolVersion(schedule, step)?.actions ?? [];
  return [...new Set([...protocolActions, ...step.actions, ...COMMON_ACTIONS])].filter(
    (action) => !fixedActions.includes(action),
  );
}
