export const SAVED_SEARCH_TABLES = `
  CREATE TABLE saved_searches (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    query TEXT NOT NULL,
    breeds TEXT NOT NULL CHECK (json_type(breeds) = 'array'),
    ranges TEXT NOT NULL CHECK (json_type(ranges) = 'array'),
    is_on_hand_only INTEGER NOT NULL CHECK (is_on_hand_only IN (0, 1)),
    sort_key TEXT NOT NULL,
    sort_dir TEXT NOT NULL CHECK (sort_dir IN ('asc', 'desc')),
    trait_labels TEXT NOT NULL CHECK (json_type(trait_labels) = 'object'),
    created_at TEXT NOT NULL
  ) STRICT;
`;
