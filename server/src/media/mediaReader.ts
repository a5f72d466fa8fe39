import { LRUCache } from 'lru-cache';
import { Readable } from 'node:stream';

import { findMediaSlice, type MediaSlice } from './repository';
import type { Queryable } from '../db/database';
import { HttpError } from '../http/errors';

const CHUNK_BYTES = 512 * 1024;
const CACHE_BYTES = 128 * 1024 * 1024;

export interface MediaReader {
  /** Rejects with a 404 error when no file has that name. */
  getTotalBytes(name: string): Promise<number>;
  /** `start` and `end` are inclusive byte offsets. */
  openRange(name: string, start: number, end: number): Promise<Readable>;
}

function getChunkOffset(byteOffset: number): number {
  return byteOffset - (byteOffset % CHUNK_BYTES);
}

/** Reads files in cached chunks, so a slow client holds neither a connection nor a whole video. */
export function createMediaReader(database: Queryable): MediaReader {
  const chunkCache = new LRUCache<string, MediaSlice, { name: string; chunkOffset: number }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (chunk) => chunk.content.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleChunk, { context }) =>
      findMediaSlice(database, context.name, context.chunkOffset, CHUNK_BYTES),
  });

  async function getChunk(name: string, chunkOffset: number): Promise<MediaSlice> {
    const context = { name, chunkOffset };
    const chunk = await chunkCache.fetch(`${name}@${chunkOffset}`, { context });
    if (!chunk) throw new HttpError(404, `Media file ${name} does not exist`);
    return chunk;
  }

  async function* readRange(name: string, start: number, end: number): AsyncGenerator<Buffer> {
    for (let chunkOffset = getChunkOffset(start); chunkOffset <= end; chunkOffset += CHUNK_BYTES) {
      const { content } = await getChunk(name, chunkOffset);
      yield content.subarray(Math.max(start - chunkOffset, 0), end - chunkOffset + 1);
    }
  }

  return {
    getTotalBytes: async (name) => (await getChunk(name, 0)).totalBytes,
    async openRange(name, start, end) {
      // A failure here still gets an error status; a failure inside the stream can only abort it.
      await getChunk(name, getChunkOffset(start));
      return Readable.from(readRange(name, start, end), { objectMode: false });
    },
  };
}
