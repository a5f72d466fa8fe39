-- Up Migration

-- Increases with each replacement, so instances can cache the response per revision.
ALTER TABLE rep_list ADD COLUMN revision integer NOT NULL DEFAULT 0;
