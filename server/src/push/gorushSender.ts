import { z } from 'zod';

import { PUSH_CHANNEL_ID } from '@/contract/push';

import type { PushGatewayConfig } from '../config';
import type { PushNotification, PushSender } from './sender';

const REQUEST_TIMEOUT_MS = 60_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 } as const;
// APNs `BadDeviceToken` is absent: a sandbox/production mismatch causes it for every valid token.
const UNREGISTERED_TOKEN_PATTERN = /Unregistered|NotRegistered|Requested entity was not found/i;

const responseSchema = z.object({
  logs: z.array(z.object({ type: z.string(), token: z.string(), error: z.string() })).nullish(),
});

function buildGorushNotification(notification: PushNotification, iosBundleId: string): object {
  const { platform, tokens, title, body, message } = notification;
  // On Android, `topic` would broadcast to an FCM topic.
  const platformFields =
    platform === 'ios'
      ? { topic: iosBundleId, push_type: 'alert', sound: 'default' }
      : { priority: 'high', android: { notification: { channel_id: PUSH_CHANNEL_ID } } };
  return {
    platform: GORUSH_PLATFORMS[platform],
    tokens,
    title,
    message: body,
    // expo-notifications exposes only the payload's `body` object as `content.data`.
    data: { body: message },
    ...platformFields,
  };
}

/** Gorush reports failures per token only with `core.sync: true` and `log.hide_token: false`. */
export function createGorushSender({ url, iosBundleId }: PushGatewayConfig): PushSender {
  const endpointUrl = `${url.replace(/\/+$/, '')}/api/push`;
  return {
    async send(notifications) {
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          notifications: notifications.map((item) => buildGorushNotification(item, iosBundleId)),
        }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(`Gorush returned HTTP ${response.status}: ${await response.text()}`);
      }
      const { logs } = responseSchema.parse(await response.json());
      return (logs ?? [])
        .filter(({ type }) => type === 'failed-push')
        .map(({ token, error }) => ({
          token,
          reason: error,
          isTokenUnregistered: UNREGISTERED_TOKEN_PATTERN.test(error),
        }));
    },
  };
}
