import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DownloadOptions, FileLocation, FileService, StoredFile } from '@/src/services/files';

import { deleteIfExists, ensureDirectory } from './directories';

function getFile({ directory, name }: FileLocation): File {
  return new File(ensureDirectory(directory), name);
}

function describeFile(file: File): StoredFile {
  return { name: file.name, uri: file.uri, byteCount: file.size };
}

/** Uses a download task because `File.downloadFileAsync` fails after 10 idle seconds on Android. */
function runDownloadTask(url: string, file: File, options: DownloadOptions): Promise<unknown> {
  const { signal, onProgress } = options;
  const task = File.createDownloadTask(url, file, {
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress({ writtenBytes: bytesWritten, totalBytes: totalBytes > 0 ? totalBytes : null }),
  });
  return new Promise((resolve, reject) => {
    // Android can cancel the task without settling its promise.
    const rejectAborted = (): void => reject(new Error(`Download of ${url} was aborted`));
    signal.addEventListener('abort', rejectAborted);
    task
      .downloadAsync()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAborted));
  });
}

export function createFileService(): FileService {
  // Removes what a killed process left behind.
  ensureDirectory('partialDownloads').delete();

  return {
    async download(url, destination, options) {
      const partialName = randomUUID();
      // `move` repoints a File at its destination, so each use gets its own instance.
      const getPartialFile = (): File => new File(ensureDirectory('partialDownloads'), partialName);
      try {
        await runDownloadTask(url, getPartialFile(), options);
        await getPartialFile().move(getFile(destination), { overwrite: true });
        return describeFile(getFile(destination));
      } finally {
        deleteIfExists(getPartialFile());
      }
    },
    async writeText(destination, text) {
      const file = getFile(destination);
      file.create({ overwrite: true });
      await file.write(text);
      return describeFile(file);
    },
    readText: async (uri) => new File(uri).text(),
    listFiles: async (directory) =>
      ensureDirectory(directory)
        .list()
        .filter((entry) => entry instanceof File)
        .map(describeFile),
    deleteFile: async (uri) => deleteIfExists(new File(uri)),
    async pickFile() {
      // No MIME filter: mail and cloud providers label the same file with different types.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      return asset ? { ...describeFile(new File(asset.uri)), name: asset.name } : null;
    },
  };
}
