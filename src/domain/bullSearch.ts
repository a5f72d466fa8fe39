import type { Breed } from '@/contract/breeds';

import type { CatalogBull } from './catalog';
import { matchesSearchTerms, parseSearchTerms } from './searchText';

export interface BullFilter {
  query: string;
  /** An empty list means every breed. */
  breeds: Breed[];
}

export interface BullSearchResult {
  bulls: CatalogBull[];
  /** Matches per breed before `breeds` is applied. */
  breedCounts: Partial<Record<Breed, number>>;
}

/** Keeps the order of `sortedBulls`. */
export function searchBulls(sortedBulls: CatalogBull[], filter: BullFilter): BullSearchResult {
  const terms = parseSearchTerms(filter.query);
  const result: BullSearchResult = { bulls: [], breedCounts: {} };
  for (const bull of sortedBulls) {
    if (!matchesSearchTerms(bull.searchText, terms)) continue;
    result.breedCounts[bull.breed] = (result.breedCounts[bull.breed] ?? 0) + 1;
    if (filter.breeds.length === 0 || filter.breeds.includes(bull.breed)) result.bulls.push(bull);
  }
  return result;
}

export function hasMixedBreeds(bulls: CatalogBull[]): boolean {
  return bulls.some((bull) => bull.breed !== bulls[0]?.breed);
}
