import { openTestDatabases } from '@/tests/support/databases';

async function openNumberTable() {
  const { userDatabase } = await openTestDatabases();
  await userDatabase.execute('CREATE TABLE numbers (value)');
  return userDatabase;
}

test('rolls back a transaction whose work rejects', async () => {
  const database = await openNumberTable();

  const result = database.runTransaction(async (transaction) => {
    await transaction.run('INSERT INTO numbers VALUES (1)');
    throw new Error('work failed');
  });

  await expect(result).rejects.toThrow('work failed');
  expect(await database.getRows('SELECT * FROM numbers')).toEqual([]);
});

test('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const database = await openNumberTable();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.run('INSERT INTO numbers VALUES (1)');
      throw new Error('work failed');
    }),
    database.run('INSERT INTO numbers VALUES (2)'),
  ]);

  expect(await database.getRows('SELECT * FROM numbers')).toEqual([{ value: 2 }]);
});

test('reports a full disk although SQLite has already rolled back', async () => {
  const database = await openNumberTable();
  await database.execute('PRAGMA max_page_count = 1');

  const result = database.runTransaction((transaction) =>
    transaction.run('INSERT INTO numbers VALUES (zeroblob(1000000))'),
  );

  await expect(result).rejects.toThrow('disk is full');
});
