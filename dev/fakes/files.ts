import type { FileService, StoredFile } from '@/src/services/files';

import { createFailureInjector, type FailureControls } from './failures';

export interface FakeFiles extends FileService, FailureControls<keyof FileService> {
  /** Sets the result of the next `pickFile`; null is a cancellation. */
  queuePickedFile(file: { name: string; text: string } | null): void;
  getDownloadedUrls(): string[];
}

/** Adds test controls to a `FileService` that stores files in Node or in the browser. */
export function createFakeFiles(storage: FileService): FakeFiles {
  const { failNext, throwIfFailing } = createFailureInjector<keyof FileService>();
  const pickedFiles: ({ name: string; text: string } | null)[] = [];
  const downloadedUrls: string[] = [];

  async function pickFile(): Promise<StoredFile | null> {
    throwIfFailing('pickFile');
    if (pickedFiles.length === 0) return storage.pickFile();
    const file = pickedFiles.shift();
    return file ? storage.writeText({ directory: 'temporary', name: file.name }, file.text) : null;
  }

  return {
    async download(url, destination, options) {
      throwIfFailing('download');
      downloadedUrls.push(url);
      return storage.download(url, destination, options);
    },
    async writeText(destination, text) {
      throwIfFailing('writeText');
      return storage.writeText(destination, text);
    },
    async readText(uri) {
      throwIfFailing('readText');
      return storage.readText(uri);
    },
    async listFiles(directory) {
      throwIfFailing('listFiles');
      return storage.listFiles(directory);
    },
    async deleteFile(uri) {
      throwIfFailing('deleteFile');
      return storage.deleteFile(uri);
    },
    pickFile,
    failNext,
    queuePickedFile: (file) => void pickedFiles.push(file),
    getDownloadedUrls: () => downloadedUrls,
  };
}
