import type { Catalog } from '@/contract/catalog';
import {
  createCatalogBull,
  indexCatalog,
  type InstalledCatalog,
  setTraitValue,
} from '@/src/domain/catalog';
import { sortByText } from '@/src/domain/textOrder';

import { buildSampleCatalog } from './catalog';

/** Builds the in-memory catalog without a download or a database. */
export function buildInstalledCatalog(catalog: Catalog = buildSampleCatalog()): InstalledCatalog {
  const bullsById = new Map(catalog.bulls.map((bull) => [bull.id, createCatalogBull(bull)]));
  for (const traitValue of catalog.traitValues) {
    setTraitValue(bullsById.get(traitValue.bullId)!, traitValue);
  }
  return indexCatalog({
    version: '2027.1',
    publishedAt: '2027-01-05T12:00:00Z',
    downloadedAt: '2027-01-06T12:00:00Z',
    bulls: sortByText([...bullsById.values()], (bull) => bull.name),
    traitDefs: catalog.traitDefs,
  });
}
