import type { DatabaseName, DatabaseService } from '@/src/services/database';

import { createDatabase, type Database } from './database';
import { applyMigrations } from './migrate';
import { CATALOG_MIGRATIONS, USER_MIGRATIONS } from './schema';

export interface Databases {
  /** Personal data. The app never deletes or resets it. */
  userDatabase: Database;
  /** Data that the server can send again. */
  catalogDatabase: Database;
}

async function openDatabase(
  service: DatabaseService,
  name: DatabaseName,
  migrations: string[],
): Promise<Database> {
  const database = createDatabase(await service.open(name));
  try {
    await database.execute('PRAGMA foreign_keys = ON');
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function openDatabases(service: DatabaseService): Promise<Databases> {
  return {
    userDatabase: await openDatabase(service, 'user.db', USER_MIGRATIONS),
    catalogDatabase: await openDatabase(service, 'catalog.db', CATALOG_MIGRATIONS),
  };
}
