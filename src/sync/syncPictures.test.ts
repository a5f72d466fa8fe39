import { createFakeFiles } from '@/dev/fakes/files';
import { createNodeFileService } from '@/dev/fakes/node/files';
import { buildSampleCatalog } from '@/tests/factories/catalog';
import { startMediaServer } from '@/tests/support/mediaServer';
import { startTestStubServer } from '@/tests/support/stubServer';
import { createTemporaryDirectory } from '@/tests/support/temporaryDirectory';

import { syncPictures } from './syncPictures';

let server;
let files;
let storedPictures;
let getMediaUrl;

beforeEach(async () => {
  server = await startTestStubServer({ catalog: buildSampleCatalog() });
  getMediaUrl = await startMediaServer();
  files = createFakeFiles(createNodeFileService(createTemporaryDirectory()));
  storedPictures = new Map();
});

function syncNames(names, options = {}) {
  return syncPictures({
    serverUrl: server.url,
    files,
    storedPictures,
    urls: names.map((name) => getMediaUrl(`${name}.jpg`)),
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  });
}

async function listStoredNames() {
  return (await files.listFiles('pictures')).map(({ name }) => name.split('-')[0]).sort();
}

test('stores every picture', async () => {
  await syncNames([...'abcdefghi']);

  expect(await listStoredNames()).toEqual([...'abcdefghi']);
});

test('does not download a stored picture again', async () => {
  await syncNames(['a']);

  await syncNames(['a', 'b']);

  expect(files.getDownloadedUrls()).toEqual([getMediaUrl('a.jpg'), getMediaUrl('b.jpg')]);
});

test('deletes a picture that is no longer in urls', async () => {
  await syncNames(['a', 'b']);

  await syncNames(['b']);

  expect(await listStoredNames()).toEqual(['b']);
});

test('keeps storedPictures equal to the directory', async () => {
  await syncNames(['a', 'b']);

  await syncNames(['b', 'missing', 'c']);

  expect(new Set(storedPictures.values())).toEqual(new Set(await files.listFiles('pictures')));
});

test('skips failed pictures and resolves to their count', async () => {
  const missingCount = await syncNames(['missing1', 'missing2', 'missing3', 'missing4', 'a']);

  expect(missingCount).toBe(4);
  expect(await listStoredNames()).toEqual(['a']);
});

test('stores nothing behind a captive portal', async () => {
  server.setFault('*', { type: 'captive-portal' });

  await expect(syncNames(['a'])).rejects.toThrow();
  expect(await listStoredNames()).toEqual([]);
});

test('starts no more downloads once the disk is full', async () => {
  files.failNext('download', new Error('ENOSPC: no space left on device'));

  await expect(syncNames([...'abcdefghi'])).rejects.toThrow('ENOSPC');
  expect(await listStoredNames()).toEqual(['b', 'c', 'd']);
});

test('keeps the finished pictures when aborted', async () => {
  const controller = new AbortController();

  await syncNames(['a', 'stalled'], {
    signal: controller.signal,
    onProgress: ({ attemptedCount }) => attemptedCount === 1 && controller.abort(),
  });

  expect(await listStoredNames()).toEqual(['a']);
});
