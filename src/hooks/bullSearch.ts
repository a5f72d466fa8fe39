import { useMemo } from 'react';

import { type BullSearchResult, searchBulls } from '@/src/domain/bullSearch';
import { type BullSort, DEFAULT_SORT, NAME_SORT_KEY, sortBulls } from '@/src/domain/bullSort';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { useBullCriteriaStore } from '@/src/stores/bullCriteria';

/** Falls back to the name when the sorted trait has left the catalog. */
export function useBullSort(catalog: InstalledCatalog): BullSort {
  const sort = useBullCriteriaStore((state) => state.sort);
  const isAvailable = sort.sortKey === NAME_SORT_KEY || catalog.traitDefsByKey.has(sort.sortKey);
  return isAvailable ? sort : DEFAULT_SORT;
}

/** Sorts when the sort changes and only filters on a keystroke. */
export function useBullSearch(catalog: InstalledCatalog): BullSearchResult {
  const sort = useBullSort(catalog);
  const filter = useBullCriteriaStore((state) => state.filter);
  const sortedBulls = useMemo(() => sortBulls(catalog.bulls, sort), [catalog, sort]);
  return useMemo(() => searchBulls(sortedBulls, filter), [sortedBulls, filter]);
}
