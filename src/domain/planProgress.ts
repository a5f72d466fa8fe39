import { toLocalDate, toLocalDateTime } from './localTime';
import { compareSteps, type Plan, type PlanStatus, type PlanStep } from './plan';

// Times are compared as `yyyy-MM-ddTHH:mm` strings, so a long list of plans parses no dates.

function getStatusOnDate(plan: Plan, today: string): PlanStatus {
  return plan.steps.every((step) => step.at < today) ? 'completed' : plan.status;
}

/** Completion by date is never stored, so moving a plan into the future reopens it. */
export function getPlanStatus(plan: Plan, now: Date): PlanStatus {
  return getStatusOnDate(plan, toLocalDate(now));
}

/** Takes `plans` sorted by breeding time. The completed ones come back latest first. */
export function partitionPlans(plans: Plan[], now: Date): { upcoming: Plan[]; completed: Plan[] } {
  const today = toLocalDate(now);
  const isCompleted = (plan: Plan): boolean => getStatusOnDate(plan, today) === 'completed';
  return {
    upcoming: plans.filter((plan) => !isCompleted(plan)),
    completed: plans.filter(isCompleted).reverse(),
  };
}

export interface UpcomingStep {
  plan: Plan;
  step: PlanStep;
}

/** The steps from `now` on, earliest first, of the plans that the user has not completed. */
export function listUpcomingSteps(plans: Plan[], now: Date): UpcomingStep[] {
  const currentTime = toLocalDateTime(now);
  return plans
    .filter((plan) => plan.status !== 'completed')
    .flatMap((plan) => plan.steps.map((step) => ({ plan, step })))
    .filter(({ step }) => step.at >= currentTime)
    .sort(({ step: first }, { step: second }) => compareSteps(first, second));
}

export function countPastSteps(plan: Plan, now: Date): number {
  const currentTime = toLocalDateTime(now);
  return plan.steps.filter((step) => step.at < currentTime).length;
}
