import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { ensureDirectory } from './directories';
import { createFileService } from './files';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CATALOG_URL = 'https://catalog.example/catalog/1';
const DESTINATION = { directory: 'temporary', name: 'catalog.json' };
const service = createFileService();

/** Like Android, the task writes straight into its destination and leaves it on failure. */
function mockDownloadTask(text, finishDownload = async () => {}) {
  return jest.spyOn(File, 'createDownloadTask').mockImplementation((_url, file, options) => ({
    downloadAsync() {
      file.write(text);
      options.onProgress({ bytesWritten: text.length, totalBytes: -1 });
      return finishDownload();
    },
  }));
}

function downloadCatalog({ signal = new AbortController().signal, onProgress = () => {} } = {}) {
  return service.download(CATALOG_URL, DESTINATION, { signal, onProgress });
}

afterEach(() => {
  ensureDirectory('temporary').delete();
  jest.restoreAllMocks();
});

describe('download', () => {
  test('replaces the destination', async () => {
    await service.writeText(DESTINATION, 'old');
    mockDownloadTask('newer');

    const file = await downloadCatalog();

    expect(file).toMatchObject({ name: 'catalog.json', byteCount: 5 });
    expect(await service.readText(file.uri)).toBe('newer');
  });

  test('uses a foreground session', async () => {
    const createDownloadTask = mockDownloadTask('{}');

    await downloadCatalog();

    expect(createDownloadTask.mock.calls[0][2].sessionType).toBe('foreground');
  });

  test('reports an unknown totalBytes as null', async () => {
    const onProgress = jest.fn();
    mockDownloadTask('{}');

    await downloadCatalog({ onProgress });

    expect(onProgress).toHaveBeenCalledWith({ writtenBytes: 2, totalBytes: null });
  });

  test('keeps the previous file and no partial file after a failure', async () => {
    const previousFile = await service.writeText(DESTINATION, 'old');
    mockDownloadTask('{"bu', () => Promise.reject(new Error('unexpected end of stream')));

    await expect(downloadCatalog()).rejects.toThrow('unexpected end of stream');

    expect(await service.readText(previousFile.uri)).toBe('old');
    expect(ensureDirectory('partialDownloads').list()).toEqual([]);
  });

  test('rejects on abort when the native task never settles', async () => {
    const controller = new AbortController();
    mockDownloadTask('{"bu', () => new Promise(() => {}));

    const download = downloadCatalog({ signal: controller.signal });
    controller.abort();

    await expect(download).rejects.toThrow('aborted');
    expect(ensureDirectory('partialDownloads').list()).toEqual([]);
  });
});

test('deletes the partial downloads of a killed process at launch', () => {
  new File(ensureDirectory('partialDownloads'), 'partial').create();

  createFileService();

  expect(ensureDirectory('partialDownloads').list()).toEqual([]);
});

test('keeps URL syntax in a file name as text', async () => {
  const name = 'Novilhas #2 50%? Inseminação.ics';

  await service.writeText({ directory: 'temporary', name }, 'x');

  expect(await service.listFiles('temporary')).toMatchObject([{ name, byteCount: 1 }]);
});

test('stores pictures in the directory that backups exclude', async () => {
  const file = await service.writeText({ directory: 'pictures', name: 'bull.webp' }, 'x');

  expect(file.uri).toContain('/document/catalog/pictures/');
});

test('deleteFile resolves when the file does not exist', async () => {
  const file = await service.writeText(DESTINATION, 'x');
  await service.deleteFile(file.uri);

  await expect(service.deleteFile(file.uri)).resolves.toBeUndefined();
});

test('pickFile returns the original name of the cached copy', async () => {
  const { uri } = await service.writeText({ directory: 'temporary', name: '7f3a.json' }, '{}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'backup.json' }] });

  expect(await service.pickFile()).toEqual({ uri, name: 'backup.json', byteCount: 2 });
});

test('pickFile resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await service.pickFile()).toBeNull();
});
