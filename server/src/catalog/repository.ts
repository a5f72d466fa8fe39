import type { CatalogMeta } from '@/contract/catalog';

import type { CatalogSummary } from '../admin/schemas';
import type { Queryable } from '../db/database';
import type { GzipJson } from '../http/gzipJson';

export type StoredCatalogMeta = Required<CatalogMeta>;

type WithDate<Meta> = Omit<Meta, 'publishedAt'> & { publishedAt: Date };

const META_COLUMNS = `version, published_at AS "publishedAt", bull_count AS "bullCount",
  octet_length(gzip_content) AS "compressedBytes", uncompressed_bytes AS "uncompressedBytes"`;

export async function findCurrentMeta(database: Queryable): Promise<StoredCatalogMeta | undefined> {
  const [row] = await database.query<WithDate<StoredCatalogMeta>>(
    `SELECT ${META_COLUMNS} FROM catalogs WHERE is_current`,
  );
  return row && { ...row, publishedAt: row.publishedAt.toISOString() };
}

/** Newest first. */
export async function listCatalogs(database: Queryable): Promise<CatalogSummary[]> {
  const rows = await database.query<WithDate<CatalogSummary>>(
    `SELECT ${META_COLUMNS}, is_current AS "isCurrent" FROM catalogs ORDER BY id DESC`,
  );
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }));
}

export async function findCatalogContent(
  database: Queryable,
  version: string,
): Promise<GzipJson | undefined> {
  const [content] = await database.query<GzipJson>(
    `SELECT gzip_content AS "gzipContent", uncompressed_bytes AS "uncompressedBytes"
     FROM catalogs WHERE version = $1`,
    [version],
  );
  return content;
}

export async function insertCatalog(
  database: Queryable,
  catalog: GzipJson & { version: string; bullCount: number },
): Promise<void> {
  await database.query(
    `INSERT INTO catalogs (version, bull_count, uncompressed_bytes, gzip_content)
     VALUES ($1, $2, $3, $4)`,
    [catalog.version, catalog.bullCount, catalog.uncompressedBytes, catalog.gzipContent],
  );
}

/** Resolves to undefined when `version` does not exist; the caller must then roll back. */
export async function setCurrentVersion(
  transaction: Queryable,
  version: string,
): Promise<StoredCatalogMeta | undefined> {
  await transaction.query('UPDATE catalogs SET is_current = false WHERE is_current');
  await transaction.query('UPDATE catalogs SET is_current = true WHERE version = $1', [version]);
  return findCurrentMeta(transaction);
}
