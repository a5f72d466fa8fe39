import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

import { pushMessageSchema } from '@/contract/push';

const IOS_PLATFORM = 1;

const notificationSchema = z.looseObject({
  platform: z.literal([1, 2]),
  tokens: z.array(z.string()).min(1).max(500),
  title: z.string(),
  message: z.string(),
  data: z.object({ body: pushMessageSchema }),
});
const pushRequestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });
type PushRequest = z.infer<typeof pushRequestSchema>;

export interface PushDelivery {
  token: string;
  notification: z.infer<typeof notificationSchema>;
}

export interface FakePushGateway {
  url: string;
  /** Successful deliveries, oldest first. */
  deliveries: PushDelivery[];
  /** Failed deliveries and refused requests. */
  getFailureCount(): number;
  /** Reports `error`, such as `Unregistered`, for every delivery to `token`. Null clears it. */
  setTokenError(token: string, error: string | null): void;
  /** While true, `POST /api/push` responds with 503. */
  setRefusing(isRefusing: boolean): void;
  close(): Promise<void>;
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/**
 * Implements Gorush's `POST /api/push` on loopback. In place of APNs and FCM, it relays each
 * delivery as a server-sent event to the subscribers of `GET /events?token=TOKEN`.
 */
export async function startPushGateway(): Promise<FakePushGateway> {
  const deliveries: PushDelivery[] = [];
  const tokenErrors = new Map<string, string | null>();
  const subscriberTokens = new Map<ServerResponse, string | null>();
  let isRefusing = false;
  let failureCount = 0;

  function relayDelivery({ token, notification: { data, title, message } }: PushDelivery): void {
    for (const [subscriber, subscriberToken] of subscriberTokens) {
      if (subscriberToken !== token) continue;
      subscriber.write(`data: ${JSON.stringify({ ...data.body, title, message })}\n\n`);
    }
  }

  function deliverNotifications({ notifications }: PushRequest): object {
    const attempts = notifications.flatMap((notification) =>
      notification.tokens.map((token) => ({ token, notification })),
    );
    const logs = [];
    for (const attempt of attempts) {
      const { token, notification } = attempt;
      const error = tokenErrors.get(token);
      if (error) {
        const platform = notification.platform === IOS_PLATFORM ? 'ios' : 'android';
        logs.push({ type: 'failed-push', platform, token, message: notification.message, error });
      } else {
        deliveries.push(attempt);
        relayDelivery(attempt);
      }
    }
    failureCount += logs.length;
    return { success: 'ok', counts: attempts.length, logs };
  }

  function addSubscriber(response: ServerResponse, token: string | null): void {
    response.writeHead(200, {
      'content-type': 'text/event-stream',
      'cache-control': 'no-store',
      'access-control-allow-origin': '*',
    });
    response.flushHeaders();
    subscriberTokens.set(response, token);
    response.on('close', () => subscriberTokens.delete(response));
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://127.0.0.1');
    if (pathname === '/events') {
      addSubscriber(response, searchParams.get('token'));
    } else if (pathname !== '/api/push') {
      sendJson(response, 404, { code: 404, message: 'Not found' });
    } else if (isRefusing) {
      failureCount += 1;
      sendJson(response, 503, { code: 503, message: 'Unavailable' });
    } else {
      sendJson(response, 200, deliverNotifications(pushRequestSchema.parse(await json(request))));
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) =>
      sendJson(response, 400, { code: 400, message: String(error) }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    deliveries,
    getFailureCount: () => failureCount,
    setTokenError(token, error) {
      tokenErrors.set(token, error);
    },
    setRefusing(nextIsRefusing) {
      isRefusing = nextIsRefusing;
    },
    close() {
      return new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      });
    },
  };
}
