import { focusManager, MutationCache, QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { AppState } from 'react-native';

import { isDiskFullError } from '@/src/domain/storageErrors';

import { showErrorNotice } from './notices';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Returns true for an error that the caller displays itself. */
      isErrorHandled?: (error: Error) => boolean;
    };
  }
}

/** Makes `refetchOnWindowFocus` mean "on returning to the foreground". */
export function connectFocusToAppState(): void {
  focusManager.setEventListener((setIsFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

/** Queries read SQLite, so they run offline and stay fresh until a mutation invalidates them. */
export function createQueryClient(translator: i18n): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (mutation.meta?.isErrorHandled?.(error)) return;
        const reason = isDiskFullError(error) ? 'diskFull' : 'actionFailed';
        showErrorNotice(translator.t(`common.errors.${reason}`));
      },
    }),
  });
}
