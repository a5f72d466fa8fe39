import type { SavedSearch } from '@/src/domain/savedSearch';
import type { SqlExecutor } from '@/src/services/database';

type JsonField = 'breeds' | 'ranges' | 'traitLabels';
type SavedSearchRow = Omit<SavedSearch, JsonField | 'isOnHandOnly'> &
  Record<JsonField, string> & { isOnHandOnly: number };

/** Returns the newest first. */
export async function readSavedSearches(executor: SqlExecutor): Promise<SavedSearch[]> {
  const rows = await executor.getRows<SavedSearchRow>(
    `SELECT id, name, query, breeds, ranges, is_on_hand_only AS isOnHandOnly, sort_key AS sortKey,
       sort_dir AS sortDir, trait_labels AS traitLabels, created_at AS createdAt
     FROM saved_searches ORDER BY created_at DESC, id`,
  );
  return rows.map((row) => ({
    ...row,
    breeds: JSON.parse(row.breeds),
    ranges: JSON.parse(row.ranges),
    traitLabels: JSON.parse(row.traitLabels),
    isOnHandOnly: row.isOnHandOnly === 1,
  }));
}

/** Replaces the search with the same id. */
export async function writeSavedSearch(
  transaction: SqlExecutor,
  search: SavedSearch,
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO saved_searches (id, name, query, breeds, ranges, is_on_hand_only,
       sort_key, sort_dir, trait_labels, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      search.id,
      search.name,
      search.query,
      JSON.stringify(search.breeds),
      JSON.stringify(search.ranges),
      Number(search.isOnHandOnly),
      search.sortKey,
      search.sortDir,
      JSON.stringify(search.traitLabels),
      search.createdAt,
    ],
  );
}

export async function deleteSavedSearch(transaction: SqlExecutor, id: string): Promise<void> {
  await transaction.run('DELETE FROM saved_searches WHERE id = ?', [id]);
}
