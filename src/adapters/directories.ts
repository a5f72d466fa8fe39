import { Directory, Paths, type File } from 'expo-file-system';

// plugins/withBackupRules.ts puts `user` in the device backup and keeps `catalog` out of it.
const DIRECTORY_PATHS = {
  user: [Paths.document, 'user'],
  catalog: [Paths.document, 'catalog'],
  pictures: [Paths.document, 'catalog', 'pictures'],
  temporary: [Paths.cache, 'temporary'],
  partialDownloads: [Paths.cache, 'partial-downloads'],
};

/** Creates the directory on every use, because the system can evict the cache at any time. */
export function ensureDirectory(name: keyof typeof DIRECTORY_PATHS): Directory {
  const directory = new Directory(...DIRECTORY_PATHS[name]);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}
