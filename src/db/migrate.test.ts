import { createNodeDatabaseService } from '@/dev/fakes/node/database';
import { DISK_FULL_ERROR, interceptStatements } from '@/tests/support/failingDatabase';
import { createTemporaryDirectory } from '@/tests/support/temporaryDirectory';

import { createDatabase } from './database';
import { applyMigrations, NewerSchemaError } from './migrate';

const CREATE_TABLE = 'CREATE TABLE numbers (value); INSERT INTO numbers VALUES (1)';
const ADD_COLUMN =
  'ALTER TABLE numbers ADD COLUMN square; UPDATE numbers SET square = value * value';

async function openDatabase(beforeStatement: (sql: string) => void = () => undefined) {
  const service = interceptStatements(
    createNodeDatabaseService(createTemporaryDirectory()),
    beforeStatement,
  );
  const database = createDatabase(await service.open('user.db'));
  await database.execute(`${CREATE_TABLE}; PRAGMA user_version = 1`);
  return database;
}

test('applies only the migrations after the stored version', async () => {
  const database = await openDatabase();

  await applyMigrations(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await database.getRows('SELECT * FROM numbers')).toEqual([{ value: 1, square: 1 }]);
});

test('rejects a stored version above the supported version', async () => {
  await expect(applyMigrations(await openDatabase(), [])).rejects.toThrow(NewerSchemaError);
});

test.each(['BEGIN IMMEDIATE', ADD_COLUMN, 'PRAGMA user_version = 2', 'COMMIT'])(
  'keeps the old schema and version when %p fails',
  async (failingSql) => {
    const database = await openDatabase((sql) => {
      if (sql === failingSql) throw DISK_FULL_ERROR;
    });

    await expect(applyMigrations(database, [CREATE_TABLE, ADD_COLUMN])).rejects.toThrow(
      'disk is full',
    );

    expect(await database.getRows('SELECT * FROM numbers, pragma_user_version')).toEqual([
      { value: 1, user_version: 1 },
    ]);
  },
);
