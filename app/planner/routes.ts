import { PlanDetailScreen } from './detail/PlanDetailScreen';
import { PlanFormScreen } from './form/PlanFormScreen';
import type { RouteTable } from '../navigation/types';

declare module '../navigation/types' {
  interface RouteParams {
    PlanDetail: { planId: string };
    /** Edits `planId`, copies `sourcePlanId`, or starts a plan on `breedingDate` (`yyyy-MM-dd`). */
    PlanForm: { planId?: string; sourcePlanId?: string; breedingDate?: string };
  }
}

export const PLANNER_ROUTES: RouteTable = {
  PlanDetail: { component: PlanDetailScreen, hidesTabBar: true },
  PlanForm: { component: PlanFormScreen, hidesTabBar: true },
};
