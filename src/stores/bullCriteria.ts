import { create } from 'zustand';

import { type BullFilter, EMPTY_FILTER } from '@/src/domain/bullFilter';
import { type BullSort, DEFAULT_SORT } from '@/src/domain/bullSort';
import type { SearchCriteria } from '@/src/domain/savedSearch';

interface BullCriteriaState extends SearchCriteria {
  updateFilter: (changes: Partial<BullFilter>) => void;
  clearFilter: () => void;
  setSort: (sort: BullSort) => void;
  setCriteria: (criteria: SearchCriteria) => void;
}

export const useBullCriteriaStore = create<BullCriteriaState>((set) => ({
  filter: EMPTY_FILTER,
  sort: DEFAULT_SORT,
  updateFilter: (changes) => set((state) => ({ filter: { ...state.filter, ...changes } })),
  clearFilter: () => set({ filter: EMPTY_FILTER }),
  setSort: (sort) => set({ sort }),
  setCriteria: (criteria) => set(criteria),
}));
