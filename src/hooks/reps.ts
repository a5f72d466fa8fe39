import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type { Rep } from '@/contract/reps';
import { fetchReps } from '@/src/api/reps';
import { chosenRepIdEntry, repsEntry } from '@/src/db/reps';
import { useServices } from '@/src/services';
import type { LocationResult } from '@/src/services/location';

import { type CachedResource, useCachedResource, useCachedResponse } from './cachedResource';
import { useDatabases } from './databases';
import { useUserDataMutation } from './userDataMutation';

const REPS_KEY = ['reps'];
const REPS_REFRESH_KEY = ['repsRefresh'];
const CHOSEN_REP_ID_KEY = ['chosenRepId'];

export function useReps({ isEnabled = true } = {}): CachedResource<Rep[]> {
  const { serverUrl } = useServices();
  return useCachedResource({
    cacheKey: REPS_KEY,
    refreshKey: REPS_REFRESH_KEY,
    entry: repsEntry,
    fetchBody: (signal) => fetchReps(serverUrl, signal),
    isEnabled,
  });
}

/** Reads the stored reps without a request. */
export function useRep(repId: string | null | undefined): Rep | undefined {
  return useCachedResponse(REPS_KEY, repsEntry)?.body.find((rep) => rep.id === repId);
}

/** Undefined when the user has chosen no rep, or the supplier no longer lists the chosen one. */
export function useChosenRep(): Rep | undefined {
  const { userDatabase } = useDatabases();
  const { data: repId } = useQuery({
    queryKey: CHOSEN_REP_ID_KEY,
    queryFn: () => chosenRepIdEntry.read(userDatabase),
  });
  return useRep(repId);
}

export function useChooseRep(): UseMutationResult<void, Error, string | null> {
  return useUserDataMutation(CHOSEN_REP_ID_KEY, chosenRepIdEntry.write);
}

/** The coordinates stay in this mutation's state: they are neither stored nor sent. */
export function useLocationRequest(): UseMutationResult<LocationResult, Error, void> {
  const { location } = useServices();
  return useMutation({ mutationFn: () => location.requestLocation() });
}
