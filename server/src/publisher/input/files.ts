import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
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

// The encodings that Excel saves in English, Spanish and Portuguese. With more candidates, a short
// table is often taken for Central European text, which turns `ñ` into `ń`.
const DETECTION_OPTIONS = {
  includeEncodings: ['utf-8', 'cp1252', 'utf-16', 'utf-16-le', 'utf-16-be'],
  maxBytes: MAX_FILE_BYTES,
};

export function decodeText(filePath: string, bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, DETECTION_OPTIONS);
  if (!encoding) throw new InputError(`${filePath}: the file is not readable text.`);
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
}
