import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  useSuspenseQuery,
} from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { hasSkippedFirstRunEntry, readChosenSettings, writeSettings } from '@/src/db/settings';
import { getDefaultSettings, type Settings } from '@/src/domain/settings';

import { useDatabases } from './databases';
import { useUserDataMutation } from './userDataMutation';

const SETTINGS_KEY = ['settings'];
const HAS_SKIPPED_FIRST_RUN_KEY = ['hasSkippedFirstRun'];

export function getDeviceSettings(): Settings {
  return getDefaultSettings(getLocales()[0]);
}

/** Suspends only during launch, behind the splash screen. */
export function useSettings(): Settings {
  const { userDatabase } = useDatabases();
  return useSuspenseQuery({
    queryKey: SETTINGS_KEY,
    queryFn: async () => ({ ...getDeviceSettings(), ...(await readChosenSettings(userDatabase)) }),
  }).data;
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useUserDataMutation(SETTINGS_KEY, writeSettings);
}

export function useHasSkippedFirstRun(): boolean {
  const { userDatabase } = useDatabases();
  return useSuspenseQuery({
    queryKey: HAS_SKIPPED_FIRST_RUN_KEY,
    queryFn: async () => (await hasSkippedFirstRunEntry.read(userDatabase)) ?? false,
  }).data;
}

export function useSkipFirstRun(): UseMutationResult<void, Error, void> {
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => hasSkippedFirstRunEntry.write(userDatabase, true),
    onMutate: () => queryClient.setQueryData(HAS_SKIPPED_FIRST_RUN_KEY, true),
  });
}
