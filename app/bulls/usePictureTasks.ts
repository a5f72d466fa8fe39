import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useNetworkState } from '@/src/hooks/network';
import { useSyncPictures } from '@/src/hooks/pictures';

/** Keeps the offline pictures current while the app is in the foreground on Wi-Fi. */
export function usePictureTasks(): void {
  const syncPictures = useSyncPictures();
  const isUnmetered = useNetworkState() === 'unmetered';
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isUnmetered || !isForeground) return undefined;
    const controller = new AbortController();
    // Settings shows what is missing, and the next run retries it.
    syncPictures(controller).catch(() => undefined);
    return () => controller.abort();
  }, [syncPictures, isUnmetered, isForeground]);
}
