import { z } from 'zod';

import type { TraitDef } from '@/contract/catalog';

import type { CatalogBull, InstalledCatalog } from './catalog';

export const NAME_SORT_KEY = 'name';

export const bullSortSchema = z.object({
  /** `NAME_SORT_KEY` or a trait key. */
  sortKey: z.string().min(1),
  sortDir: z.enum(['asc', 'desc']),
});
export type BullSort = z.infer<typeof bullSortSchema>;

export const DEFAULT_SORT: BullSort = { sortKey: NAME_SORT_KEY, sortDir: 'asc' };

/** Returns the sort that lists the trait's top-ranked bulls first. */
export function getTraitSort(traitDef: TraitDef): BullSort {
  return { sortKey: traitDef.key, sortDir: traitDef.higherIsBetter ? 'desc' : 'asc' };
}

/** Falls back to the name when the sorted trait has left the catalog. */
export function getAvailableSort(sort: BullSort, catalog: InstalledCatalog): BullSort {
  const isAvailable = sort.sortKey === NAME_SORT_KEY || catalog.traitDefsByKey.has(sort.sortKey);
  return isAvailable ? sort : DEFAULT_SORT;
}

/** `bullsByName` must be sorted by name, which then breaks ties. Missing values go last. */
export function sortBulls(bullsByName: CatalogBull[], sort: BullSort): CatalogBull[] {
  const { sortKey, sortDir } = sort;
  if (sortKey === NAME_SORT_KEY) {
    return sortDir === 'asc' ? bullsByName : [...bullsByName].reverse();
  }

  const entries: { bull: CatalogBull; value: number }[] = [];
  const bullsWithoutValue: CatalogBull[] = [];
  for (const bull of bullsByName) {
    const value = bull.values[sortKey];
    if (value === undefined) bullsWithoutValue.push(bull);
    else entries.push({ bull, value });
  }
  const sign = sortDir === 'asc' ? 1 : -1;
  entries.sort((left, right) => sign * (left.value - right.value));
  return entries.map(({ bull }) => bull).concat(bullsWithoutValue);
}
