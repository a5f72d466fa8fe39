import { randomUUID } from 'node:crypto';

import { isEmptyDiff } from '@/src/domain/backup/diff';
import { shareTank } from '@/tests/support/sharedTank';

describe('counts', () => {
  test('subtracts the straws used on both phones', async () => {
    const { owner, technician, lineId, exportTank } = await shareTank();
    await owner.commitOperation({ type: 'use', lineId, count: 2 });
    await technician.commitOperation({ type: 'use', lineId, count: 3 });

    await owner.importFile(await exportTank());

    expect((await owner.readLine(lineId)).straws).toBe(5);
  });

  test('finds nothing to change in a file imported twice', async () => {
    const { owner, technician, lineId, exportTank } = await shareTank();
    await technician.commitOperation({ type: 'use', lineId, count: 3 });
    const text = await exportTank();
    await owner.importFile(text);
    await owner.commitOperation({ type: 'recount', lineId, count: 6 });

    const preview = await owner.previewFile(text);

    expect([isEmptyDiff(preview.diff), preview.recountRequests]).toEqual([true, []]);
  });

  test('counts the same undo on both phones once', async () => {
    const { owner, technician, lineId, exportTank } = await shareTank();
    const changeId = await technician.commitOperation({ type: 'use', lineId, count: 3 });
    await owner.importFile(await exportTank());
    await owner.undoOperation(changeId);
    await technician.undoOperation(changeId);

    await owner.importFile(await exportTank());

    expect((await owner.readLine(lineId)).straws).toBe(10);
  });

  test('applies a use made after the other phone’s recount', async () => {
    const { owner, technician, lineId, exportTank } = await shareTank();
    await owner.commitOperation({ type: 'recount', lineId, count: 8 });
    await technician.commitOperation({ type: 'use', lineId, count: 3 });

    await owner.importFile(await exportTank());

    expect((await owner.readLine(lineId)).straws).toBe(5);
  });
});

describe('recounts', () => {
  test.each([
    {
      title: 'a result below 0',
      operations: [
        ['use', 7],
        ['use', 6],
      ],
      combinedCount: -3,
    },
    {
      title: 'a result above 9,999',
      operations: [
        ['restock', 5000],
        ['restock', 5000],
      ],
      combinedCount: 10_010,
    },
    {
      title: 'a recount that may include the other phone’s use',
      operations: [
        ['use', 3],
        ['recount', 7],
      ],
      combinedCount: 4,
    },
    {
      title: 'a recount on both phones',
      operations: [
        ['recount', 8],
        ['recount', 8],
      ],
      combinedCount: 6,
    },
    {
      title: 'a line removed after the other phone used from it',
      operations: [
        ['use', 3],
        ['remove', 0],
      ],
      combinedCount: -3,
    },
  ] as const)('asks for one on $title', async ({ operations, combinedCount }) => {
    const { owner, technician, lineId, listRecounts } = await shareTank();
    await technician.commitOperation({ type: operations[0][0], lineId, count: operations[0][1] });
    await owner.commitOperation({ type: operations[1][0], lineId, count: operations[1][1] });

    expect(await listRecounts()).toEqual([combinedCount]);
  });

  test('asks for one when both phones recorded a breeding of the same plan', async () => {
    const { owner, technician, lineId, listRecounts } = await shareTank();
    const planId = randomUUID();
    await technician.commitOperation({ type: 'use', lineId, count: 4 }, { planId });
    await owner.commitOperation({ type: 'use', lineId, count: 4 }, { planId });

    expect(await listRecounts()).toEqual([2]);
  });

  test('asks for one on both ends of a move that included the other phone’s use', async () => {
    const { owner, technician, tankId, lineId, listRecounts } = await shareTank();
    const target = { tankId, canister: 5, cane: 'B' };
    await owner.commitOperation({ type: 'move', lineId, count: 10, target });
    await technician.commitOperation({ type: 'use', lineId, count: 3 });

    expect(await listRecounts()).toEqual([-3, 10]);
  });

  test('asks for one when a use that the other phone’s recount corrected is undone', async () => {
    const { owner, technician, lineId, exportTank, listRecounts } = await shareTank();
    const changeId = await technician.commitOperation({ type: 'use', lineId, count: 3 });
    await owner.importFile(await exportTank());
    await owner.commitOperation({ type: 'recount', lineId, count: 10 });
    await technician.undoOperation(changeId);

    expect(await listRecounts()).toEqual([13]);
  });

  async function overdrawLine() {
    const context = await shareTank();
    await context.owner.commitOperation({ type: 'use', lineId: context.lineId, count: 7 });
    await context.technician.commitOperation({ type: 'use', lineId: context.lineId, count: 6 });
    return context;
  }

  test('refuses the import without the count', async () => {
    const { owner, lineId, exportTank } = await overdrawLine();

    await expect(owner.importFile(await exportTank())).rejects.toThrow('counts has no value');
    expect((await owner.readLine(lineId)).straws).toBe(3);
  });

  test('records the count in the history', async () => {
    const { owner, lineId, exportTank } = await overdrawLine();

    await owner.importFile(await exportTank(), { [lineId]: 1 });

    const { lines, history } = await owner.readData();
    expect(lines[0]!.straws).toBe(1);
    expect(history.at(-1)).toMatchObject({ kind: 'recount', delta: 4 });
  });

  test('sends the count back without asking again', async () => {
    const { owner, technician, lineId, scope, exportTank } = await overdrawLine();
    await owner.importFile(await exportTank(), { [lineId]: 1 });

    await technician.importFile(await owner.exportFile(scope));

    expect((await technician.readLine(lineId)).straws).toBe(1);
  });
});

describe('removed lines', () => {
  test('removes a line that the other phone removed', async () => {
    const { owner, technician, lineId, exportTank } = await shareTank();
    await technician.commitOperation({ type: 'remove', lineId });

    await owner.importFile(await exportTank());

    expect(await owner.readLine(lineId)).toMatchObject({
      straws: 0,
      removedAt: expect.any(String),
    });
  });

  test('does not bring back a removed line from an older file', async () => {
    const { owner, lineId, exportTank } = await shareTank();
    await owner.commitOperation({ type: 'remove', lineId });

    await owner.importFile(await exportTank());

    expect((await owner.readLine(lineId)).removedAt).not.toBeNull();
  });

  test('keeps a line removed on both phones at 0 without asking', async () => {
    const { owner, technician, lineId, exportTank } = await shareTank();
    await owner.commitOperation({ type: 'remove', lineId });
    await technician.commitOperation({ type: 'remove', lineId });

    await owner.importFile(await exportTank());

    expect(await owner.readLine(lineId)).toMatchObject({
      straws: 0,
      removedAt: expect.any(String),
    });
  });

  test('brings back a removed line that the other phone restocked', async () => {
    const { owner, technician, lineId, exportTank } = await shareTank();
    await owner.commitOperation({ type: 'remove', lineId });
    await technician.commitOperation({ type: 'restock', lineId, count: 5 });

    await owner.importFile(await exportTank());

    expect(await owner.readLine(lineId)).toMatchObject({ straws: 5, removedAt: null });
  });
});
