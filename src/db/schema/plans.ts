export const PLAN_TABLES = `
  CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    animal_group TEXT NOT NULL CHECK (animal_group IN ('cows', 'heifers')),
    head_count INTEGER NOT NULL CHECK (head_count BETWEEN 1 AND 9999),
    protocol TEXT NOT NULL CHECK (json_valid(protocol)),
    breeding_at TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'scheduled', 'completed')),
    has_reminders INTEGER NOT NULL CHECK (has_reminders IN (0, 1)),
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE plan_steps (
    plan_id TEXT NOT NULL REFERENCES plans (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    protocol_step_index INTEGER,
    at TEXT NOT NULL,
    actions TEXT NOT NULL CHECK (json_valid(actions)),
    custom_action TEXT NOT NULL,
    note TEXT NOT NULL,
    is_edited INTEGER NOT NULL CHECK (is_edited IN (0, 1)),
    PRIMARY KEY (plan_id, position)
  ) STRICT;

  CREATE TABLE user_protocols (
    id TEXT PRIMARY KEY,
    protocol TEXT NOT NULL CHECK (json_valid(protocol))
  ) STRICT;

  -- No foreign key: a row outlives its plan until its events are deleted from the calendar.
  CREATE TABLE plan_calendar_exports (
    plan_id TEXT PRIMARY KEY,
    event_ids TEXT NOT NULL CHECK (json_valid(event_ids)),
    fingerprint TEXT
  ) STRICT;
`;
