import fc from 'fast-check';
import { cpSync } from 'node:fs';

import { createNodeDatabaseService } from '@/dev/fakes/node/database';
import { createNodeFileService } from '@/dev/fakes/node/files';
import { generateCatalog } from '@/dev/sample/catalog';
import { readCatalog } from '@/src/db/catalog';
import { closeDatabases, openDatabases } from '@/src/db/openDatabases';
import { readChosenSettings, writeSettings } from '@/src/db/settings';
import { buildSampleCatalog } from '@/tests/factories/catalog';
import { openTestDatabases } from '@/tests/support/databases';
import { DISK_FULL_ERROR, interceptStatements } from '@/tests/support/failingDatabase';
import { startTestStubServer } from '@/tests/support/stubServer';
import { createTemporaryDirectory } from '@/tests/support/temporaryDirectory';

import { type CatalogProgress, updateCatalog } from './updateCatalog';

// 120 bulls take two INSERT statements.
const NEW_CATALOG = generateCatalog({ seed: 7, bullCount: 120 });
NEW_CATALOG.bulls.forEach((bull) => (bull.catalogVersion = '2027.2'));

const OLD_STATE = { version: '2027.1', bullCount: 5, settings: { lang: 'es' } };
const NEW_STATE = { ...OLD_STATE, version: '2027.2', bullCount: 120 };

/** Opens `directory` as a restarted app would. */
async function readStoredState(directory: string) {
  const databases = await openTestDatabases(directory);
  const catalog = await readCatalog(databases.catalogDatabase);
  const settings = await readChosenSettings(databases.userDatabase);
  await closeDatabases(databases);
  return { version: catalog?.version, bullCount: catalog?.bulls.length, settings };
}

/** Installs the old version and then puts the new one on the server. */
async function setUpPhone() {
  const directory = createTemporaryDirectory();
  const server = await startTestStubServer({ catalog: buildSampleCatalog() });
  const beforeStatement = jest.fn();
  const databases = await openDatabases(
    interceptStatements(createNodeDatabaseService(directory), beforeStatement),
  );
  const files = createNodeFileService(createTemporaryDirectory());
  const controller = new AbortController();
  const runUpdate = (onProgress: (progress: CatalogProgress) => void = () => undefined) =>
    updateCatalog({
      ...databases,
      serverUrl: server.url,
      files,
      signal: controller.signal,
      onProgress,
    });

  await writeSettings(databases.userDatabase, { lang: 'es' });
  await runUpdate();
  server.setCatalog(NEW_CATALOG);
  beforeStatement.mockClear();
  return { ...databases, directory, server, files, controller, beforeStatement, runUpdate };
}

test('replaces the installed version and keeps personal data', async () => {
  const { directory, runUpdate } = await setUpPhone();

  await runUpdate();

  expect(await readStoredState(directory)).toEqual(NEW_STATE);
});

test('stores the same catalog that it returns', async () => {
  const { catalogDatabase, runUpdate } = await setUpPhone();

  const catalog = await runUpdate();

  expect((await readCatalog(catalogDatabase))?.bulls).toEqual(catalog.bulls);
});

test('deletes the downloaded file', async () => {
  const { files, runUpdate } = await setUpPhone();

  await runUpdate();

  expect(await files.listFiles('temporary')).toEqual([]);
});

test.each([
  ['/catalog/meta', { type: 'refuse', status: 500 }, 'connection'],
  ['/catalog/meta', { type: 'captive-portal' }, 'connection'],
  ['/catalog/:version', { type: 'refuse', status: 500 }, 'connection'],
  ['/catalog/:version', { type: 'captive-portal' }, 'invalid'],
] as const)('keeps the old version when %s has fault %j', async (path, fault, failure) => {
  const { directory, server, runUpdate } = await setUpPhone();
  server.setFault(path, fault);

  await expect(runUpdate()).rejects.toMatchObject({ failure });

  expect(await readStoredState(directory)).toEqual(OLD_STATE);
});

test('keeps the old version when the download stalls until the timeout', async () => {
  const { directory, server, runUpdate } = await setUpPhone();
  server.setFault('/catalog/:version', { type: 'stall' });
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });

  const update = runUpdate(() => setImmediate(() => jest.advanceTimersByTime(20_000)));

  await expect(update.finally(jest.useRealTimers)).rejects.toMatchObject({ failure: 'connection' });
  expect(await readStoredState(directory)).toEqual(OLD_STATE);
});

test('keeps the old version when the server replaces the version mid-download', async () => {
  const { directory, server, runUpdate } = await setUpPhone();

  await expect(runUpdate(() => server.setCatalog(buildSampleCatalog('2027.3')))).rejects.toThrow();

  expect(await readStoredState(directory)).toEqual(OLD_STATE);
});

test.each(['downloading', 'installing'])(
  'keeps the old version when cancelled while %s',
  async (abortPhase) => {
    const { directory, controller, runUpdate } = await setUpPhone();

    await expect(
      runUpdate(({ phase }) => phase === abortPhase && controller.abort()),
    ).rejects.toThrow();

    expect(await readStoredState(directory)).toEqual(OLD_STATE);
  },
);

test('keeps the old version when the download is cut at any of 100 offsets', async () => {
  const { directory, server, runUpdate } = await setUpPhone();
  const byteCount = Buffer.byteLength(JSON.stringify(NEW_CATALOG));
  const offsets = fc.uniqueArray(fc.noBias(fc.nat(byteCount - 1)), {
    minLength: 100,
    maxLength: 100,
  });

  for (const byteOffset of fc.sample(offsets, { seed: 1, numRuns: 1 })[0]) {
    server.setFault('/catalog/:version', { type: 'cut-off', byteOffset });
    await expect(runUpdate()).rejects.toThrow();
    expect(await readStoredState(directory)).toEqual(OLD_STATE);
  }
});

test('reports a full disk and keeps the old version when any statement fails', async () => {
  const reference = await setUpPhone();
  await reference.runUpdate();

  for (const failingIndex of reference.beforeStatement.mock.calls.keys()) {
    const { directory, beforeStatement, runUpdate } = await setUpPhone();
    beforeStatement.mockImplementation(() => {
      if (beforeStatement.mock.calls.length === failingIndex + 1) throw DISK_FULL_ERROR;
    });

    await expect(runUpdate()).rejects.toMatchObject({ failure: 'diskFull' });
    expect(await readStoredState(directory)).toEqual(OLD_STATE);
  }
});

test('has the old version after a kill at any statement', async () => {
  const { directory, catalogDatabase, beforeStatement, runUpdate } = await setUpPhone();
  // A one-page cache spills uncommitted pages to disk, as a large catalog does.
  await catalogDatabase.execute('PRAGMA cache_size = 1');
  // A copy of the files taken before a statement is what a kill at that moment leaves behind.
  const snapshots: string[] = [];
  beforeStatement.mockImplementation(() => {
    const snapshot = createTemporaryDirectory();
    cpSync(directory, snapshot, { recursive: true });
    snapshots.push(snapshot);
  });

  await runUpdate();

  expect(snapshots.length).toBeGreaterThan(5);
  for (const snapshot of snapshots) expect(await readStoredState(snapshot)).toEqual(OLD_STATE);
});
