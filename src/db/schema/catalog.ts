/** `document` is a `CatalogBull` as JSON; `position` is its index in name order. */
export const BULL_COLUMNS = '(position INTEGER PRIMARY KEY, document TEXT NOT NULL) STRICT';

export const CATALOG_TABLES = `
  CREATE TABLE bulls ${BULL_COLUMNS};
  CREATE TABLE catalog_meta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version TEXT NOT NULL,
    published_at TEXT NOT NULL,
    downloaded_at TEXT NOT NULL,
    trait_defs TEXT NOT NULL
  ) STRICT;
`;
