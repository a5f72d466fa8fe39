import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readCatalog } from '@/src/db/catalog';
import { type CatalogBull, indexCatalog, type InstalledCatalog } from '@/src/domain/catalog';

import { useDatabases } from './databases';

export const CATALOG_KEY = ['catalog'];

/** `data` is null before the first download. */
export function useCatalog(): UseQueryResult<InstalledCatalog | null> {
  const { catalogDatabase } = useDatabases();
  return useQuery({
    queryKey: CATALOG_KEY,
    queryFn: async () => {
      const catalog = await readCatalog(catalogDatabase);
      return catalog && indexCatalog(catalog);
    },
    // A deep comparison of two catalogs costs more than the render it would save.
    structuralSharing: false,
  });
}

/** Returns undefined for a null `bullId`, a bull that is not in the catalog, or no catalog. */
export function useBull(bullId: string | null): CatalogBull | undefined {
  const { data: catalog } = useCatalog();
  return bullId === null ? undefined : catalog?.bullsById.get(bullId);
}
