import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseService } from './database';
import { ensureDirectory } from './directories';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const service = createDatabaseService();

function createFiles(directory, names) {
  for (const name of names) new File(ensureDirectory(directory), name).create();
}

function listFileNames(directory) {
  return ensureDirectory(directory)
    .list()
    .map((file) => file.name)
    .sort();
}

afterEach(() => {
  ensureDirectory('user').delete();
  ensureDirectory('catalog').delete();
  jest.restoreAllMocks();
});

test.each([
  ['user.db', 'user'],
  ['catalog.db', 'catalog'],
])('opens %s on its own connection in the %s directory', async (name, directory) => {
  await service.open(name);

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    name,
    { useNewConnection: true },
    expect.stringContaining(`/document/${directory}`),
  );
});

test('run resolves to the changed row count', async () => {
  const runAsync = jest.fn().mockResolvedValue({ changes: 3, lastInsertRowId: 9 });
  openDatabaseAsync.mockResolvedValue({ runAsync });
  const connection = await service.open('user.db');

  await expect(connection.run('DELETE FROM tank WHERE id = ?', ['a'])).resolves.toBe(3);
  expect(runAsync).toHaveBeenCalledWith('DELETE FROM tank WHERE id = ?', ['a']);
});

test('deleteCatalogFile deletes the database with its log and nothing else', async () => {
  createFiles('catalog', ['catalog.db', 'catalog.db-wal', 'catalog.db-shm']);
  createFiles('pictures', ['bull.webp']);
  createFiles('user', ['user.db']);

  await service.deleteCatalogFile();

  expect(listFileNames('catalog')).toEqual(['pictures']);
  expect(listFileNames('user')).toEqual(['user.db']);
});

test('deleteCatalogFile resolves when the file does not exist', async () => {
  await expect(service.deleteCatalogFile()).resolves.toBeUndefined();
});

test('archiveUserFile renames the database together with its log', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1700);
  createFiles('user', ['user.db', 'user.db-wal']);

  await service.archiveUserFile();

  expect(listFileNames('user')).toEqual(['user-1700.db', 'user-1700.db-wal']);
});
