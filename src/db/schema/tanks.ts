export const TANK_TABLES = `
  CREATE TABLE tanks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    location TEXT NOT NULL,
    canister_count INTEGER NOT NULL CHECK (canister_count BETWEEN 1 AND 10),
    refill_interval_weeks INTEGER NOT NULL CHECK (refill_interval_weeks BETWEEN 1 AND 52),
    is_reminder_on INTEGER NOT NULL CHECK (is_reminder_on IN (0, 1)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE inventory_lines (
    id TEXT PRIMARY KEY,
    tank_id TEXT NOT NULL REFERENCES tanks ON DELETE CASCADE,
    bull_id TEXT,
    bull_label TEXT NOT NULL CHECK (bull_label <> ''),
    canister INTEGER NOT NULL CHECK (canister BETWEEN 1 AND 10),
    cane TEXT NOT NULL,
    straws INTEGER NOT NULL CHECK (straws BETWEEN 0 AND 9999),
    is_sexed INTEGER NOT NULL CHECK (is_sexed IN (0, 1)),
    lot_number TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    removed_at TEXT CHECK (removed_at IS NULL OR straws = 0)
  ) STRICT;
  CREATE INDEX inventory_lines_by_tank ON inventory_lines (tank_id);

  CREATE TABLE inventory_history (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    tank_id TEXT NOT NULL REFERENCES tanks ON DELETE CASCADE,
    line_id TEXT NOT NULL REFERENCES inventory_lines ON DELETE CASCADE,
    change_id TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('add', 'use', 'moveOut', 'moveIn', 'recount', 'remove')),
    delta INTEGER NOT NULL,
    is_line_created INTEGER NOT NULL CHECK (is_line_created IN (0, 1)),
    bull_label TEXT NOT NULL,
    canister INTEGER NOT NULL,
    cane TEXT NOT NULL,
    other_tank_name TEXT,
    other_canister INTEGER,
    other_cane TEXT,
    note TEXT NOT NULL,
    plan_id TEXT,
    reversed_entry_id TEXT,
    occurred_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX inventory_history_by_tank ON inventory_history (tank_id, occurred_at);
  CREATE INDEX inventory_history_by_line ON inventory_history (line_id);
  CREATE INDEX inventory_history_by_change ON inventory_history (change_id);
  CREATE INDEX inventory_history_by_plan ON inventory_history (plan_id) WHERE plan_id IS NOT NULL;
  CREATE UNIQUE INDEX inventory_history_by_reversed_entry ON inventory_history (reversed_entry_id)
    WHERE reversed_entry_id IS NOT NULL;
  CREATE TRIGGER inventory_history_is_append_only BEFORE UPDATE ON inventory_history
    BEGIN SELECT RAISE(ABORT, 'inventory_history is append-only'); END;

  CREATE TABLE nitrogen_fills (
    id TEXT PRIMARY KEY,
    tank_id TEXT NOT NULL REFERENCES tanks ON DELETE CASCADE,
    filled_on TEXT NOT NULL,
    note TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    removed_at TEXT
  ) STRICT;
  CREATE INDEX nitrogen_fills_by_tank ON nitrogen_fills (tank_id, filled_on);
`;
