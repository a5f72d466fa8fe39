import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readCalendarExports } from '@/src/db/calendarExports';
import { COLLECTIONS } from '@/src/domain/backup/userData';

import { openPhone } from './support/phone';
import { createTemporaryDirectory } from './support/temporaryDirectory';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const RELEASES = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith('release-'));

describe.each(RELEASES)('%s', (release) => {
  const backupText = readFileSync(path.join(FIXTURE_DIRECTORY, release, 'backup.json'), 'utf8');
  const expectedData = JSON.parse(backupText).data;

  function openStoredPhone() {
    const directory = createTemporaryDirectory();
    copyFileSync(path.join(FIXTURE_DIRECTORY, release, 'user.db'), path.join(directory, 'user.db'));
    return openPhone(directory);
  }

  test('user.db opens with every record', async () => {
    const data = await (await openStoredPhone()).readData();

    expect(data).toMatchObject(expectedData);
    expect(COLLECTIONS.filter((name) => expectedData[name]?.length === 0)).toEqual([]);
  });

  test('user.db keeps its calendar event ids', async () => {
    const { database } = await openStoredPhone();
    expect(await readCalendarExports(database)).toMatchObject([
      { eventIds: ['event-1', 'event-2', 'event-3'] },
    ]);
  });

  test('user.db can undo its latest import', async () => {
    const phone = await openStoredPhone();

    await phone.undoImport();

    expect((await phone.readData()).tanks.map(({ name }) => name)).toEqual([
      'Barn tank',
      'Truck tank',
    ]);
  });

  test('user.db has the tables and columns of a new install', async () => {
    const sql = `SELECT t.name AS tableName, c.name, c.type FROM sqlite_schema AS t, pragma_table_info(t.name) AS c
      WHERE t.type = 'table' ORDER BY 1, 2`;
    const [storedPhone, newPhone] = [await openStoredPhone(), await openPhone()];

    expect(await storedPhone.database.getRows(sql)).toEqual(await newPhone.database.getRows(sql));
  });

  test('the backup file restores with every record', async () => {
    const phone = await openPhone();

    await phone.importFile(backupText);

    expect(await phone.readData()).toMatchObject(expectedData);
  });
});
