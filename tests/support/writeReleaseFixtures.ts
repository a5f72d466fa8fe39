// Writes tests/fixtures/release-VERSION/. Run it with `npm run fixtures`, and never for a version
// that has been released. It runs under Jest because the repositories import expo-crypto.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '@/package.json';
import { lastBackupAtEntry } from '@/src/db/backup/imports';

import { advanceClock, openPhone } from './phone';
import { storeTank } from '../factories/tanks';
import { storeEveryKindOfData } from '../factories/userData';

test('writes a user.db and its backup, which restores to the same data', async () => {
  const outputDirectory = path.join(__dirname, '../fixtures', `release-${version}`);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const phone = await openPhone();
  await storeEveryKindOfData(phone.database);
  // An import leaves a stored undo, which later releases must also read.
  const sender = await openPhone();
  const { tankId } = await storeTank(sender.database, { name: 'Imported tank' }, [{}]);
  await phone.importFile(await sender.exportFile({ kind: 'tank', id: tankId }));
  const text = await phone.exportFile();
  await lastBackupAtEntry.write(phone.database, advanceClock());

  writeFileSync(path.join(outputDirectory, 'backup.json'), text);
  await phone.database.run('VACUUM INTO ?', [path.join(outputDirectory, 'user.db')]);

  await sender.importFile(text);
  expect(await sender.readData()).toMatchObject({ plans: (await phone.readData()).plans });
});
