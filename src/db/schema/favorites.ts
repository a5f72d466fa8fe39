export const FAVORITE_TABLES = `
  CREATE TABLE favorites (
    bull_id TEXT PRIMARY KEY CHECK (bull_id <> ''),
    bull_label TEXT NOT NULL CHECK (bull_label <> ''),
    bull_code TEXT NOT NULL,
    note TEXT NOT NULL,
    added_at TEXT NOT NULL
  ) STRICT;
`;
