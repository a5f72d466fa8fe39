import type { Database } from './database';

export class NewerSchemaError extends Error {}

/** `migrations[index]` upgrades the schema from version `index` to `index + 1`. */
export async function applyMigrations(database: Database, migrations: string[]): Promise<void> {
  const [row] = await database.getRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `storedVersion ${storedVersion} exceeds supported version ${migrations.length}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction(async (transaction) => {
      await transaction.execute(migration);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
