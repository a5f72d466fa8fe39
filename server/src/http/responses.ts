import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { createGunzip } from 'node:zlib';

import type { GzipJson } from './gzipJson';

export const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

/** Sends the compressed bytes unchanged, or decompresses them for a client without gzip. */
export function sendGzipJson(reply: FastifyReply, json: GzipJson): FastifyReply {
  reply.type('application/json; charset=utf-8').header('vary', 'Accept-Encoding');
  if (negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) {
    return reply.header('content-encoding', 'gzip').send(json.gzipContent);
  }
  return reply
    .header('content-length', json.uncompressedBytes)
    .send(createGunzip().end(json.gzipContent));
}
