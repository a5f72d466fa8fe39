import type { Settings } from '@/src/domain/settings';
import type { SqlExecutor } from '@/src/services/database';

import { defineKeyValue } from './keyValues';

/** In `user.db`: true once the user has left the first-run screen without a catalog. */
export const hasSkippedFirstRunEntry = defineKeyValue<boolean>('hasSkippedFirstRun');

/** Returns only the settings that the user has chosen; the rest follow the device. */
export async function readChosenSettings(executor: SqlExecutor): Promise<Partial<Settings>> {
  const rows = await executor.getRows<{ name: string; value: string }>(
    'SELECT name, value FROM settings',
  );
  return Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value)]));
}

export async function writeSettings(
  transaction: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await transaction.run('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
