import type { TraitDef } from '@/contract/catalog';
import type { UnitSystem } from '@/contract/units';

import { hasMixedBreeds } from './bullSearch';
import type { CatalogBull } from './catalog';
import { getDisplayValue } from './traits';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

/** `other` covers several breeds, whose EPDs have different bases. */
export function isOneKnownBreed(bulls: CatalogBull[]): boolean {
  return !hasMixedBreeds(bulls) && bulls[0]?.breed !== 'other';
}

/**
 * Returns the bulls that share the best value of a trait, as displayed in `units`.
 * Returns none across breeds, for a trait with no best direction, or when no value is worse.
 */
export function findBestBulls(
  bulls: CatalogBull[],
  traitDef: TraitDef,
  units: UnitSystem,
): CatalogBull[] {
  if (traitDef.hasNoBestDirection || !isOneKnownBreed(bulls)) return [];

  const sign = traitDef.higherIsBetter ? 1 : -1;
  const entries = bulls.flatMap((bull) => {
    const value = bull.values[traitDef.key];
    if (value === undefined) return [];
    return { bull, score: sign * getDisplayValue(value, traitDef, units).value };
  });
  const bestScore = Math.max(...entries.map(({ score }) => score));
  const bestEntries = entries.filter(({ score }) => score === bestScore);
  return bestEntries.length < entries.length ? bestEntries.map(({ bull }) => bull) : [];
}
