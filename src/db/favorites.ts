import { type Favorite, favoriteSchema } from '@/src/domain/favorites';
import type { SqlExecutor } from '@/src/services/database';

/** Returns the favorites in the order in which they were added. */
export function readFavorites(executor: SqlExecutor): Promise<Favorite[]> {
  return executor.getRows<Favorite>(
    `SELECT bull_id AS bullId, bull_label AS bullLabel, bull_code AS bullCode, note,
            added_at AS addedAt
     FROM favorites ORDER BY added_at, bull_id`,
  );
}

/** Keeps the stored favorite, and so its note, when `bullId` already has one. */
export async function insertFavorite(executor: SqlExecutor, favorite: Favorite): Promise<void> {
  const { bullId, bullLabel, bullCode, note, addedAt } = favorite;
  await executor.run(
    `INSERT INTO favorites (bull_id, bull_label, bull_code, note, added_at)
     VALUES (?, ?, ?, ?, ?) ON CONFLICT (bull_id) DO NOTHING`,
    [bullId, bullLabel, bullCode, note, addedAt],
  );
}

export async function updateFavoriteNote(
  executor: SqlExecutor,
  bullId: string,
  note: string,
): Promise<void> {
  const rowCount = await executor.run('UPDATE favorites SET note = ? WHERE bull_id = ?', [
    favoriteSchema.shape.note.parse(note),
    bullId,
  ]);
  if (rowCount === 0) throw new Error(`No favorite has bullId ${bullId}`);
}

export async function deleteFavorite(executor: SqlExecutor, bullId: string): Promise<void> {
  await executor.run('DELETE FROM favorites WHERE bull_id = ?', [bullId]);
}
