import { create } from 'zustand';

import type { BullFilter } from '@/src/domain/bullSearch';
import { type BullSort, DEFAULT_SORT } from '@/src/domain/bullSort';

interface BullCriteriaState {
  filter: BullFilter;
  sort: BullSort;
  updateFilter: (changes: Partial<BullFilter>) => void;
  clearFilter: () => void;
  setSort: (sort: BullSort) => void;
}

const EMPTY_FILTER: BullFilter = { query: '', breeds: [] };

export const useBullCriteriaStore = create<BullCriteriaState>((set) => ({
  filter: EMPTY_FILTER,
  sort: DEFAULT_SORT,
  updateFilter: (changes) => set((state) => ({ filter: { ...state.filter, ...changes } })),
  clearFilter: () => set({ filter: EMPTY_FILTER }),
  setSort: (sort) => set({ sort }),
}));
