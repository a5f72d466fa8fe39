import { useMemo } from 'react';

import { type BullFilter, getAvailableRanges } from '@/src/domain/bullFilter';
import { applyRanges, type BullSearchResult, searchRangeMatches } from '@/src/domain/bullSearch';
import { type BullSort, getAvailableSort, sortBulls } from '@/src/domain/bullSort';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { useBullCriteriaStore } from '@/src/stores/bullCriteria';

import { useBullIdsOnHand } from './tanks';

/** The current sort, or the name when the sorted trait has left the catalog. */
export function useBullSort(catalog: InstalledCatalog): BullSort {
  const sort = useBullCriteriaStore((state) => state.sort);
  return getAvailableSort(sort, catalog);
}

/** The current filter, without the ranges whose trait has left the catalog. */
export function useBullFilter(catalog: InstalledCatalog): BullFilter {
  const filter = useBullCriteriaStore((state) => state.filter);
  const storedRanges = filter.ranges;
  const ranges = useMemo(() => getAvailableRanges(storedRanges, catalog), [storedRanges, catalog]);
  return useMemo(() => ({ ...filter, ranges }), [filter, ranges]);
}

/** Sorts and applies the ranges only when they change, so a keystroke matches only the text. */
export function useBullSearch(catalog: InstalledCatalog): BullSearchResult {
  const sort = useBullSort(catalog);
  const filter = useBullFilter(catalog);
  const bullIdsOnHand = useBullIdsOnHand();
  const { ranges } = filter;
  const sortedBulls = useMemo(() => sortBulls(catalog.bulls, sort), [catalog, sort]);
  const rangeMatches = useMemo(() => applyRanges(sortedBulls, ranges), [sortedBulls, ranges]);
  return useMemo(
    () => searchRangeMatches(rangeMatches, filter, bullIdsOnHand),
    [rangeMatches, filter, bullIdsOnHand],
  );
}
