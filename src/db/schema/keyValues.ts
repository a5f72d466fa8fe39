export const KEY_VALUE_TABLE = `
  CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
`;
