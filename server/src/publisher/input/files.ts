import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';

import { InputError } from '../report';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;

export async function readInputFile(filePath: string): Promise<Buffer> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new InputError(`${filePath}: there is no file with this name.`);
  if (stats.size > MAX_FILE_BYTES) {
    const size = Math.ceil(stats.size / BYTES_PER_MEGABYTE);
    const limit = MAX_FILE_BYTES / BYTES_PER_MEGABYTE;
    throw new InputError(`${filePath}: the file is ${size} MB, and the limit is ${limit} MB.`);
  }
  return readFile(filePath);
}

/** Decodes the three encodings that Excel saves in English, Spanish and Portuguese. */
export function decodeText(bytes: Buffer): string {
  const isUtf16 = bytes.subarray(0, 4).includes(0);
  const encoding = isUtf16 ? 'utf-16' : isUtf8(bytes) ? 'utf-8' : 'windows-1252';
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
}
