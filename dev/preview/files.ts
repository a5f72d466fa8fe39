import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';

import type { FileDirectory, FileLocation, FileService, StoredFile } from '@/src/services/files';

/** Files persist in Cache Storage, one cache per directory; object URLs last for one page load. */
const openFiles = new Map<string, FileLocation & StoredFile>();

function getCacheKey(name: string): string {
  return `/${encodeURIComponent(name)}`;
}

function findOpenFile({ directory, name }: FileLocation): StoredFile | undefined {
  return [...openFiles.values()].find((file) => file.directory === directory && file.name === name);
}

function openFile(location: FileLocation, blob: Blob): StoredFile {
  const file = { ...location, uri: URL.createObjectURL(blob), byteCount: blob.size };
  openFiles.set(file.uri, file);
  return file;
}

async function storeFile(location: FileLocation, blob: Blob): Promise<StoredFile> {
  const cache = await caches.open(location.directory);
  await cache.put(getCacheKey(location.name), new Response(blob));
  const replacedFile = findOpenFile(location);
  if (replacedFile) openFiles.delete(replacedFile.uri);
  return openFile(location, blob);
}

async function listFiles(directory: FileDirectory): Promise<StoredFile[]> {
  const cache = await caches.open(directory);
  const files: StoredFile[] = [];
  for (const request of await cache.keys()) {
    const name = decodeURIComponent(new URL(request.url).pathname.slice(1));
    const blob = await (await cache.match(request))?.blob();
    if (blob) files.push(findOpenFile({ directory, name }) ?? openFile({ directory, name }, blob));
  }
  return files;
}

async function deleteFile(uri: string): Promise<void> {
  const file = openFiles.get(uri);
  if (!file) return;
  openFiles.delete(uri);
  await (await caches.open(file.directory)).delete(getCacheKey(file.name));
}

async function pickFile(): Promise<StoredFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? storeFile({ directory: 'temporary', name: file.name }, file) : null;
}

export function getFileName(uri: string): string {
  const file = openFiles.get(uri);
  if (!file) throw new Error(`No stored file has uri ${uri}`);
  return file.name;
}

export function createBrowserFileService(): FileService {
  return {
    async download(url, destination, { signal, onProgress }) {
      const response = await axios.get<Blob>(url, {
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ loaded, total }) =>
          onProgress({ writtenBytes: loaded, totalBytes: total ?? null }),
      });
      return storeFile(destination, response.data);
    },
    writeText: (destination, text) => storeFile(destination, new Blob([text])),
    readText: async (uri) => (await fetch(uri)).text(),
    listFiles,
    deleteFile,
    pickFile,
  };
}
