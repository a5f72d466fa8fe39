import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

export interface GzipJson {
  gzipContent: Buffer;
  uncompressedBytes: number;
}

export async function compressJson(value: unknown): Promise<GzipJson> {
  const content = Buffer.from(JSON.stringify(value));
  const gzipContent = await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION });
  return { gzipContent, uncompressedBytes: content.length };
}
