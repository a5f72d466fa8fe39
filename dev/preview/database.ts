import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { openSqlConnection } from '@/src/adapters/sqlConnection';
import type { DatabaseService } from '@/src/services/database';

export function createBrowserDatabaseService(): DatabaseService {
  // Concurrent first calls would each initialize the SQLite worker's storage, and one would fail.
  const openMutex = new Mutex();
  return {
    open: (name) => openMutex.runExclusive(() => openSqlConnection(name)),
    deleteCatalogFile: () => deleteDatabaseAsync('catalog.db'),
    // The browser's SQLite storage cannot rename a file, so the preview keeps no archive.
    archiveUserFile: () => deleteDatabaseAsync('user.db'),
  };
}
