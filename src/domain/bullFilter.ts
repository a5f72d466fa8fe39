import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { BREEDS } from '@/contract/breeds';

import type { InstalledCatalog } from './catalog';
import { type TraitRange, traitRangeSchema } from './traitRange';

export const bullFilterSchema = z.object({
  query: z.string(),
  /** An empty list means every breed. */
  breeds: z.array(z.enum(BREEDS)),
  ranges: z.array(traitRangeSchema),
  /** Keeps only bulls with straws in a tank. */
  isOnHandOnly: z.boolean(),
});
export type BullFilter = z.infer<typeof bullFilterSchema>;

export const EMPTY_FILTER: BullFilter = { query: '', breeds: [], ranges: [], isOnHandOnly: false };

/** Drops the ranges whose trait has left the catalog. */
export function getAvailableRanges(ranges: TraitRange[], catalog: InstalledCatalog): TraitRange[] {
  return ranges.filter((range) => catalog.traitDefsByKey.has(range.traitKey));
}

/** Splits `filter` into one filter per active criterion. */
export function splitFilter(filter: BullFilter): BullFilter[] {
  const { query, breeds, ranges, isOnHandOnly } = filter;
  return [
    ...(query.trim() === '' ? [] : [{ query }]),
    ...(breeds.length === 0 ? [] : [{ breeds }]),
    ...(isOnHandOnly ? [{ isOnHandOnly }] : []),
    ...ranges.map((range) => ({ ranges: [range] })),
  ].map((criterion) => ({ ...EMPTY_FILTER, ...criterion }));
}

/** `criterion` is an element of `splitFilter(filter)`. */
export function removeCriterion(filter: BullFilter, criterion: BullFilter): BullFilter {
  return {
    query: criterion.query === '' ? filter.query : '',
    breeds: criterion.breeds.length === 0 ? filter.breeds : [],
    ranges: filter.ranges.filter((range) => !criterion.ranges.includes(range)),
    isOnHandOnly: filter.isOnHandOnly && !criterion.isOnHandOnly,
  };
}

export function isSameFilter(left: BullFilter, right: BullFilter): boolean {
  const sortBreeds = (filter: BullFilter): BullFilter => ({
    ...filter,
    breeds: [...filter.breeds].sort(),
  });
  return isEqual(sortBreeds(left), sortBreeds(right));
}
