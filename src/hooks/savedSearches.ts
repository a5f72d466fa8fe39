import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { deleteSavedSearch, readSavedSearches, writeSavedSearch } from '@/src/db/savedSearches';
import type { SavedSearch, SavedSearchDraft } from '@/src/domain/savedSearch';

import { useDatabases } from './databases';
import { useUserDataMutation } from './userDataMutation';

const SAVED_SEARCHES_KEY = ['savedSearches'];

export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  const { userDatabase } = useDatabases();
  return useQuery({ queryKey: SAVED_SEARCHES_KEY, queryFn: () => readSavedSearches(userDatabase) });
}

/** Saves one search per mounted form, so a double tap counts once. */
export function useCreateSavedSearch(): UseMutationResult<void, Error, SavedSearchDraft> {
  const [id] = useState(() => randomUUID());
  return useUserDataMutation(SAVED_SEARCHES_KEY, (transaction, draft: SavedSearchDraft) =>
    writeSavedSearch(transaction, { ...draft, id, createdAt: new Date().toISOString() }),
  );
}

/** Stores a renamed search, or restores a deleted one. */
export function useWriteSavedSearch(): UseMutationResult<void, Error, SavedSearch> {
  return useUserDataMutation(SAVED_SEARCHES_KEY, writeSavedSearch);
}

export function useDeleteSavedSearch(): UseMutationResult<void, Error, string> {
  return useUserDataMutation(SAVED_SEARCHES_KEY, deleteSavedSearch);
}
