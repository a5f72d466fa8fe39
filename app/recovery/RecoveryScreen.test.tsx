import { screen } from '@testing-library/react-native';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { closeDatabases, type Databases, PAGE_BYTE_COUNTS } from '@/src/db/openDatabases';
import { en } from '@/src/i18n/en';
import { DISK_FULL_ERROR } from '@/tests/support/failingDatabase';
import { pressButton, renderApp } from '@/tests/support/renderApp';

/** Overwrites the file with 0xFF from `startOffset`: 0 destroys the header, one page only the data. */
function corruptFile(name: string, startOffset: number) {
  return async (context: Databases & { directory: string }) => {
    await closeDatabases(context);
    const filePath = path.join(context.directory, name);
    writeFileSync(filePath, readFileSync(filePath).fill(0xff, startOffset));
  };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.error).mockRestore());

test.each([0, PAGE_BYTE_COUNTS['catalog.db']])(
  'downloads again when catalog.db is corrupt from offset %i',
  async (startOffset) => {
    await renderApp({ prepare: corruptFile('catalog.db', startOffset) });
    await screen.findByText('Download the catalog again');

    await pressButton('Download catalog');

    expect(await screen.findByText('Cedar Rim Landmark')).toBeOnTheScreen();
  },
);

test('downloads again when a stored bull is not valid JSON', async () => {
  await renderApp({
    prepare: ({ catalogDatabase }) => catalogDatabase.run("UPDATE bulls SET document = '{'"),
  });
  await screen.findByText('Download the catalog again');

  await pressButton('Download catalog');

  expect(await screen.findByText('Cedar Rim Landmark')).toBeOnTheScreen();
});

test.each([0, 4096])('explains a user.db that is corrupt from offset %i', async (startOffset) => {
  await renderApp({ prepare: corruptFile('user.db', startOffset) });

  expect(screen.getByText('Your data could not be read')).toBeOnTheScreen();
});

test('keeps a corrupt user.db when the user starts with no data', async () => {
  const { directory } = await renderApp({ prepare: corruptFile('user.db', 0) });
  const corruptBytes = readFileSync(path.join(directory, 'user.db'));

  await pressButton('Start with no data');

  await screen.findByText('Cedar Rim Landmark');
  const archiveName = readdirSync(directory).find((name) => /^user-\d+\.db$/.test(name));
  expect(readFileSync(path.join(directory, archiveName!)).equals(corruptBytes)).toBe(true);
});

test('opens the backup screen when the user chooses to restore', async () => {
  await renderApp({ prepare: corruptFile('user.db', 0) });

  await pressButton('Restore from a backup');

  expect(await screen.findByRole('heading', { name: en.backup.title })).toBeOnTheScreen();
});

test('asks for an app update when user.db has a newer schema', async () => {
  await renderApp({
    prepare: ({ userDatabase }) => userDatabase.execute('PRAGMA user_version = 99'),
  });

  expect(screen.getByText('Update Sirebook')).toBeOnTheScreen();
});

test('names a full disk at launch', async () => {
  await renderApp({
    prepare: ({ services }) =>
      jest.spyOn(services.database, 'open').mockRejectedValue(DISK_FULL_ERROR),
  });

  expect(screen.getByText('Your phone is out of storage')).toBeOnTheScreen();
});

test('restarts after a render error', async () => {
  const { services } = await renderApp({
    prepare: ({ services }) =>
      jest.spyOn(services.network, 'getState').mockImplementation(() => {
        throw new Error('render failed');
      }),
  });
  await screen.findByText('Something went wrong');
  jest.mocked(services.network.getState).mockRestore();

  await pressButton('Restart Sirebook');

  expect(await screen.findByText('Cedar Rim Landmark')).toBeOnTheScreen();
});
