import type { SqlExecutor } from '@/src/services/database';

export interface KeyValueEntry<Value> {
  /** Resolves to null when the key has no value. */
  read(executor: SqlExecutor): Promise<Value | null>;
  write(executor: SqlExecutor, value: Value | null): Promise<void>;
}

/** Defines one JSON value in the `key_values` table, which holds state that backups leave out. */
export function defineKeyValue<Value>(key: string): KeyValueEntry<Value> {
  return {
    async read(executor) {
      const [row] = await executor.getRows<{ value: string }>(
        'SELECT value FROM key_values WHERE key = ?',
        [key],
      );
      return row ? (JSON.parse(row.value) as Value | null) : null;
    },
    async write(executor, value) {
      await executor.run('INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
  };
}
