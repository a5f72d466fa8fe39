import { z } from 'zod';

import {
  findBreedingStepIndex,
  hasAnyAction,
  type StepAction,
  stepContentSchema,
  TIMED_AI_ACTIONS,
} from './stepActions';

export const MAX_NAME_LENGTH = 60;
export const MAX_STEP_COUNT = 40;

export const ANIMAL_GROUPS = ['cows', 'heifers'] as const;
export type AnimalGroup = (typeof ANIMAL_GROUPS)[number];

/** The name of a plan or of a protocol. */
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

const protocolStepSchema = stepContentSchema.extend({
  /** Days from the breeding date, at the protocol's default breeding time. */
  dayOffset: z.int(),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});

export const protocolSchema = z
  .object({
    id: z.string().min(1),
    name: nameSchema,
    groups: z.array(z.enum(ANIMAL_GROUPS)).min(1),
    source: z.enum(['taskForce', 'veiga', 'user']),
    /** Elapsed hours from the last insert removal or PGF to the timed AI; null without one. */
    aiWindow: z.object({ minHours: z.int(), maxHours: z.int() }).nullable(),
    steps: z.array(protocolStepSchema).min(1).max(MAX_STEP_COUNT),
  })
  .refine(({ steps }) => steps[findBreedingStepIndex(steps)]?.dayOffset === 0, {
    error: 'steps must contain a breeding step with dayOffset 0',
  });

export type Protocol = z.infer<typeof protocolSchema>;
export type ProtocolStep = Protocol['steps'][number];
export type HourWindow = NonNullable<Protocol['aiWindow']>;

const AI_ACTIONS: StepAction[] = [...TIMED_AI_ACTIONS, 'remainingAi'];
const PASTURE_ACTIONS: StepAction[] = [
  'mgaStart',
  'mgaEnd',
  'heatDetectionStart',
  'heatDetectionEnd',
];

export function getProtocolStep(protocol: Protocol, index: number): ProtocolStep {
  const step = protocol.steps[index];
  if (!step) throw new Error(`protocol ${protocol.id} has no step at index ${index}`);
  return step;
}

export function getProtocolBreedingStep(protocol: Protocol): ProtocolStep {
  return getProtocolStep(protocol, findBreedingStepIndex(protocol.steps));
}

/** Clock minutes from one protocol step to another; negative when `toStep` is earlier. */
export function getMinutesBetween(fromStep: ProtocolStep, toStep: ProtocolStep): number {
  const hourCount = (toStep.dayOffset - fromStep.dayOffset) * 24 + toStep.hour - fromStep.hour;
  return hourCount * 60 + toStep.minute - fromStep.minute;
}

function includesAnyAction(protocol: Protocol, actions: StepAction[]): boolean {
  return protocol.steps.some((step) => hasAnyAction(step, actions));
}

export function hasTimedAi(protocol: Protocol): boolean {
  return includesAnyAction(protocol, TIMED_AI_ACTIONS);
}

export function needsHeatDetection(protocol: Protocol): boolean {
  return includesAnyAction(protocol, ['heatDetectionStart', 'heatPatch']);
}

export function includesEstradiol(protocol: Protocol): boolean {
  return includesAnyAction(protocol, ['estradiolBenzoate', 'estradiolCypionate']);
}

export function countProtocolDays(protocol: Protocol): number {
  const dayOffsets = protocol.steps.map((step) => step.dayOffset);
  return Math.max(...dayOffsets) - Math.min(...dayOffsets);
}

/** Trips per animal: one for each treatment step, and one for AI whenever it takes place. */
export function countChuteTrips(protocol: Protocol): number {
  const treatmentSteps = protocol.steps.filter(
    (step) =>
      !hasAnyAction(step, AI_ACTIONS) &&
      step.actions.some((action) => !PASTURE_ACTIONS.includes(action)),
  );
  return treatmentSteps.length + 1;
}
