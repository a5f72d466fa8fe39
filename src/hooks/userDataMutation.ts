import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { SqlExecutor } from '@/src/services/database';

import { useDatabases } from './databases';

/** Runs `write` in one `user.db` transaction, and succeeds once `queryKey` has been refetched. */
export function useUserDataMutation<Variables>(
  queryKey: QueryKey,
  write: (transaction: SqlExecutor, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) =>
      userDatabase.runTransaction((transaction) => write(transaction, variables)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
