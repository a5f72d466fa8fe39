import { File, type Directory } from 'expo-file-system';

import type { DatabaseName, DatabaseService } from '@/src/services/database';

import { deleteIfExists, ensureDirectory } from './directories';
import { openSqlConnection } from './sqlConnection';

/** SQLite would apply a leftover log to a new database of the same name, so these move together. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

function getDatabaseDirectory(name: DatabaseName): Directory {
  return ensureDirectory(name === 'user.db' ? 'user' : 'catalog');
}

function getDatabaseFile(name: DatabaseName, suffix: string): File {
  return new File(getDatabaseDirectory(name), name + suffix);
}

export function createDatabaseService(): DatabaseService {
  return {
    open: async (name) => openSqlConnection(name, getDatabaseDirectory(name).uri),
    async deleteCatalogFile() {
      for (const suffix of FILE_SUFFIXES) deleteIfExists(getDatabaseFile('catalog.db', suffix));
    },
    async archiveUserFile() {
      const archiveName = `user-${Date.now()}.db`;
      for (const suffix of FILE_SUFFIXES) {
        const file = getDatabaseFile('user.db', suffix);
        if (file.exists) file.rename(archiveName + suffix);
      }
    },
  };
}
