import type { CatalogMeta, TraitDef } from '@/contract/catalog';
import type { CatalogBull, StoredCatalog } from '@/src/domain/catalog';
import { splitIntoChunks } from '@/src/domain/chunks';

import type { Database } from './database';
import { defineKeyValue } from './keyValues';
import { BULL_COLUMNS } from './schema/catalog';

const BULLS_PER_INSERT = 100;

/** In `catalog.db`: the last response of `GET /catalog/meta`. */
export const serverMetaEntry = defineKeyValue<CatalogMeta>('serverMeta');

interface CatalogMetaRow {
  version: string;
  publishedAt: string;
  downloadedAt: string;
  traitDefs: string;
}

/** Resolves to null before the first download. */
export function readCatalog(database: Database): Promise<StoredCatalog | null> {
  return database.runTransaction(async (transaction) => {
    const [meta] = await transaction.getRows<CatalogMetaRow>(
      `SELECT version, published_at AS publishedAt, downloaded_at AS downloadedAt,
         trait_defs AS traitDefs
       FROM catalog_meta`,
    );
    if (!meta) return null;
    const rows = await transaction.getRows<{ document: string }>(
      'SELECT document FROM bulls ORDER BY position',
    );
    return {
      ...meta,
      traitDefs: JSON.parse(meta.traitDefs) as TraitDef[],
      bulls: rows.map((row) => JSON.parse(row.document) as CatalogBull),
    };
  });
}

/** Fills a staging table and swaps it in. One transaction makes the replacement all-or-nothing. */
export function replaceCatalog(
  database: Database,
  catalog: StoredCatalog,
  signal: AbortSignal,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(`CREATE TABLE staged_bulls ${BULL_COLUMNS}`);
    for (const bulls of splitIntoChunks(catalog.bulls, BULLS_PER_INSERT)) {
      if (signal.aborted) throw new Error(`install of version ${catalog.version} was aborted`);
      await transaction.run(
        `INSERT INTO staged_bulls (document) VALUES ${bulls.map(() => '(?)').join(',')}`,
        bulls.map((bull) => JSON.stringify(bull)),
      );
    }
    await transaction.execute('DROP TABLE bulls; ALTER TABLE staged_bulls RENAME TO bulls');
    await transaction.run(
      `INSERT OR REPLACE INTO catalog_meta (id, version, published_at, downloaded_at, trait_defs)
       VALUES (1, ?, ?, ?, ?)`,
      [
        catalog.version,
        catalog.publishedAt,
        catalog.downloadedAt,
        JSON.stringify(catalog.traitDefs),
      ],
    );
  });
}
