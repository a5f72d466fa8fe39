export const BREEDING_TABLES = `
  CREATE TABLE plan_sires (
    id TEXT PRIMARY KEY,
    plan_id TEXT NOT NULL REFERENCES plans ON DELETE CASCADE,
    bull_id TEXT,
    bull_label TEXT NOT NULL CHECK (bull_label <> ''),
    is_sexed INTEGER NOT NULL CHECK (is_sexed IN (0, 1)),
    head_count INTEGER NOT NULL CHECK (head_count BETWEEN 1 AND 9999)
  ) STRICT;
  CREATE INDEX plan_sires_by_plan ON plan_sires (plan_id);

  CREATE TABLE plan_breedings (
    id TEXT PRIMARY KEY,
    plan_id TEXT NOT NULL REFERENCES plans ON DELETE CASCADE,
    straw_count INTEGER NOT NULL CHECK (straw_count > 0),
    occurred_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX plan_breedings_by_plan ON plan_breedings (plan_id);
`;
