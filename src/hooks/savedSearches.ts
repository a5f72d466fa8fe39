import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { deleteSavedSearch, readSavedSearches, writeSavedSearch } from '@/src/db/savedSearches';
import type { SavedSearch, SavedSearchDraft } from '@/src/domain/savedSearch';
import type { SqlExecutor } from '@/src/services/database';

import { useDatabases } from './databases';

const SAVED_SEARCHES_KEY = ['savedSearches'];

export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  const { userDatabase } = useDatabases();
  return useQuery({ queryKey: SAVED_SEARCHES_KEY, queryFn: () => readSavedSearches(userDatabase) });
}

function useSavedSearchMutation<Input>(
  write: (transaction: SqlExecutor, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => userDatabase.runTransaction((transaction) => write(transaction, input)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY }),
  });
}

/** Saves one search per mounted form, so a double tap counts once. */
export function useCreateSavedSearch(): UseMutationResult<void, Error, SavedSearchDraft> {
  const [id] = useState(() => randomUUID());
  return useSavedSearchMutation((transaction, draft: SavedSearchDraft) =>
    writeSavedSearch(transaction, { ...draft, id, createdAt: new Date().toISOString() }),
  );
}

/** Stores a renamed search, or restores a deleted one. */
export function useWriteSavedSearch(): UseMutationResult<void, Error, SavedSearch> {
  return useSavedSearchMutation(writeSavedSearch);
}

export function useDeleteSavedSearch(): UseMutationResult<void, Error, string> {
  return useSavedSearchMutation(deleteSavedSearch);
}
