import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createGunzip } from 'node:zlib';

import type { DownloadOptions, FileDirectory, FileService, StoredFile } from '@/src/services/files';

async function fetchBytes(url: string, { signal, onProgress }: DownloadOptions): Promise<Buffer> {
  const request = get(url, { signal, agent: false, headers: { 'accept-encoding': 'gzip' } });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const { statusCode = 0, headers } = response;
  if (statusCode < 200 || statusCode > 299) {
    response.destroy();
    throw new Error(`GET ${url} returned status ${statusCode}`);
  }

  const isCompressed = headers['content-encoding'] === 'gzip';
  const totalBytes = isCompressed ? null : Number(headers['content-length']) || null;
  const chunks: Buffer[] = [];
  let writtenBytes = 0;

  async function collectChunks(body: AsyncIterable<Buffer>): Promise<void> {
    for await (const chunk of body) {
      chunks.push(chunk);
      writtenBytes += chunk.length;
      onProgress({ writtenBytes, totalBytes });
    }
  }

  if (isCompressed) await pipeline(response, createGunzip(), collectChunks);
  else await pipeline(response, collectChunks);
  return Buffer.concat(chunks);
}

function describeFile(filePath: string): StoredFile {
  return {
    name: path.basename(filePath),
    uri: pathToFileURL(filePath).href,
    byteCount: statSync(filePath).size,
  };
}

/** Keeps files under `rootDirectory`. Downloads use node:http because jest-expo replaces `fetch`. */
export function createNodeFileService(rootDirectory: string): FileService {
  function ensureDirectory(directory: FileDirectory): string {
    const directoryPath = path.join(rootDirectory, directory);
    mkdirSync(directoryPath, { recursive: true });
    return directoryPath;
  }

  function writeFile(directory: FileDirectory, name: string, content: Buffer | string): StoredFile {
    const filePath = path.join(ensureDirectory(directory), name);
    writeFileSync(filePath, content);
    return describeFile(filePath);
  }

  return {
    download: async (url, { directory, name }, options) =>
      writeFile(directory, name, await fetchBytes(url, options)),
    writeText: async ({ directory, name }, text) => writeFile(directory, name, text),
    readText: async (uri) => readFileSync(fileURLToPath(uri), 'utf8'),
    async listFiles(directory) {
      const directoryPath = ensureDirectory(directory);
      return readdirSync(directoryPath).map((name) => describeFile(path.join(directoryPath, name)));
    },
    deleteFile: async (uri) => rmSync(fileURLToPath(uri), { force: true }),
    pickFile: async () => null,
  };
}
