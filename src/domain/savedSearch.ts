import { z } from 'zod';

import { localizedTextSchema } from '@/contract/languages';

import { type BullFilter, bullFilterSchema, getAvailableRanges } from './bullFilter';
import { type BullSort, bullSortSchema, getAvailableSort, NAME_SORT_KEY } from './bullSort';
import type { InstalledCatalog } from './catalog';

export const MAX_SEARCH_NAME_LENGTH = 40;

// Counts code points, as SQLite's length() does.
export const searchNameSchema = z
  .string()
  .trim()
  .min(1)
  .refine(
    (name) => [...name].length <= MAX_SEARCH_NAME_LENGTH,
    `name exceeds ${MAX_SEARCH_NAME_LENGTH} characters`,
  );

export const savedSearchSchema = z.object({
  id: z.uuid(),
  name: searchNameSchema,
  ...bullFilterSchema.shape,
  ...bullSortSchema.shape,
  /** Labels by trait key, which name a trait after it has left the catalog. */
  traitLabels: z.record(z.string(), localizedTextSchema),
  createdAt: z.iso.datetime(),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export type SavedSearchDraft = Omit<SavedSearch, 'id' | 'createdAt'>;

export interface SearchCriteria {
  filter: BullFilter;
  sort: BullSort;
}

function listTraitKeys(search: BullFilter & BullSort): string[] {
  const sortKeys = search.sortKey === NAME_SORT_KEY ? [] : [search.sortKey];
  return [...new Set([...search.ranges.map((range) => range.traitKey), ...sortKeys])];
}

export function buildSavedSearchDraft(
  name: string,
  criteria: SearchCriteria,
  catalog: InstalledCatalog,
): SavedSearchDraft {
  const search = { ...criteria.filter, ...criteria.sort };
  const traitKeys = listTraitKeys(search);
  const traitDefs = catalog.traitDefs.filter(({ key }) => traitKeys.includes(key));
  const traitLabels = Object.fromEntries(traitDefs.map(({ key, labels }) => [key, labels]));
  return { name, ...search, traitLabels };
}

export interface ResolvedSearch extends SearchCriteria {
  /** The filtered or sorted traits that have left the catalog. `filter` and `sort` omit them. */
  missingTraitKeys: string[];
}

/** Without a catalog, no trait counts as missing. */
export function resolveSavedSearch(
  search: SavedSearch,
  catalog: InstalledCatalog | null,
): ResolvedSearch {
  const { query, breeds, ranges, isOnHandOnly, sortKey, sortDir } = search;
  const filter = { query, breeds, ranges, isOnHandOnly };
  const sort = { sortKey, sortDir };
  if (!catalog) return { filter, sort, missingTraitKeys: [] };
  return {
    filter: { ...filter, ranges: getAvailableRanges(ranges, catalog) },
    sort: getAvailableSort(sort, catalog),
    missingTraitKeys: listTraitKeys(search).filter((key) => !catalog.traitDefsByKey.has(key)),
  };
}
