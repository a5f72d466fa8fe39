import { z } from 'zod';

/** These codes are stored in plans and backup files, so a released code never changes. */
export const stepActionSchema = z.enum([
  'gnrh',
  'gnrhIfNotBred',
  'gnrhIfNotInHeat',
  'pgf',
  'pgfIfNotBred',
  'secondPgf',
  'cidrIn',
  'cidrOut',
  'deviceIn',
  'deviceOut',
  'estradiolBenzoate',
  'estradiolCypionate',
  'mgaStart',
  'mgaEnd',
  'heatPatch',
  'heatDetectionStart',
  'heatDetectionEnd',
  'timedAi',
  'timedAiIfInHeat',
  'timedAiIfNotBred',
  'remainingAi',
]);

export type StepAction = z.infer<typeof stepActionSchema>;

export const TIMED_AI_ACTIONS: StepAction[] = ['timedAi', 'timedAiIfInHeat', 'timedAiIfNotBred'];

export const MAX_CUSTOM_ACTION_LENGTH = 60;
export const MAX_STEP_NOTE_LENGTH = 500;

export const stepContentSchema = z.object({
  actions: z.array(stepActionSchema),
  /** The user's own description of work that has no action code. */
  customAction: z.string().trim().max(MAX_CUSTOM_ACTION_LENGTH),
  note: z.string().trim().max(MAX_STEP_NOTE_LENGTH),
});

export type StepContent = z.infer<typeof stepContentSchema>;

export function hasAnyAction(step: { actions: StepAction[] }, actions: StepAction[]): boolean {
  return step.actions.some((action) => actions.includes(action));
}

/** Returns the index of the timed AI, else of the start of heat detection, else -1. */
export function findBreedingStepIndex(steps: { actions: StepAction[] }[]): number {
  const timedAiIndex = steps.findIndex((step) => hasAnyAction(step, TIMED_AI_ACTIONS));
  if (timedAiIndex !== -1) return timedAiIndex;
  return steps.findIndex((step) => step.actions.includes('heatDetectionStart'));
}
