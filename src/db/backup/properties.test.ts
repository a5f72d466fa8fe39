import fc from 'fast-check';

import { isEmptyDiff } from '@/src/domain/backup/diff';
import { assertIntegrity } from '@/src/domain/backup/integrity';
import type { ImportPreview } from '@/src/domain/backup/preview';
import type { DataScope } from '@/src/domain/backup/userData';
import { InventoryRefusalError } from '@/src/domain/tanks/refusal';
import { buildLine, storeTank } from '@/tests/factories/tanks';
import { ALL_DATA, openPhone, type Phone, sortUserData } from '@/tests/support/phone';

import { lastImportEntry } from './imports';

const RUN_OPTIONS = { seed: 20270111, numRuns: 40 };
const OPERATION_TYPES = [
  'add',
  'use',
  'restock',
  'recount',
  'move',
  'edit',
  'remove',
  'undo',
] as const;
const ALL_TYPES = [
  ...OPERATION_TYPES,
  'importTank',
  'importTank',
  'restore',
  'undoImport',
] as const;

interface Step {
  type: (typeof ALL_TYPES)[number];
  isOnOwnerPhone: boolean;
  /** Selects a tank, a line or an entry, modulo their number. */
  index: number;
  count: number;
  canister: number;
  note: string;
}

function generateSteps(types: readonly Step['type'][]) {
  const step = fc.record({
    type: fc.constantFrom(...types),
    isOnOwnerPhone: fc.boolean(),
    index: fc.nat(100),
    count: fc.oneof({ weight: 8, arbitrary: fc.integer({ min: 1, max: 9 }) }, fc.constant(6000)),
    canister: fc.constantFrom(1, 2, 10),
    note: fc.string({ unit: 'grapheme' }).map((text) => text.trim()),
  });
  return fc.array(step, { minLength: 8, maxLength: 25 });
}

let owner: Phone;
let technician: Phone;
let tankScopes: DataScope[];

beforeAll(async () => {
  [owner, technician] = [await openPhone(), await openPhone()];
});

async function resetPhones() {
  for (const { database } of [owner, technician]) await database.run('DELETE FROM tanks');
  tankScopes = [];
  for (const name of ['Barn', 'Truck']) {
    tankScopes.push({ kind: 'tank', id: (await storeTank(owner.database, { name }, [{}])).tankId });
  }
  await technician.importFile(await owner.exportFile());
  for (const { database } of [owner, technician]) await lastImportEntry.write(database, null);
}

function answerRecounts({ recountRequests }: ImportPreview, count = 1) {
  return Object.fromEntries(recountRequests.map(({ line }) => [line.id, count]));
}

async function transferData(sender: Phone, receiver: Phone, scope: DataScope, count?: number) {
  const text = await sender.exportFile(scope);
  await receiver.importFile(text, answerRecounts(await receiver.previewFile(text), count));
  return text;
}

async function runStep({ type, isOnOwnerPhone, index, count, canister, note }: Step) {
  const [phone, otherPhone] = isOnOwnerPhone ? [owner, technician] : [technician, owner];
  if (type === 'restore') return transferData(otherPhone, phone, ALL_DATA);
  if (type === 'importTank')
    return transferData(otherPhone, phone, tankScopes[index % 2]!, count % 2);
  if (type === 'undoImport') {
    return (
      (await lastImportEntry.read(phone.database)) &&
      phone.undoImport(answerRecounts(await phone.previewUndo()))
    );
  }
  const { tanks, lines, history } = await phone.readData();
  const originals = history.filter((entry) => entry.reversedEntryId === null);
  if (type === 'undo') return phone.undoOperation(originals[index % originals.length]!.changeId);
  const target = { tankId: tanks[count % tanks.length]!.id, canister, cane: 'A' };
  const contents = buildLine({ ...target, straws: count });
  return phone.commitOperation(
    { type, lineId: lines[index % lines.length]!.id, count, contents, target },
    { note },
  );
}

function assertAfterSteps(types: readonly Step['type'][], check: () => Promise<void>) {
  const property = fc.asyncProperty(generateSteps(types), async (steps) => {
    await resetPhones();
    for (const step of steps) {
      await runStep(step).catch((error) => {
        if (!(error instanceof InventoryRefusalError)) throw error;
      });
    }
    await check();
  });
  return fc.assert(property, RUN_OPTIONS);
}

test('after any changes, imports and undos each count equals the sum of its history', () =>
  assertAfterSteps(ALL_TYPES, async () => {
    for (const phone of [owner, technician]) {
      const data = await phone.readData();
      expect(() => assertIntegrity(data, ALL_DATA)).not.toThrow();
    }
  }));

test('any backup restored on an empty install equals the original', () =>
  assertAfterSteps(ALL_TYPES, async () => {
    await technician.database.run('DELETE FROM tanks');
    await transferData(owner, technician, ALL_DATA);
    expect(await technician.readData()).toEqual(await owner.readData());
  }));

test('sending a tank there and back leaves both phones with the same lines', () =>
  assertAfterSteps(ALL_TYPES, async () => {
    const scope = tankScopes[0]!;
    await transferData(technician, owner, scope);
    await technician.importFile(await owner.exportFile(scope));
    const readLines = async (phone: Phone) => sortUserData(await phone.readData(scope)).lines;
    expect(await readLines(technician)).toEqual(await readLines(owner));
  }));

test('importing a tank file again changes nothing', () =>
  assertAfterSteps(ALL_TYPES, async () => {
    const preview = await owner.previewFile(await transferData(technician, owner, tankScopes[0]!));
    expect([isEmptyDiff(preview.diff), preview.recountRequests]).toEqual([true, []]);
  }));

test.each(['tank', 'all'])('undoing an import of scope %s restores the earlier data', (kind) =>
  assertAfterSteps(OPERATION_TYPES, async () => {
    const earlierData = await owner.readData();
    await transferData(technician, owner, kind === 'all' ? ALL_DATA : tankScopes[0]!);
    if (await lastImportEntry.read(owner.database)) await owner.undoImport();
    expect(sortUserData(await owner.readData())).toEqual(sortUserData(earlierData));
  }),
);
