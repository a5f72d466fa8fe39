import { createNodeDatabaseService } from '@/dev/fakes/node/database';
import type { DataScope } from '@/src/domain/backup/userData';
import { isDiskFullError } from '@/src/domain/storageErrors';
import { buildSire } from '@/tests/factories/breeding';
import { storeTank } from '@/tests/factories/tanks';
import { storeEveryKindOfData } from '@/tests/factories/userData';
import { DISK_FULL_ERROR, interceptStatements } from '@/tests/support/failingDatabase';
import { advanceClock, ALL_DATA, createPhone, openPhone, type Phone } from '@/tests/support/phone';
import { createTemporaryDirectory } from '@/tests/support/temporaryDirectory';

import { saveSire } from '../breeding';
import { openDatabases } from '../openDatabases';

type Action = (phone: Phone) => Promise<void>;

/** Includes the stored undo, which must stay consistent with the data. */
async function readState({ database, readData }: Phone) {
  return [await readData(), await database.getRows('SELECT * FROM key_values ORDER BY key')];
}

/** Opens a phone with data, and a copy of it that has since changed a plan and a tank. */
async function setUpPhones() {
  const directory = createTemporaryDirectory();
  const phone = await openPhone(directory);
  const { springPlanId, barnTankId, landmarkLineId } = await storeEveryKindOfData(phone.database);
  const sender = await openPhone();
  await sender.importFile(await phone.exportFile());
  await saveSire(sender.database, buildSire({ planId: springPlanId }), advanceClock());
  await sender.commitOperation({ type: 'use', lineId: landmarkLineId, count: 3 });
  const unrelatedPhone = await openPhone();
  await storeEveryKindOfData(unrelatedPhone.database);

  const createImport = async (source: Phone, scope: DataScope): Promise<Action> => {
    const text = await source.exportFile(scope);
    return (target) => target.importFile(text);
  };
  const actions: Record<string, Action> = {
    restore: await createImport(unrelatedPhone, ALL_DATA),
    'plan import': await createImport(sender, { kind: 'plan', id: springPlanId }),
    'tank import': await createImport(sender, { kind: 'tank', id: barnTankId }),
    undo: (target) => target.undoImport(),
  };
  return { directory, phone, actions };
}

describe.each([new Error('disk I/O error'), DISK_FULL_ERROR])('%s', (fault) => {
  test.each(['restore', 'plan import', 'tank import', 'undo'])(
    'at each write of a %s stores nothing',
    async (name) => {
      const { directory, phone, actions } = await setUpPhones();
      if (name === 'undo') await actions.restore!(phone);
      const originalState = await readState(phone);
      let remainingWriteCount = Infinity;
      const service = interceptStatements(createNodeDatabaseService(directory), (sql) => {
        if (!/^\s*(SELECT|ROLLBACK)/.test(sql) && remainingWriteCount-- === 0) throw fault;
      });
      const failingPhone = createPhone((await openDatabases(service)).userDatabase);

      let failingIndex = 0;
      for (; ; failingIndex += 1) {
        remainingWriteCount = failingIndex;
        const error = await actions[name]!(failingPhone).catch((reason: unknown) => reason);
        if (!error) break;
        expect(error).toBe(fault);
        expect(await readState(phone)).toEqual(originalState);
      }

      expect(failingIndex).toBeGreaterThan(5);
      expect(await readState(phone)).not.toEqual(originalState);
    },
  );
});

test('a restore into a file that cannot grow reports a full disk and stores nothing', async () => {
  const { phone } = await setUpPhones();
  const sender = await openPhone();
  await storeTank(
    sender.database,
    {},
    Array.from({ length: 200 }, (_, index) => ({ cane: `${index}` })),
  );
  const originalState = await readState(phone);
  await phone.database.execute('PRAGMA max_page_count = 1');

  const error = await phone
    .importFile(await sender.exportFile())
    .catch((reason: unknown) => reason);

  expect(isDiskFullError(error)).toBe(true);
  expect(await readState(phone)).toEqual(originalState);
});
