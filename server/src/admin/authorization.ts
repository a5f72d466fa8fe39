import type { onRequestAsyncHookHandler } from 'fastify';
import { createHash, timingSafeEqual } from 'node:crypto';

import { HttpError } from '../http/errors';

// Digests have equal lengths, so the comparison time does not reveal the token's length either.
function calculateDigest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** An `onRequest` hook runs before Fastify reads the body. */
export function createAuthorizationHook(
  publisherToken: string | undefined,
): onRequestAsyncHookHandler {
  return async (request, reply) => {
    if (publisherToken === undefined) {
      throw new HttpError(404, 'Admin endpoints are off because the server has no PUBLISHER_TOKEN');
    }
    const expectedDigest = calculateDigest(`Bearer ${publisherToken}`);
    if (!timingSafeEqual(calculateDigest(request.headers.authorization ?? ''), expectedDigest)) {
      reply.header('www-authenticate', 'Bearer');
      throw new HttpError(401, "The token does not match the server's PUBLISHER_TOKEN");
    }
  };
}
