import { findOrderViolation, type Schedule } from '@/src/domain/plan';
import { listNewTimingViolations } from '@/src/domain/scheduleChecks';
import { showErrorNotice } from '@/src/hooks/notices';
import { useRefreshExportedPlan } from '@/src/hooks/planCalendar';
import { type PlanChanges, useSavePlan } from '@/src/hooks/plans';
import { usePlanText } from '@/src/hooks/planText';
import { requestConfirmation } from '@/src/stores/confirmation';

/** Resolves to false when the plan was refused, declined or not stored. */
type CommitPlan = (changes: PlanChanges & Schedule) => Promise<boolean>;

/** Validates and saves a schedule, then updates the calendar. Screens store schedules only here. */
export function useCommitPlan(savedSchedule: Schedule | null): CommitPlan {
  const text = usePlanText();
  const savePlan = useSavePlan();
  const refreshExportedPlan = useRefreshExportedPlan();

  async function confirmTiming(schedule: Schedule): Promise<boolean> {
    const violations = listNewTimingViolations(schedule, savedSchedule);
    if (violations.length === 0) return true;
    const paragraphs = violations.map(
      (check) => `${text.describeStep(check.step)}\n${text.describeTiming(check)}`,
    );
    return requestConfirmation({
      title: text.t('planner.timing.confirmTitle'),
      message: [...paragraphs, text.t('planner.timing.confirmMessage')].join('\n\n'),
      confirmLabel: text.t('planner.timing.confirm'),
      isDestructive: true,
    });
  }

  return async (changes) => {
    const orderViolation = findOrderViolation(changes);
    if (orderViolation) {
      showErrorNotice(text.describeOrderViolation(orderViolation));
      return false;
    }
    if (!(await confirmTiming(changes))) return false;
    try {
      await savePlan.mutateAsync(changes);
    } catch {
      // The mutation has shown the error.
      return false;
    }
    refreshExportedPlan.mutate(changes.id);
    return true;
  };
}
