import { randomUUID } from 'node:crypto';

import { createNodeDatabaseService } from '@/dev/fakes/node/database';
import { isDiskFullError } from '@/src/domain/storageErrors';
import type { SqlConnection, SqlExecutor } from '@/src/services/database';
import {
  buildChange,
  buildLine,
  buildTankSettings,
  storeFill,
  storeTank,
} from '@/tests/factories/tanks';
import { openTestDatabases } from '@/tests/support/databases';
import { commitOperation, readTankTables } from '@/tests/support/inventory';
import { createTemporaryDirectory } from '@/tests/support/temporaryDirectory';

import { createDatabase } from '../database';
import { undoChange } from './changes';
import { applyOperation, type InventoryOperation } from './operations';
import { deleteTank, saveTank } from './tanks';

const NOW = '2021-06-01T10:00:00.000Z';

async function setUpTanks() {
  const directory = createTemporaryDirectory();
  const { userDatabase } = await openTestDatabases(directory);
  const { tankId, lineIds } = await storeTank(userDatabase, {}, [{}]);
  const lineId = lineIds[0]!;
  const { tankId: truckId } = await storeTank(userDatabase, { name: 'Truck' });
  const target = { tankId: truckId, canister: 2, cane: 'B' };
  const moveId = await commitOperation(userDatabase, { type: 'move', lineId, count: 2, target });
  const connection = await createNodeDatabaseService(directory).open('user.db');
  await connection.execute('PRAGMA foreign_keys = ON');
  return { userDatabase, connection, tankId, truckId, lineId, moveId };
}

type Context = Awaited<ReturnType<typeof setUpTanks>>;
type Write = (transaction: SqlExecutor, context: Context) => Promise<unknown>;

function createWrite(buildOperation: (context: Context) => InventoryOperation): Write {
  return (transaction, context) =>
    applyOperation(transaction, buildChange(), buildOperation(context));
}

const WRITES: Record<string, Write> = {
  add: createWrite(({ tankId }) => ({ type: 'add', contents: buildLine({ tankId, canister: 9 }) })),
  use: createWrite(({ lineId }) => ({ type: 'use', lineId, count: 3 })),
  restock: createWrite(({ lineId }) => ({ type: 'restock', lineId, count: 3 })),
  recount: createWrite(({ lineId }) => ({ type: 'recount', lineId, count: 5 })),
  move: createWrite(({ lineId, truckId }) => ({
    type: 'move',
    lineId,
    count: 3,
    target: { tankId: truckId, canister: 9, cane: '' },
  })),
  edit: createWrite(({ lineId }) => ({
    type: 'edit',
    lineId,
    contents: buildLine({ canister: 9, straws: 4, isSexed: true }),
  })),
  remove: createWrite(({ lineId }) => ({ type: 'remove', lineId })),
  undo: (transaction, { moveId }) => undoChange(transaction, moveId, NOW),
  'save tank': (transaction) => saveTank(transaction, randomUUID(), buildTankSettings(), NOW),
  'delete tank': (transaction, { tankId }) => deleteTank(transaction, tankId),
  'log fill': (transaction, { tankId }) => storeFill(transaction, tankId, '2021-06-01'),
};

/** Fails the write at `failingIndex`, counting BEGIN and COMMIT. A full disk also rolls back. */
function injectFault(
  connection: SqlConnection,
  failingIndex: number,
  message: string,
): SqlConnection {
  let writeIndex = 0;
  async function throwIfFailing() {
    if (writeIndex++ !== failingIndex) return;
    if (isDiskFullError(message) && failingIndex > 0) await connection.execute('ROLLBACK');
    throw new Error(message);
  }
  return {
    ...connection,
    execute: (sql) => throwIfFailing().then(() => connection.execute(sql)),
    run: (sql, parameters) => throwIfFailing().then(() => connection.run(sql, parameters)),
  };
}

describe.each(['disk I/O error', 'database or disk is full'])('%s', (message) => {
  test.each(Object.entries(WRITES))('at each write of %s stores nothing', async (_name, write) => {
    const context = await setUpTanks();
    const originalTables = await readTankTables(context.userDatabase);

    let failingIndex = 0;
    for (; ; failingIndex += 1) {
      const database = createDatabase(injectFault(context.connection, failingIndex, message));
      const error = await database
        .runTransaction((transaction) => write(transaction, context))
        .then(() => null, String);
      if (error === null) break;
      expect(error).toContain(message);
      expect(await readTankTables(context.connection)).toEqual(originalTables);
    }

    expect(failingIndex).toBeGreaterThanOrEqual(3);
    expect(await readTankTables(context.userDatabase)).not.toEqual(originalTables);
  });
});

test('a database that cannot grow keeps exactly the changes that succeeded', async () => {
  const { userDatabase, lineId } = await setUpTanks();
  await userDatabase.execute('PRAGMA max_page_count = 1');
  const restockLine = () =>
    commitOperation(
      userDatabase,
      { type: 'restock', lineId, count: 1 },
      buildChange({ note: 'x'.repeat(500) }),
    );

  const results = await Promise.allSettled(Array.from({ length: 20 }, restockLine));

  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  const savedCount = results.length - errors.length;
  const { lines, history } = await readTankTables(userDatabase);
  expect(errors.length).toBeGreaterThan(0);
  expect(errors.every(isDiskFullError)).toBe(true);
  expect([lines[0]!.straws, history.length]).toEqual([8 + savedCount, 3 + savedCount]);
});
