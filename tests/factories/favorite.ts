import { insertFavorite } from '@/src/db/favorites';
import type { Favorite } from '@/src/domain/favorites';
import type { SqlExecutor } from '@/src/services/database';

export function buildFavorite(overrides: Partial<Favorite> = {}): Favorite {
  return {
    bullId: 'cedar-rim-landmark',
    bullLabel: 'Cedar Rim Landmark',
    bullCode: '99AN1482',
    note: '',
    addedAt: '2027-01-06T15:00:00.000Z',
    ...overrides,
  };
}

export async function storeFavorites(executor: SqlExecutor, favorites: Favorite[]) {
  for (const favorite of favorites) await insertFavorite(executor, favorite);
}
