import { create } from 'zustand';

/** Carries the recovery screen's request to open the restore screen across the restart. */
export const useRecoveryStore = create<{ isRestoreRequested: boolean }>(() => ({
  isRestoreRequested: false,
}));
