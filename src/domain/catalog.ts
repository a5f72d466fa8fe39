import { type Breed, BREEDS } from '@/contract/breeds';
import type { Bull, TraitDef, TraitValue } from '@/contract/catalog';

import { buildSearchText, getStudCodeSpellings } from './searchText';

type NumberByTraitKey = Partial<Record<string, number>>;

/** A bull with its trait values. A missing value has no entry. */
export interface CatalogBull extends Bull {
  searchText: string;
  values: NumberByTraitKey;
  accuracies: NumberByTraitKey;
  percentiles: NumberByTraitKey;
}

/** The installed catalog, held in memory for search. */
export interface InstalledCatalog {
  version: string;
  publishedAt: string;
  downloadedAt: string;
  /** Sorted by name. */
  bulls: CatalogBull[];
  /** Sorted by `order`. */
  traitDefs: TraitDef[];
  /** The breeds that have at least one bull, in display order. */
  breeds: Breed[];
  bullsById: Map<string, CatalogBull>;
  traitDefsByKey: Map<string, TraitDef>;
}

export type StoredCatalog = Omit<InstalledCatalog, 'breeds' | 'bullsById' | 'traitDefsByKey'>;

export function indexCatalog(catalog: StoredCatalog): InstalledCatalog {
  const breeds = new Set(catalog.bulls.map((bull) => bull.breed));
  return {
    ...catalog,
    breeds: BREEDS.filter((breed) => breeds.has(breed)),
    bullsById: new Map(catalog.bulls.map((bull) => [bull.id, bull])),
    traitDefsByKey: new Map(catalog.traitDefs.map((traitDef) => [traitDef.key, traitDef])),
  };
}

export function createCatalogBull(bull: Bull): CatalogBull {
  const searchFields = [bull.name, bull.regNumber, ...getStudCodeSpellings(bull.code)];
  return {
    ...bull,
    searchText: buildSearchText(searchFields),
    values: {},
    accuracies: {},
    percentiles: {},
  };
}

export function setTraitValue(bull: CatalogBull, traitValue: TraitValue): void {
  const { traitKey, value, accuracy, percentile } = traitValue;
  bull.values[traitKey] = value;
  if (accuracy !== null) bull.accuracies[traitKey] = accuracy;
  if (percentile !== null) bull.percentiles[traitKey] = percentile;
}

export function getThumbnailUrl(bull: Bull): string | undefined {
  return bull.thumbnailUrl ?? bull.photoUrls[0];
}
