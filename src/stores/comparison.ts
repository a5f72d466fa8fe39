import { create } from 'zustand';

interface ComparisonState {
  /** In column order. It can hold a bull that has since left the catalog. */
  bullIds: string[];
  /** While true, a tap on a list row selects the bull instead of opening it. */
  isSelecting: boolean;
  setBullIds: (bullIds: string[]) => void;
  setIsSelecting: (isSelecting: boolean) => void;
  clearComparison: () => void;
}

export const useComparisonStore = create<ComparisonState>((set) => ({
  bullIds: [],
  isSelecting: false,
  setBullIds: (bullIds) => set({ bullIds }),
  setIsSelecting: (isSelecting) => set({ isSelecting }),
  clearComparison: () => set({ bullIds: [], isSelecting: false }),
}));
