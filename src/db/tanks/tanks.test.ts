import { buildTankSettings, storeFill, storeTank } from '@/tests/factories/tanks';
import { readTankTables, setUpTank } from '@/tests/support/inventory';

import { deleteTank, readTankSummaries, saveTank } from './tanks';

const LATER = '2021-06-01T10:00:00.000Z';

describe('tank', () => {
  test('rejects a canisterCount below an occupied canister', async () => {
    const { database } = await setUpTank();
    const { tankId } = await storeTank(database, {}, [{ canister: 5, straws: 0 }]);
    await expect(
      saveTank(database, tankId, buildTankSettings({ canisterCount: 4 }), LATER),
    ).rejects.toMatchObject({
      refusal: { reason: 'canisterInUse', canister: 5 },
    });
  });

  test('reports the latest fill whatever the order of logging', async () => {
    const { database, tankId } = await setUpTank();
    await storeFill(database, tankId, '2027-04-02');
    await storeFill(database, tankId, '2027-02-05');
    expect(await readTankSummaries(database)).toMatchObject([{ lastFilledOn: '2027-04-02' }]);
  });

  test('deletion removes its lines, history and fills', async () => {
    const { database, tankId } = await setUpTank();
    await storeFill(database, tankId, '2027-04-02');
    await deleteTank(database, tankId);
    expect(await readTankTables(database)).toEqual({
      tanks: [],
      lines: [],
      history: [],
      fills: [],
    });
  });
});

test.each([
  ['UPDATE inventory_lines SET straws = -1', /CHECK/],
  ['UPDATE inventory_lines SET straws = 10000', /CHECK/],
  ['UPDATE inventory_lines SET straws = 1.5', /INTEGER/],
  ['UPDATE inventory_lines SET canister = 11', /CHECK/],
  ['UPDATE inventory_history SET delta = 1', /append-only/],
])('the database rejects %s', async (sql, expectedError) => {
  const { database } = await setUpTank();
  await expect(database.run(sql)).rejects.toThrow(expectedError);
});

test('saveFill rejects a filledOn that the backup schema would refuse', async () => {
  const { database, tankId } = await setUpTank();
  await expect(storeFill(database, tankId, '20271-01-01')).rejects.toThrow('filledOn');
});
