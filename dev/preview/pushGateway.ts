import { pushMessageSchema } from '@/contract/push';

import { FAKE_PUSH_TOKEN, type FakePush } from '../fakes/push';

/** Delivers the fake gateway's server-sent events to `push` as foreground messages. */
export function connectPushGateway(push: FakePush, gatewayUrl: string): void {
  const events = new EventSource(`${gatewayUrl}/events?token=${FAKE_PUSH_TOKEN}`);
  events.addEventListener('message', (event) => {
    push.receiveMessage(pushMessageSchema.parse(JSON.parse(event.data)));
  });
}
