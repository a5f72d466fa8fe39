import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { localDateTimeSchema } from './localTime';
import {
  ANIMAL_GROUPS,
  getMinutesBetween,
  getProtocolStep,
  MAX_STEP_COUNT,
  nameSchema,
  type Protocol,
  protocolSchema,
} from './protocol';
import { findBreedingStepIndex, stepContentSchema } from './stepActions';

export const MIN_HEAD_COUNT = 1;
export const MAX_HEAD_COUNT = 9_999;

const planStepSchema = stepContentSchema.extend({
  id: z.uuid(),
  /** Index in the plan's `protocol.steps`; null for a step that the user added. */
  protocolStepIndex: z.int().min(0).nullable(),
  at: localDateTimeSchema,
  /** An edited step keeps its time when `breedingAt` changes. */
  isEdited: z.boolean(),
});

export type PlanStep = z.infer<typeof planStepSchema>;

/** The part of a plan that the timing rules read and change. `steps` are sorted by time. */
export interface Schedule {
  protocol: Protocol;
  breedingAt: string;
  steps: PlanStep[];
}

/** A plan with all that another phone needs to open it. Calendar event ids are not part of it. */
export const planSchema = z
  .object({
    id: z.uuid(),
    name: nameSchema,
    group: z.enum(ANIMAL_GROUPS),
    headCount: z.int().min(MIN_HEAD_COUNT).max(MAX_HEAD_COUNT),
    /** A copy, so the plan outlives a change or deletion of the protocol it was made from. */
    protocol: protocolSchema,
    breedingAt: localDateTimeSchema,
    steps: z.array(planStepSchema).min(1).max(MAX_STEP_COUNT),
    /** `completed` is the user's choice. `getPlanStatus` adds completion by date. */
    status: z.enum(['draft', 'scheduled', 'completed']),
    hasReminders: z.boolean(),
    updatedAt: z.iso.datetime(),
  })
  .refine(hasConsistentSteps, {
    error: 'steps must be unique, in order, and include the breeding step at breedingAt',
  });

export type Plan = z.infer<typeof planSchema>;
export type PlanStatus = Plan['status'];

/**
 * Validates `changes` applied to `storedPlan`, or to the defaults of a new plan. An import compares
 * `updatedAt` and never takes `hasReminders`, so that field alone does not make the plan newer.
 */
export function revisePlan(
  storedPlan: Plan | null,
  changes: Partial<Plan>,
  revisedAt: string,
): Plan {
  const plan = planSchema.parse({
    ...(storedPlan ?? { status: 'draft', hasReminders: false, updatedAt: revisedAt }),
    ...changes,
  });
  const isUnchanged = isEqual(plan, { ...storedPlan, hasReminders: plan.hasReminders });
  return isUnchanged ? plan : { ...plan, updatedAt: revisedAt };
}

export function isBreedingStep({ protocol }: Schedule, step: PlanStep): boolean {
  return step.protocolStepIndex === findBreedingStepIndex(protocol.steps);
}

export function compareSteps(first: PlanStep, second: PlanStep): number {
  if (first.at === second.at) return 0;
  return first.at < second.at ? -1 : 1;
}

export interface StepPair {
  previousStep: PlanStep;
  step: PlanStep;
  /** Clock minutes that the protocol puts between the two. */
  protocolMinutes: number;
}

/** Pairs each step from the protocol with its predecessor there. Added steps have no fixed order. */
export function listStepPairs({ protocol, steps }: Schedule): StepPair[] {
  const entries = protocol.steps.flatMap((_protocolStep, index) =>
    steps.filter((step) => step.protocolStepIndex === index).map((step) => ({ step, index })),
  );
  return entries.flatMap(({ step, index }, entryIndex) => {
    const previous = entries[entryIndex - 1];
    if (!previous) return [];
    const protocolMinutes = getMinutesBetween(
      getProtocolStep(protocol, previous.index),
      getProtocolStep(protocol, index),
    );
    return { previousStep: previous.step, step, protocolMinutes };
  });
}

/** Returns the first pair whose `step` does not follow its `previousStep`. */
export function findOrderViolation(schedule: Schedule): StepPair | undefined {
  return listStepPairs(schedule).find(({ previousStep, step, protocolMinutes }) =>
    protocolMinutes === 0 ? step.at < previousStep.at : step.at <= previousStep.at,
  );
}

function hasConsistentSteps(schedule: Schedule): boolean {
  const { protocol, breedingAt, steps } = schedule;
  const indexes = steps.flatMap((step) => step.protocolStepIndex ?? []);
  return (
    new Set(steps.map((step) => step.id)).size === steps.length &&
    new Set(indexes).size === indexes.length &&
    indexes.every((index) => index < protocol.steps.length) &&
    steps.some((step) => isBreedingStep(schedule, step) && step.at === breedingAt) &&
    steps.every((step, index) => step.at >= (steps[index - 1]?.at ?? step.at)) &&
    findOrderViolation(schedule) === undefined
  );
}
