import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseName, SqlConnection } from '@/src/services/database';

export async function openSqlConnection(
  name: DatabaseName,
  directoryUri?: string,
): Promise<SqlConnection> {
  // A shared connection is reference-counted, so `close` could leave the file open.
  const database = await openDatabaseAsync(name, { useNewConnection: true }, directoryUri);
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => (await database.runAsync(sql, parameters)).changes,
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
