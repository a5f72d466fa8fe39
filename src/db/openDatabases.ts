import { isCorruptionError } from '@/src/domain/storageErrors';
import type { DatabaseName, DatabaseService } from '@/src/services/database';

import { createDatabase, type Database } from './database';
import { applyMigrations, NewerSchemaError } from './migrate';
import { CATALOG_MIGRATIONS, USER_MIGRATIONS } from './schema';

// A bull's row is about 1.5 KB and launch reads them all, so large pages save space and reads.
export const PAGE_BYTE_COUNTS: Record<DatabaseName, number> = {
  'user.db': 4_096,
  'catalog.db': 32_768,
};

export interface Databases {
  /** Personal data. The app never deletes or resets it. */
  userDatabase: Database;
  /** Data that the server can send again. */
  catalogDatabase: Database;
  /** True when an unreadable `catalog.db` was replaced by an empty one during this launch. */
  wasCatalogReset: boolean;
}

export type UserDataFailure = 'corrupt' | 'newerVersion';

export class UserDataError extends Error {
  readonly failure: UserDataFailure;

  constructor(failure: UserDataFailure, cause: unknown) {
    super(`user.db cannot be opened, failure ${failure}: ${String(cause)}`);
    this.failure = failure;
  }
}

async function openDatabase(
  service: DatabaseService,
  name: DatabaseName,
  migrations: string[],
): Promise<Database> {
  const database = createDatabase(await service.open(name));
  try {
    const [check] = await database.getRows<{ quick_check: string }>('PRAGMA quick_check(1)');
    if (check?.quick_check !== 'ok')
      throw new Error(`quick_check of ${name} returned ${check?.quick_check}`);
    await database.execute(`PRAGMA page_size = ${PAGE_BYTE_COUNTS[name]}`);
    await database.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function openUserDatabase(service: DatabaseService): Promise<Database> {
  try {
    return await openDatabase(service, 'user.db', USER_MIGRATIONS);
  } catch (error) {
    if (error instanceof NewerSchemaError) throw new UserDataError('newerVersion', error);
    throw isCorruptionError(error) ? new UserDataError('corrupt', error) : error;
  }
}

async function openCatalogDatabase(
  service: DatabaseService,
): Promise<Omit<Databases, 'userDatabase'>> {
  const openFile = (): Promise<Database> => openDatabase(service, 'catalog.db', CATALOG_MIGRATIONS);
  try {
    return { catalogDatabase: await openFile(), wasCatalogReset: false };
  } catch (error) {
    if (!(error instanceof NewerSchemaError || isCorruptionError(error))) throw error;
    await service.deleteCatalogFile();
    return { catalogDatabase: await openFile(), wasCatalogReset: true };
  }
}

export async function openDatabases(service: DatabaseService): Promise<Databases> {
  const userDatabase = await openUserDatabase(service);
  try {
    return { userDatabase, ...(await openCatalogDatabase(service)) };
  } catch (error) {
    await userDatabase.close();
    throw error;
  }
}

export async function closeDatabases(databases: Databases): Promise<void> {
  await Promise.all([databases.userDatabase.close(), databases.catalogDatabase.close()]);
}
