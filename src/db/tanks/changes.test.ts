import { MAX_NOTE_LENGTH } from '@/src/domain/tanks/entities';
import { buildChange, buildLine, storeTank } from '@/tests/factories/tanks';
import { commitOperation, commitUndo, setUpTank } from '@/tests/support/inventory';

import { consumeStraws } from './changes';
import { readFullHistory, readHistoryPage, readLatestUndoableEntry } from './history';
import { deleteTank, getTank } from './tanks';

const LATER = '2021-06-01T10:00:00.000Z';

describe('use', () => {
  test('records the count, date and note', async () => {
    const { database, tankId, lineId } = await setUpTank();
    const change = buildChange({ note: '214, 309', occurredAt: LATER });
    await commitOperation(database, { type: 'use', lineId, count: 2 }, change);
    expect((await readFullHistory(database, tankId))[1]).toMatchObject({
      kind: 'use',
      delta: -2,
      ...change,
    });
  });

  test('rejects a note that the backup schema would refuse', async () => {
    const { database, lineId } = await setUpTank();
    const change = buildChange({ note: 'x'.repeat(MAX_NOTE_LENGTH + 1) });
    await expect(
      commitOperation(database, { type: 'use', lineId, count: 1 }, change),
    ).rejects.toThrow('note');
  });

  test('rejects a count above the stored count and reports the stored count', async () => {
    const { database, lineId } = await setUpTank();
    await expect(
      commitOperation(database, { type: 'use', lineId, count: 11 }),
    ).rejects.toMatchObject({
      refusal: { reason: 'tooFewStraws', strawCount: 10 },
    });
  });

  test.each([0, -1, 1.5])('rejects count %d', async (count) => {
    const { database, lineId } = await setUpTank();
    await expect(commitOperation(database, { type: 'use', lineId, count })).rejects.toThrow(
      RangeError,
    );
  });

  test('applies a repeated change once', async () => {
    const { database, lineId, readCounts } = await setUpTank();
    const change = buildChange();
    const commitUse = () => commitOperation(database, { type: 'use', lineId, count: 3 }, change);
    await Promise.all([commitUse(), commitUse()]);
    expect(await readCounts()).toEqual([7]);
  });

  test('keeps updatedAt, so a merge does not prefer this copy of the details', async () => {
    const { database, lineId, readLines } = await setUpTank();
    const [line] = await readLines();
    await commitOperation(
      database,
      { type: 'use', lineId, count: 10 },
      buildChange({ occurredAt: LATER }),
    );
    expect(await readLines()).toEqual([{ ...line, straws: 0 }]);
  });
});

describe('add', () => {
  test('joins the line with the same bull, location and lot', async () => {
    const { database, tankId, readCounts } = await setUpTank();
    const contents = buildLine({ tankId, bullLabel: 'OLD RED', cane: 'a', straws: 5 });
    await commitOperation(database, { type: 'add', contents });
    expect(await readCounts()).toEqual([15]);
  });

  test.each([{ isSexed: true }, { lotNumber: '7' }, { cane: 'B' }, { bullId: 'old-red' }])(
    'starts a new line for %j',
    async (difference) => {
      const { database, tankId, readCounts } = await setUpTank();
      await commitOperation(database, {
        type: 'add',
        contents: buildLine({ tankId, ...difference }),
      });
      expect(await readCounts()).toEqual([10, 10]);
    },
  );

  test('rejects a total above 9999', async () => {
    const { database, lineId } = await setUpTank();
    await expect(
      commitOperation(database, { type: 'restock', lineId, count: 9990 }),
    ).rejects.toMatchObject({
      refusal: { reason: 'tooManyStraws', strawCount: 10 },
    });
  });

  test('raises canisterCount to a higher canister', async () => {
    const { database, tankId } = await setUpTank();
    await commitOperation(database, { type: 'add', contents: buildLine({ tankId, canister: 9 }) });
    expect((await getTank(database, tankId)).canisterCount).toBe(9);
  });
});

describe('move', () => {
  async function setUpMoveToTruck() {
    const context = await setUpTank();
    const { tankId: truckId } = await storeTank(context.database, { name: 'Truck' });
    const target = { tankId: truckId, canister: 2, cane: 'B' };
    const operation = { type: 'move', lineId: context.lineId, count: 4, target } as const;
    return { ...context, truckId, changeId: await commitOperation(context.database, operation) };
  }

  test('splits the straws between two tanks', async () => {
    const { truckId, readCounts } = await setUpMoveToTruck();
    expect([await readCounts(), await readCounts(truckId)]).toEqual([[6], [4]]);
  });

  test('still names the other tank after that tank is deleted', async () => {
    const { database, tankId, truckId } = await setUpMoveToTruck();
    await deleteTank(database, truckId);
    expect((await readFullHistory(database, tankId))[1]).toMatchObject({
      kind: 'moveOut',
      otherTankName: 'Truck',
      otherCanister: 2,
      otherCane: 'B',
    });
  });

  test('is undone in both tanks', async () => {
    const { database, truckId, changeId, readCounts } = await setUpMoveToTruck();
    await commitUndo(database, changeId);
    expect([await readCounts(), await readCounts(truckId)]).toEqual([[10], []]);
  });

  test('cannot be undone after the other tank is deleted', async () => {
    const { database, truckId, changeId } = await setUpMoveToTruck();
    await deleteTank(database, truckId);
    await expect(commitUndo(database, changeId)).rejects.toMatchObject({
      refusal: { reason: 'otherTankMissing' },
    });
  });

  test('cannot be undone after the moved straws are used', async () => {
    const { database, truckId, changeId, readLines } = await setUpMoveToTruck();
    const [movedLine] = await readLines(truckId);
    await commitOperation(database, { type: 'use', lineId: movedLine!.id, count: 1 });
    await expect(commitUndo(database, changeId)).rejects.toMatchObject({
      refusal: { reason: 'tooFewStraws' },
    });
  });

  test('rejects the location of the line itself', async () => {
    const { database, tankId, lineId } = await setUpTank();
    const target = { tankId, canister: 1, cane: 'a' };
    await expect(
      commitOperation(database, { type: 'move', lineId, count: 1, target }),
    ).rejects.toMatchObject({
      refusal: { reason: 'sameLocation' },
    });
  });
});

describe('undo', () => {
  test('restores the location and count of an edited line', async () => {
    const { database, lineId, readLines } = await setUpTank();
    const originalLines = await readLines();
    const contents = buildLine({ canister: 3, cane: 'C', straws: 8 });
    await commitUndo(database, await commitOperation(database, { type: 'edit', lineId, contents }));
    expect(await readLines()).toEqual(originalLines);
  });

  test('restores a removed line with its straws', async () => {
    const { database, lineId, readCounts } = await setUpTank();
    await commitUndo(database, await commitOperation(database, { type: 'remove', lineId }));
    expect(await readCounts()).toEqual([10]);
  });

  test('applies once when repeated', async () => {
    const { database, lineId, readCounts } = await setUpTank();
    const changeId = await commitOperation(database, { type: 'use', lineId, count: 3 });
    await Promise.all([commitUndo(database, changeId), commitUndo(database, changeId)]);
    expect(await readCounts()).toEqual([10]);
  });

  test('reverses all the uses that share a change', async () => {
    const { database, lineId, readCounts } = await setUpTank();
    const other = await storeTank(database, {}, [{}]);
    const change = buildChange();
    await consumeStraws(database, change, { lineId, count: 2 });
    await consumeStraws(database, change, { lineId: other.lineIds[0]!, count: 5 });
    await commitUndo(database, change.changeId);
    expect([await readCounts(), await readCounts(other.tankId)]).toEqual([[10], [10]]);
  });

  test('marks the entry as undone and offers the change before it', async () => {
    const { database, tankId, lineId } = await setUpTank();
    await commitUndo(database, await commitOperation(database, { type: 'use', lineId, count: 3 }));
    expect(await readHistoryPage(database, tankId, { offset: 0, limit: 2 })).toMatchObject([
      { delta: 3, isUndone: false },
      { delta: -3, isUndone: true },
    ]);
    expect(await readLatestUndoableEntry(database, tankId)).toMatchObject({ kind: 'add' });
  });
});
