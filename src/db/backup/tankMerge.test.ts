import { randomUUID } from 'node:crypto';

import { listOtherTankNames } from '@/src/domain/backup/preview';
import { buildLine, buildTankSettings, storeFill, storeTank } from '@/tests/factories/tanks';
import { storeEveryKindOfData } from '@/tests/factories/userData';
import { advanceClock, openPhone } from '@/tests/support/phone';
import { shareTank } from '@/tests/support/sharedTank';

import { readFills, saveFill, saveTank } from '../tanks/tanks';

describe('details', () => {
  test('keeps a relocation although the other phone used straws later', async () => {
    const { owner, technician, lineId, exportTank } = await shareTank();
    await owner.commitOperation({
      type: 'edit',
      lineId,
      contents: buildLine({ canister: 4, lotNumber: '77' }),
    });
    await technician.commitOperation({ type: 'use', lineId, count: 3 });

    await owner.importFile(await exportTank());

    expect(await owner.readLine(lineId)).toMatchObject({ canister: 4, lotNumber: '77', straws: 7 });
  });

  test('keeps the later name and covers the other phone’s highest canister', async () => {
    const { owner, technician, tankId, exportTank } = await shareTank();
    await saveTank(
      owner.database,
      tankId,
      buildTankSettings({ name: 'Shop', canisterCount: 2 }),
      advanceClock(),
    );
    await technician.commitOperation({ type: 'add', contents: buildLine({ tankId, canister: 9 }) });

    await owner.importFile(await exportTank());

    expect((await owner.readData()).tanks).toMatchObject([{ name: 'Shop', canisterCount: 9 }]);
  });

  test('keeps this phone’s reminder choice', async () => {
    const { owner, technician, tankId, exportTank } = await shareTank();
    await saveTank(
      technician.database,
      tankId,
      buildTankSettings({ isReminderOn: true }),
      advanceClock(),
    );

    await owner.importFile(await exportTank());

    expect((await owner.readData()).tanks[0]!.isReminderOn).toBe(false);
  });

  test('keeps a new refill interval although the other phone set its reminder later', async () => {
    const { owner, technician, tankId, exportTank } = await shareTank();
    const settings = buildTankSettings();
    await saveTank(owner.database, tankId, { ...settings, refillIntervalWeeks: 4 }, advanceClock());
    await saveTank(
      technician.database,
      tankId,
      { ...settings, isReminderOn: true },
      advanceClock(),
    );

    await owner.importFile(await exportTank());

    expect((await owner.readData()).tanks).toMatchObject([{ refillIntervalWeeks: 4 }]);
  });

  test('merges nitrogen fills and their removal', async () => {
    const { owner, technician, tankId, exportTank } = await shareTank();
    await storeFill(technician.database, tankId, '2027-01-01');
    await owner.importFile(await exportTank());
    const removedAt = advanceClock();
    await saveFill(owner.database, {
      ...(await readFills(owner.database, tankId))[0]!,
      updatedAt: removedAt,
      removedAt,
    });
    await storeFill(technician.database, tankId, '2027-02-01');

    await owner.importFile(await exportTank());

    expect(await readFills(owner.database, tankId)).toMatchObject([{ filledOn: '2027-02-01' }]);
  });
});

describe('other data', () => {
  test('subtracts a move to a tank that this phone lacks, and names that tank', async () => {
    const { owner, technician, lineId, exportTank } = await shareTank();
    const { tankId } = await storeTank(technician.database, { name: 'Truck' });
    await technician.commitOperation({
      type: 'move',
      lineId,
      count: 4,
      target: { tankId, canister: 1, cane: '' },
    });
    const text = await exportTank();

    expect(listOtherTankNames((await owner.previewFile(text)).diff)).toEqual(['Truck']);
    await owner.importFile(text);

    expect(await owner.readData()).toMatchObject({
      tanks: [{ name: 'Barn tank' }],
      lines: [{ straws: 6 }],
    });
  });

  test('leaves everything outside the tank unchanged', async () => {
    const { technician, exportTank, tankId } = await shareTank();
    const phone = await openPhone();
    await storeEveryKindOfData(phone.database);
    const originalData = await phone.readData();
    const tankData = await technician.readData({ kind: 'tank', id: tankId });

    await phone.importFile(await exportTank());

    expect(await phone.readData()).toEqual({
      ...originalData,
      tanks: [...originalData.tanks, ...tankData.tanks],
      lines: [...originalData.lines, ...tankData.lines],
      history: [...originalData.history, ...tankData.history],
    });
  });

  test('refuses a tank whose lines belong to another tank', async () => {
    const { owner, tankId, exportTank } = await shareTank();
    const text = (await exportTank()).replaceAll(tankId, randomUUID());

    await expect(owner.previewFile(text)).rejects.toMatchObject({ problem: 'damaged' });
  });
});

describe('undo', () => {
  async function importUseOfThree() {
    const context = await shareTank();
    const changeId = await context.technician.commitOperation({
      type: 'use',
      lineId: context.lineId,
      count: 3,
    });
    await context.owner.importFile(await context.exportTank());
    return { ...context, changeId };
  }

  test('returns the imported straws and keeps later uses and edits', async () => {
    const { owner, lineId } = await importUseOfThree();
    await owner.commitOperation({ type: 'use', lineId, count: 2 });
    await owner.commitOperation({
      type: 'edit',
      lineId,
      contents: buildLine({ straws: 5, lotNumber: '77' }),
    });

    await owner.undoImport();

    expect(await owner.readLine(lineId)).toMatchObject({ straws: 8, lotNumber: '77' });
  });

  test('does not return straws twice when the imported use was undone since', async () => {
    const { owner, lineId, changeId } = await importUseOfThree();
    await owner.undoOperation(changeId);

    await owner.undoImport();

    expect((await owner.readLine(lineId)).straws).toBe(10);
  });

  test('asks for a recount of a line that was recounted since', async () => {
    const { owner, lineId } = await importUseOfThree();
    await owner.commitOperation({ type: 'recount', lineId, count: 6 });

    expect((await owner.previewUndo()).recountRequests).toMatchObject([{ combinedCount: 9 }]);
  });
});
