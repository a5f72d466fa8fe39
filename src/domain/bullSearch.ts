import type { Breed } from '@/contract/breeds';

import { type BullFilter, removeCriterion, splitFilter } from './bullFilter';
import type { CatalogBull } from './catalog';
import { parseSearchTerms } from './searchText';
import { compareToRange, type TraitRange } from './traitRange';

export interface RangeMatches {
  bulls: CatalogBull[];
  /** Bulls that are outside no range but lack a value for at least one. */
  bullsWithMissingValue: CatalogBull[];
}

export interface BullSearchResult {
  bulls: CatalogBull[];
  /** Matches per breed before `breeds` is applied. */
  breedCounts: Partial<Record<Breed, number>>;
  /** Bulls that are excluded only because they lack a filtered value. */
  missingValueCount: number;
}

/** The first stage of a search. It does not depend on the text, so a keystroke can reuse it. */
export function applyRanges(sortedBulls: CatalogBull[], ranges: TraitRange[]): RangeMatches {
  if (ranges.length === 0) return { bulls: sortedBulls, bullsWithMissingValue: [] };
  const matches: RangeMatches = { bulls: [], bullsWithMissingValue: [] };
  for (const bull of sortedBulls) {
    const outcomes = ranges.map((range) => compareToRange(bull, range));
    if (outcomes.includes('outside')) continue;
    if (outcomes.includes('missing')) matches.bullsWithMissingValue.push(bull);
    else matches.bulls.push(bull);
  }
  return matches;
}

/** The second stage of a search: text, straws on hand and breeds. */
export function searchRangeMatches(
  rangeMatches: RangeMatches,
  filter: BullFilter,
  bullIdsOnHand: ReadonlySet<string>,
): BullSearchResult {
  const terms = parseSearchTerms(filter.query);
  const applyTextAndOnHand = (bulls: CatalogBull[]): CatalogBull[] =>
    terms.reduce(
      (matches, term) => matches.filter((bull) => bull.searchText.includes(term)),
      filter.isOnHandOnly ? bulls.filter((bull) => bullIdsOnHand.has(bull.id)) : bulls,
    );

  const bullsOfAllBreeds = applyTextAndOnHand(rangeMatches.bulls);
  const bullsWithMissingValue = applyTextAndOnHand(rangeMatches.bullsWithMissingValue);
  return {
    bulls: applyBreeds(bullsOfAllBreeds, filter.breeds),
    breedCounts: countByBreed(bullsOfAllBreeds),
    missingValueCount: applyBreeds(bullsWithMissingValue, filter.breeds).length,
  };
}

/** Keeps the order of `sortedBulls`. */
export function searchBulls(
  sortedBulls: CatalogBull[],
  filter: BullFilter,
  bullIdsOnHand: ReadonlySet<string>,
): BullSearchResult {
  return searchRangeMatches(applyRanges(sortedBulls, filter.ranges), filter, bullIdsOnHand);
}

/** An empty `breeds` keeps every bull. */
export function applyBreeds(bulls: CatalogBull[], breeds: Breed[]): CatalogBull[] {
  return breeds.length === 0 ? bulls : bulls.filter((bull) => breeds.includes(bull.breed));
}

function countByBreed(bulls: CatalogBull[]): BullSearchResult['breedCounts'] {
  const breedCounts: BullSearchResult['breedCounts'] = {};
  for (const { breed } of bulls) breedCounts[breed] = (breedCounts[breed] ?? 0) + 1;
  return breedCounts;
}

export interface RestrictiveCriterion {
  criterion: BullFilter;
  remainingFilter: BullFilter;
  remainingMatchCount: number;
}

/**
 * Returns the criterion whose removal brings back the most bulls. A tie goes to the one that
 * matches the fewest bulls by itself. Returns undefined for an empty filter.
 */
export function findMostRestrictiveCriterion(
  bulls: CatalogBull[],
  filter: BullFilter,
  bullIdsOnHand: ReadonlySet<string>,
): RestrictiveCriterion | undefined {
  const countMatches = (candidate: BullFilter): number =>
    searchBulls(bulls, candidate, bullIdsOnHand).bulls.length;
  const candidates = splitFilter(filter).map((criterion) => {
    const remainingFilter = removeCriterion(filter, criterion);
    return { criterion, remainingFilter, remainingMatchCount: countMatches(remainingFilter) };
  });
  return candidates.sort(
    (left, right) =>
      right.remainingMatchCount - left.remainingMatchCount ||
      countMatches(left.criterion) - countMatches(right.criterion),
  )[0];
}

export function hasMixedBreeds(bulls: CatalogBull[]): boolean {
  return bulls.some((bull) => bull.breed !== bulls[0]?.breed);
}
