import { randomUUID } from 'node:crypto';

import type { NewsRecord } from '../admin/schemas';
import type { Queryable } from '../db/database';

type NewsRow = Omit<NewsRecord, 'publishedAt'> & { publishedAt: Date };

const NEWS_COLUMNS = 'id, translations, image_url AS "imageUrl", published_at AS "publishedAt"';
const NEWEST_FIRST = 'ORDER BY published_at DESC, id';

function parseRow(row: NewsRow): NewsRecord {
  return { ...row, publishedAt: row.publishedAt.toISOString() };
}

/** Resolves to the new item's id. */
export async function insertNews(
  database: Queryable,
  record: Omit<NewsRecord, 'id'>,
): Promise<string> {
  const id = randomUUID();
  await database.query(
    'INSERT INTO news (id, translations, image_url, published_at) VALUES ($1, $2, $3, $4)',
    [id, JSON.stringify(record.translations), record.imageUrl, record.publishedAt],
  );
  return id;
}

/** Newest first. */
export async function listNews(database: Queryable): Promise<NewsRecord[]> {
  const rows = await database.query<NewsRow>(`SELECT ${NEWS_COLUMNS} FROM news ${NEWEST_FIRST}`);
  return rows.map(parseRow);
}

export async function listNewestIds(database: Queryable, maxCount: number): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM news ${NEWEST_FIRST} LIMIT $1`,
    [maxCount],
  );
  return rows.map((row) => row.id);
}

/** Newest first. Omits the ids that do not exist. */
export async function findNewsByIds(database: Queryable, ids: string[]): Promise<NewsRecord[]> {
  const rows = await database.query<NewsRow>(
    `SELECT ${NEWS_COLUMNS} FROM news WHERE id = ANY($1) ${NEWEST_FIRST}`,
    [ids],
  );
  return rows.map(parseRow);
}

/** Resolves to false when no item has that id. */
export async function deleteNews(database: Queryable, id: string): Promise<boolean> {
  const rows = await database.query('DELETE FROM news WHERE id = $1 RETURNING id', [id]);
  return rows.length > 0;
}
