import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { pushRegistrationSchema } from '@/contract/push';

import type { ServerContext } from '../context';
import { findDeviceIds, upsertDevice } from './deviceRepository';
import { createRateLimitStoreClass, deleteExpiredCounters } from './rateLimitStore';
import type { Platform } from './sender';

export const MAX_NEW_TOKENS_PER_ADDRESS = 300;
export const MAX_UPDATES_PER_DEVICE = 30;
const RATE_LIMIT_WINDOW_MS = 60_000;
const DEVICE_KEY_PREFIX = 'device:';
const MAX_BODY_BYTES = 4096;

/** An APNs token is hexadecimal; an FCM token is not. */
function inferPlatform(token: string): Platform {
  return /^[0-9a-f]+$/i.test(token) ? 'ios' : 'android';
}

export async function registerPushRoutes(
  app: FastifyInstance,
  { database }: ServerContext,
): Promise<void> {
  // Only new tokens count against an address, because a carrier NAT gives many phones one address.
  async function getRateLimitKey(request: FastifyRequest): Promise<string> {
    const { token } = pushRegistrationSchema.parse(request.body);
    const [deviceId] = await findDeviceIds(database, [token]);
    return deviceId ? DEVICE_KEY_PREFIX + deviceId : `address:${normalizeIP(request.ip)}`;
  }

  await app.register(rateLimit, {
    global: false,
    hook: 'preHandler',
    store: createRateLimitStoreClass(database),
    timeWindow: RATE_LIMIT_WINDOW_MS,
    keyGenerator: getRateLimitKey,
    max: (_request, key) =>
      key.startsWith(DEVICE_KEY_PREFIX) ? MAX_UPDATES_PER_DEVICE : MAX_NEW_TOKENS_PER_ADDRESS,
  });

  const cleanupTimer = setInterval(() => {
    deleteExpiredCounters(database).catch((error: unknown) =>
      app.log.warn({ err: error }, 'Cannot delete expired rate limit counters'),
    );
  }, RATE_LIMIT_WINDOW_MS);
  app.addHook('onClose', async () => clearInterval(cleanupTimer));

  const routeOptions = { bodyLimit: MAX_BODY_BYTES, config: { rateLimit: {} } };
  app.post('/push/register', routeOptions, async (request, reply) => {
    const registration = pushRegistrationSchema.parse(request.body);
    const platform = registration.platform ?? inferPlatform(registration.token);
    await upsertDevice(database, { ...registration, platform });
    return reply.code(204).send();
  });
}
