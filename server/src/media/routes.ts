import type { FastifyInstance } from 'fastify';
import parseRangeHeader, { type Range } from 'range-parser';

import { MAX_MEDIA_BYTES } from '../admin/schemas';
import type { ServerContext } from '../context';
import { createMediaName, getContentType, parseMediaExtension } from './mediaName';
import { createMediaReader } from './mediaReader';
import { findMissingName, insertMedia } from './repository';
import { HttpError } from '../http/errors';
import { IMMUTABLE_CACHE_CONTROL } from '../http/responses';

interface MediaRoute {
  Params: { name: string };
}

/** Returns undefined for a header that RFC 9110 lets a server ignore: malformed or multi-range. */
function parseRange(header: string, totalBytes: number): Range | 'unsatisfiable' | undefined {
  const ranges = parseRangeHeader(totalBytes, header, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export function registerMediaRoutes(app: FastifyInstance, { database }: ServerContext): void {
  const reader = createMediaReader(database);

  app.get<MediaRoute>('/media/:name', async (request, reply) => {
    const { name } = request.params;
    const extension = parseMediaExtension(name);
    if (!extension) throw new HttpError(404, `Media file ${name} does not exist`);
    const totalBytes = await reader.getTotalBytes(name);

    const range = parseRange(request.headers.range ?? '', totalBytes);
    if (range === 'unsatisfiable') {
      reply.header('content-range', `bytes */${totalBytes}`);
      throw new HttpError(416, `Range is outside the file's ${totalBytes} bytes`);
    }
    const { start, end } = range ?? { start: 0, end: totalBytes - 1 };
    const stream = await reader.openRange(name, start, end);
    if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${totalBytes}`);
    return reply
      .headers({
        'accept-ranges': 'bytes',
        'cache-control': IMMUTABLE_CACHE_CONTROL,
        'content-length': end - start + 1,
        'content-type': getContentType(extension),
      })
      .send(stream);
  });
}

export function registerMediaAdminRoutes(
  admin: FastifyInstance,
  { database }: ServerContext,
): void {
  admin.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  admin.head<MediaRoute>('/media/:name', async (request, reply) => {
    const missingName = await findMissingName(database, [request.params.name]);
    return reply.code(missingName === undefined ? 204 : 404).send();
  });

  admin.put<MediaRoute>('/media/:name', { bodyLimit: MAX_MEDIA_BYTES }, async (request, reply) => {
    const { name } = request.params;
    const content = request.body;
    if (!Buffer.isBuffer(content) || content.length === 0) {
      throw new HttpError(400, 'The body must be non-empty application/octet-stream content');
    }
    const extension = parseMediaExtension(name);
    if (!extension || createMediaName(content, extension) !== name) {
      throw new HttpError(400, `Name ${name} is not the content hash with a supported extension`);
    }
    await insertMedia(database, name, content);
    return reply.code(204).send();
  });
}
