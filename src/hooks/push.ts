import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '@/src/services';
import { type PushStatus, registerPush } from '@/src/sync/registerPush';

import { useCatalog } from './catalog';
import { useDatabases } from './databases';
import { useNetworkState } from './network';
import { showErrorNotice } from './notices';
import { useSettings } from './settings';

const PUSH_REGISTRATION_KEY = ['pushRegistration'];
const RETRY_INTERVAL_MS = 60_000;

/**
 * Registers once a catalog is installed, and again when a preference or the connectivity changes,
 * on returning to the foreground, and periodically after a failure. Undefined until the first result.
 */
export function usePushRegistration(): PushStatus | undefined {
  const { serverUrl, push } = useServices();
  const { catalogDatabase } = useDatabases();
  const { lang, notifyNews, notifyData } = useSettings();
  const { data: catalog } = useCatalog();
  const isOnline = useNetworkState() !== 'offline';
  const platform = Platform.select({ ios: 'ios', android: 'android' } as const);
  const preferences = { lang, notifyNews, notifyData, platform };
  return useQuery({
    queryKey: [...PUSH_REGISTRATION_KEY, preferences, isOnline],
    // Reading `signal` makes React Query drop a superseded attempt, so that restoring its
    // preferences starts a new attempt instead of reusing the pending one.
    queryFn: ({ signal }) =>
      registerPush({ serverUrl, push, catalogDatabase }, preferences, signal),
    enabled: Boolean(catalog),
    staleTime: 0,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data === 'failed' && isOnline ? RETRY_INTERVAL_MS : false,
  }).data;
}

/** Prompts for permission, and opens the system settings when it is denied. */
export function useEnablePush(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { push, links } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      if (!(await push.requestPermission())) await links.openSystemSettings();
      else if (!(await push.getToken())) showErrorNotice(t('settings.notifications.unavailable'));
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PUSH_REGISTRATION_KEY }),
  });
}
