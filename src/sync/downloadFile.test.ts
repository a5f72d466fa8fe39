import type { DownloadOptions, FileService } from '@/src/services/files';

import { downloadFile } from './downloadFile';

function startPendingDownload() {
  const download = jest.fn(
    (_url, _destination, _options: DownloadOptions) => new Promise(() => undefined),
  );
  void downloadFile({ download } as unknown as FileService, 'url', {
    directory: 'temporary',
    name: 'file',
  });
  return download.mock.calls[0][2];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('aborts after 20 s without progress', () => {
  const { signal } = startPendingDownload();

  jest.advanceTimersByTime(20_000);

  expect(signal.aborted).toBe(true);
});

test('continues past 20 s while progress arrives', () => {
  const { signal, onProgress } = startPendingDownload();

  for (let writtenBytes = 1; writtenBytes <= 10; writtenBytes += 1) {
    jest.advanceTimersByTime(19_000);
    onProgress({ writtenBytes, totalBytes: null });
  }

  expect(signal.aborted).toBe(false);
});
