import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  deleteSire,
  readBreedings,
  readSires,
  recordBreeding,
  saveSire,
  undoBreeding,
} from '@/src/db/breeding';
import type { ListedBreeding, PlanSire, StrawUse } from '@/src/domain/breeding';
import { parseLocalTime, toLocalDate } from '@/src/domain/localTime';
import type { Plan } from '@/src/domain/plan';
import type { SqlExecutor } from '@/src/services/database';

import { useCurrentTime } from './currentTime';
import { useDatabases } from './databases';
import { PLANS_KEY } from './plans';
import { useTankMutation } from './tankChanges';
import { TANKS_KEY } from './tanks';

const SIRES_KEY = [...PLANS_KEY, 'sires'];
// Under the tanks' key, because undoing the change in a tank's history also undoes the breeding.
const BREEDINGS_KEY = [...TANKS_KEY, 'breedings'];

interface BreedingInput {
  /** Chosen once per form, so a repeated submission subtracts nothing. */
  changeId: string;
  planId: string;
  note: string;
  uses: StrawUse[];
}

export function useSires(planId: string): UseQueryResult<PlanSire[]> {
  const { userDatabase } = useDatabases();
  return useQuery({
    queryKey: [...SIRES_KEY, planId],
    queryFn: () => readSires(userDatabase, planId),
  });
}

export function useBreedings(planId: string): UseQueryResult<ListedBreeding[]> {
  const { userDatabase } = useDatabases();
  return useQuery({
    queryKey: [...BREEDINGS_KEY, planId],
    queryFn: () => readBreedings(userDatabase, planId),
  });
}

/** True from the plan's breeding date on, while it has sires and no recorded breeding. */
export function useIsRecordingDue(plan: Plan): boolean {
  const today = toLocalDate(useCurrentTime());
  const hasSires = Boolean(useSires(plan.id).data?.length);
  const isUnrecorded = useBreedings(plan.id).data?.length === 0;
  return hasSires && isUnrecorded && today >= toLocalDate(parseLocalTime(plan.breedingAt));
}

function useBreedingMutation<Input>(
  write: (transaction: SqlExecutor, input: Input, now: string) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const queryClient = useQueryClient();
  return useTankMutation(write, () => void queryClient.invalidateQueries({ queryKey: PLANS_KEY }));
}

export function useSaveSire(): UseMutationResult<void, Error, PlanSire> {
  return useBreedingMutation(saveSire);
}

export function useDeleteSire(): UseMutationResult<void, Error, PlanSire> {
  return useBreedingMutation(deleteSire);
}

export function useRecordBreeding(): UseMutationResult<void, Error, BreedingInput> {
  return useBreedingMutation((transaction, { uses, ...change }: BreedingInput, occurredAt) =>
    recordBreeding(transaction, { ...change, occurredAt }, uses),
  );
}

/** Takes the id of a breeding. */
export function useUndoBreeding(): UseMutationResult<void, Error, string> {
  return useBreedingMutation(undoBreeding);
}
