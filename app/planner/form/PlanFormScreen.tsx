import type { ReactElement } from 'react';

import { usePlan } from '@/src/hooks/plans';

import { PlanForm } from './PlanForm';
import type { ScreenProps } from '../../navigation/types';
import { PlanPlaceholder } from '../PlanPlaceholder';

export function PlanFormScreen({ route }: ScreenProps<'PlanForm'>): ReactElement {
  const { planId, sourcePlanId, breedingDate } = route.params;
  const requiredPlanId = planId ?? sourcePlanId;
  const planQuery = usePlan(requiredPlanId);
  const plan = planQuery.data ?? null;

  if (requiredPlanId && !plan) return <PlanPlaceholder query={planQuery} />;
  return (
    <PlanForm
      savedPlan={planId ? plan : null}
      sourcePlan={planId ? null : plan}
      breedingDate={breedingDate}
    />
  );
}
