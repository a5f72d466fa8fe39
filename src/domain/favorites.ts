import { z } from 'zod';

import type { Bull } from '@/contract/catalog';

import type { CatalogBull, InstalledCatalog } from './catalog';

export const MAX_FAVORITE_NOTE_LENGTH = 1_000;

export const favoriteSchema = z.object({
  bullId: z.string().min(1),
  /** The bull's name and stud code when it was added, shown once it has left the catalog. */
  bullLabel: z.string().min(1),
  bullCode: z.string(),
  /** Private: no shared text includes it. */
  note: z.string().trim().max(MAX_FAVORITE_NOTE_LENGTH),
  addedAt: z.iso.datetime(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

export function createFavorite(bull: Bull, addedAt: Date): Favorite {
  return {
    bullId: bull.id,
    bullLabel: bull.name,
    bullCode: bull.code || bull.regNumber,
    note: '',
    addedAt: addedAt.toISOString(),
  };
}

interface FavoriteGroups {
  /** Sorted by name. */
  bulls: CatalogBull[];
  /** The favorites whose bull is not in `catalog`. */
  missingFavorites: Favorite[];
}

export function partitionFavorites(
  favorites: Favorite[],
  catalog: InstalledCatalog | null,
): FavoriteGroups {
  const bullIds = new Set(favorites.map((favorite) => favorite.bullId));
  return {
    bulls: catalog?.bulls.filter((bull) => bullIds.has(bull.id)) ?? [],
    missingFavorites: favorites.filter((favorite) => !catalog?.bullsById.has(favorite.bullId)),
  };
}
