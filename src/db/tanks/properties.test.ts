import fc from 'fast-check';

import { historyEntrySchema, inventoryLineSchema } from '@/src/domain/tanks/entities';
import { sumStraws } from '@/src/domain/tanks/inventory';
import { InventoryRefusalError } from '@/src/domain/tanks/refusal';
import { buildLine, storeTank } from '@/tests/factories/tanks';
import { openTestDatabases } from '@/tests/support/databases';
import { commitOperation, commitUndo, readTankTables } from '@/tests/support/inventory';

import type { Database } from '../database';
import { readLatestUndoableEntry } from './history';
import { deleteTank } from './tanks';

const RUN_OPTIONS = { seed: 20270110, numRuns: 40 };
const LINE_STEPS = ['add', 'use', 'restock', 'recount', 'move', 'edit', 'remove'] as const;
const ALL_STEPS = [...LINE_STEPS, ...LINE_STEPS, 'undoLatest', 'undoAny', 'deleteTank'] as const;

interface Step {
  type: (typeof ALL_STEPS)[number];
  /** Selects a line or an entry, modulo their number. */
  index: number;
  tankIndex: number;
  count: number;
  canister: number;
  cane: string;
}

function generateSteps(types: readonly Step['type'][]) {
  const step = fc.record({
    type: fc.constantFrom(...types),
    index: fc.nat(100),
    tankIndex: fc.nat(2),
    count: fc.oneof(
      { weight: 5, arbitrary: fc.integer({ min: 1, max: 12 }) },
      fc.constantFrom(9990, 9999, 10_000),
    ),
    canister: fc.constantFrom(1, 2, 10),
    cane: fc.constantFrom('A', 'B'),
  });
  return fc.array(step, { minLength: 10, maxLength: 30 });
}

async function runStep(
  database: Database,
  { type, index, tankIndex, count, canister, cane }: Step,
) {
  const { tanks, lines, history } = await readTankTables(database);
  const tankId = tanks[tankIndex % tanks.length]?.id;
  const lineId = lines[index % lines.length]?.id;
  if (!tankId || !lineId) return;
  const contents = buildLine({ tankId, canister, cane, straws: count });

  if (type === 'deleteTank') return deleteTank(database, tankId);
  if (type === 'undoLatest' || type === 'undoAny') {
    const originals = history.filter((entry) => entry.reversedEntryId === null);
    const entry =
      type === 'undoAny'
        ? originals[index % originals.length]
        : await readLatestUndoableEntry(database, tankId);
    return entry && commitUndo(database, entry.changeId);
  }
  const target = { tankId, canister, cane };
  return commitOperation(database, { type, lineId, count, contents, target });
}

/** Returns the `changeId` of an applied operation, and nothing for a refused one. */
function runStepUnlessRefused(database: Database, step: Step) {
  return runStep(database, step).catch((error) => {
    if (!(error instanceof InventoryRefusalError)) throw error;
  });
}

let database: Database;

beforeAll(async () => {
  database = (await openTestDatabases()).userDatabase;
  await database.execute('PRAGMA synchronous = OFF');
});

async function resetTanks() {
  await database.run('DELETE FROM tanks');
  for (const name of ['Barn', 'Truck', 'Shop']) await storeTank(database, { name }, [{}]);
}

test('after any sequence of operations each count equals the sum of its history', async () => {
  const property = fc.asyncProperty(generateSteps(ALL_STEPS), async (steps) => {
    await resetTanks();
    for (const step of steps) await runStepUnlessRefused(database, step);

    const { lines, history } = await readTankTables(database);
    for (const line of lines) {
      const entries = history.filter((entry) => entry.lineId === line.id);
      expect(line.straws).toBe(entries.reduce((sum, entry) => sum + entry.delta, 0));
    }
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('after any sequence of operations every row is valid and within its tank', async () => {
  const property = fc.asyncProperty(generateSteps(ALL_STEPS), async (steps) => {
    await resetTanks();
    for (const step of steps) await runStepUnlessRefused(database, step);

    const { tanks, lines, history } = await readTankTables(database);
    expect(inventoryLineSchema.array().parse(lines)).toEqual(lines);
    expect(historyEntrySchema.array().parse(history)).toEqual(history);
    for (const line of lines.filter(({ removedAt }) => removedAt === null)) {
      expect(line.canister).toBeLessThanOrEqual(
        tanks.find(({ id }) => id === line.tankId)!.canisterCount,
      );
    }
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('undoing every change, newest first, restores the original lines', async () => {
  const readLiveLines = async () =>
    (await readTankTables(database)).lines.filter((line) => line.removedAt === null);
  const property = fc.asyncProperty(generateSteps(LINE_STEPS), async (steps) => {
    await resetTanks();
    const originalLines = await readLiveLines();
    const changeIds = [];
    for (const step of steps) changeIds.unshift(await runStepUnlessRefused(database, step));
    for (const changeId of changeIds) if (changeId) await commitUndo(database, changeId);

    expect(await readLiveLines()).toEqual(originalLines);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('moves never change the total', async () => {
  const property = fc.asyncProperty(generateSteps(['move']), async (steps) => {
    await resetTanks();
    for (const step of steps) await runStepUnlessRefused(database, step);
    expect(sumStraws((await readTankTables(database)).lines)).toBe(30);
  });
  await fc.assert(property, RUN_OPTIONS);
});
