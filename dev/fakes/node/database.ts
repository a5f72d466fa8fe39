import Database from 'better-sqlite3';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import type { DatabaseService, SqlConnection, SqlValue } from '@/src/services/database';

/** Rethrows with this realm's `Error`, which a native addon's errors do not extend under Jest. */
async function callSqlite<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

function openConnection(filePath: string): SqlConnection {
  const database = new Database(filePath);
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  return {
    execute: (sql) => callSqlite(() => void database.exec(sql)),
    run: (sql, parameters = []) => callSqlite(() => database.prepare(sql).run(parameters).changes),
    getRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      callSqlite(() => database.prepare<[SqlValue[]], Row>(sql).all(parameters)),
    close: () => callSqlite(() => void database.close()),
  };
}

/** Keeps the SQLite files in `directory`, so a second service on it simulates an app restart. */
export function createNodeDatabaseService(directory: string): DatabaseService {
  mkdirSync(directory, { recursive: true });
  return {
    open: (name) => callSqlite(() => openConnection(path.join(directory, name))),
    async deleteCatalogFile() {
      for (const name of ['catalog.db', 'catalog.db-wal', 'catalog.db-shm']) {
        rmSync(path.join(directory, name), { force: true });
      }
    },
    async archiveUserFile() {
      renameSync(path.join(directory, 'user.db'), path.join(directory, `user-${Date.now()}.db`));
    },
  };
}
