import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { deletePlan, readPlan, readPlans, upsertPlan } from '@/src/db/plans';
import { type Plan, revisePlan } from '@/src/domain/plan';

import { useDatabases } from './databases';
import { useUserDataMutation } from './userDataMutation';

export const PLANS_KEY = ['plans'];

/** Sorted by breeding time. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { userDatabase } = useDatabases();
  return useQuery({ queryKey: PLANS_KEY, queryFn: () => readPlans(userDatabase) });
}

/** `data` is null when no plan has `planId`. */
export function usePlan(planId: string | undefined): UseQueryResult<Plan | null> {
  const { userDatabase } = useDatabases();
  return useQuery({
    queryKey: PLANS_KEY,
    queryFn: () => readPlans(userDatabase),
    select: (plans) => plans.find((plan) => plan.id === planId) ?? null,
  });
}

/** A new plan takes every field except `status` and `hasReminders`, which have defaults. */
export type PlanChanges = Pick<Plan, 'id'> & Partial<Omit<Plan, 'updatedAt'>>;

/** Applies the changes to the stored plan, so a field changed elsewhere meanwhile is kept. */
export function useSavePlan(): UseMutationResult<void, Error, PlanChanges> {
  return useUserDataMutation(PLANS_KEY, async (transaction, changes) => {
    const storedPlan = await readPlan(transaction, changes.id);
    await upsertPlan(transaction, revisePlan(storedPlan, changes, new Date().toISOString()));
  });
}

export function useDeletePlan(): UseMutationResult<void, Error, string> {
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (planId) =>
      userDatabase.runTransaction((transaction) => deletePlan(transaction, planId)),
    // Not awaited, so the plan's screen closes before it finds the plan missing.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: PLANS_KEY }),
  });
}
