import { z } from 'zod';

import type { CatalogBull } from './catalog';
import { convertToDisplayUnit, type DisplayUnit } from './traits';

export const PERCENTILE_LIMITS = [5, 10, 25, 50] as const;

/** `min` and `max` are inclusive and in the catalog's units. Null means no limit. */
export const traitRangeSchema = z
  .object({
    traitKey: z.string().min(1),
    min: z.number().nullable(),
    max: z.number().nullable(),
    /** 10 keeps the top 10% of each breed. */
    maxPercentile: z.number().positive().max(100).nullable(),
  })
  .refine(({ min, max }) => min === null || max === null || min <= max, 'min exceeds max');
export type TraitRange = z.infer<typeof traitRangeSchema>;

export type BoundName = 'min' | 'max';

export function hasLimit(range: TraitRange): boolean {
  return range.min !== null || range.max !== null || range.maxPercentile !== null;
}

/** `missing` means that the bull lacks the value or the percentile that the range limits. */
export function compareToRange(
  bull: CatalogBull,
  range: TraitRange,
): 'inside' | 'outside' | 'missing' {
  const value = bull.values[range.traitKey];
  if (value === undefined) return 'missing';
  if (range.min !== null && value < range.min) return 'outside';
  if (range.max !== null && value > range.max) return 'outside';
  if (range.maxPercentile === null) return 'inside';

  const percentile = bull.percentiles[range.traitKey];
  if (percentile === undefined) return 'missing';
  return percentile <= range.maxPercentile ? 'inside' : 'outside';
}

/**
 * Returns the outermost value in the catalog's units whose displayed value satisfies `typedBound`.
 * With one decimal, a `min` of 10 becomes 9.95, because 9.95 is displayed as 10.
 */
export function convertTypedBound(
  typedBound: number,
  boundName: BoundName,
  displayUnit: DisplayUnit,
): number {
  const inwardSign = boundName === 'min' ? 1 : -1;
  const step = 10 ** -displayUnit.maxDecimals;
  let inside = (typedBound + inwardSign * step) / displayUnit.factor;
  let outside = (typedBound - inwardSign * step) / displayUnit.factor;

  // Bisection finds the exact floating-point edge, which a formula misses by a rounding error.
  for (;;) {
    const middle = (inside + outside) / 2;
    if (middle === inside || middle === outside) return inside;
    if (inwardSign * (convertToDisplayUnit(middle, displayUnit) - typedBound) >= 0) inside = middle;
    else outside = middle;
  }
}
