import { EMPTY_USER_DATA } from '@/src/domain/backup/userData';
import { buildFavorite } from '@/tests/factories/favorite';
import { advanceClock, openPhoneWithData, openPhone, sortUserData } from '@/tests/support/phone';
import { createTemporaryDirectory } from '@/tests/support/temporaryDirectory';

import { applyImport } from './imports';
import { insertFavorite } from '../favorites';
import { deleteTank } from '../tanks/tanks';

describe('undo', () => {
  test('brings back the earlier data after a restart', async () => {
    const directory = createTemporaryDirectory();
    const { phone } = await openPhoneWithData(directory);
    const originalData = await phone.readData();
    await phone.importFile(await (await openPhoneWithData()).phone.exportFile());
    await phone.database.close();

    const restartedPhone = await openPhone(directory);
    await restartedPhone.undoImport();

    expect(await restartedPhone.readData()).toEqual(originalData);
  });

  test('can be redone', async () => {
    const { phone } = await openPhoneWithData();
    await phone.importFile(await (await openPhoneWithData()).phone.exportFile());
    const restoredData = await phone.readData();

    await phone.undoImport();
    await phone.undoImport();

    expect(await phone.readData()).toEqual(restoredData);
  });

  test('is applied once when submitted twice', async () => {
    const phone = await openPhone();
    await phone.importFile(await (await openPhoneWithData()).phone.exportFile());
    const { source } = await phone.previewUndo();

    await applyImport(phone.database, source, {}, advanceClock());
    await applyImport(phone.database, source, {}, advanceClock());

    expect(await phone.readData()).toEqual(EMPTY_USER_DATA);
  });

  test('survives importing the same file again', async () => {
    const text = await (await openPhoneWithData()).phone.exportFile();
    const phone = await openPhone();
    await phone.importFile(text);
    await phone.importFile(text);

    await phone.undoImport();

    expect(await phone.readData()).toEqual(EMPTY_USER_DATA);
  });

  test('keeps what was added after the restore', async () => {
    const phone = await openPhone();
    await phone.importFile(await (await openPhoneWithData()).phone.exportFile());
    const favorite = buildFavorite({ bullId: 'later', addedAt: advanceClock() });
    await insertFavorite(phone.database, favorite);

    expect((await phone.previewUndo()).discardsLocalChanges).toBe(false);
    await phone.undoImport();

    expect(await phone.readData()).toEqual({ ...EMPTY_USER_DATA, favorites: [favorite] });
  });

  test('subtracts the straws used before and after the restore', async () => {
    const { phone, landmarkLineId: lineId } = await openPhoneWithData();
    const text = await phone.exportFile();
    await phone.commitOperation({ type: 'use', lineId, count: 3 });
    await phone.importFile(text);
    await phone.commitOperation({ type: 'use', lineId, count: 2 });

    await phone.undoImport();

    expect((await phone.readLine(lineId)).straws).toBe(24 - 3 - 2);
  });

  test('reports later work in a restored tank, and a redo returns that work', async () => {
    const { phone: otherPhone, landmarkLineId: lineId } = await openPhoneWithData();
    const phone = await openPhone();
    await phone.importFile(await otherPhone.exportFile());
    await phone.commitOperation({ type: 'use', lineId, count: 2 });
    const laterData = await phone.readData();

    expect((await phone.previewUndo()).discardsLocalChanges).toBe(true);
    await phone.undoImport();
    await phone.undoImport();

    expect(sortUserData(await phone.readData())).toEqual(sortUserData(laterData));
  });

  test('does not bring back part of a tank that was deleted since', async () => {
    const { phone, barnTankId, truckTankId, landmarkLineId: lineId } = await openPhoneWithData();
    const text = await phone.exportFile();
    await phone.commitOperation({ type: 'use', lineId, count: 3 });
    await phone.importFile(text);
    await deleteTank(phone.database, barnTankId);

    await phone.undoImport();

    const { tanks, history } = await phone.readData();
    expect(tanks.map(({ id }) => id)).toEqual([truckTankId]);
    expect(history.map(({ tankId }) => tankId)).toEqual([truckTankId]);
  });
});
