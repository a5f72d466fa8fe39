import { useEffect } from 'react';

import { useRecoveryStore } from '@/src/stores/recovery';

import { useAppNavigation } from '../navigation/types';

/** Opens the backup screen after a restart that the recovery screen requested for a restore. */
export function useRestoreRequest(): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (!useRecoveryStore.getState().isRestoreRequested) return;
    useRecoveryStore.setState({ isRestoreRequested: false });
    navigation.navigate('Backup');
  }, [navigation]);
}
