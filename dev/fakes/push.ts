import type { PushMessage } from '@/contract/push';
import type { PushService } from '@/src/services/notifications';

import { createEmitter } from './emitter';
import { createFakePermission, type PermissionControls } from './permission';

export const FAKE_PUSH_TOKEN = 'dev-push-token';

export interface FakePush extends PushService, PermissionControls {
  /** Rotates the token; null simulates an unreachable push provider. */
  setToken(token: string | null): void;
  /** Delivers `message` in the foreground. */
  receiveMessage(message: PushMessage): void;
  /** Taps `message`. Before the app starts, this is the tap that launches it. */
  openMessage(message: PushMessage): void;
}

export function createFakePush(permission = createFakePermission()): FakePush {
  const receivedMessages = createEmitter<PushMessage>();
  const openedMessages = createEmitter<PushMessage>();
  let currentToken: string | null = FAKE_PUSH_TOKEN;
  return {
    requestPermission: permission.request,
    getToken: async () => (permission.isGranted() ? currentToken : null),
    onMessage: receivedMessages.subscribe,
    onOpen: openedMessages.subscribe,
    ...permission.controls,
    setToken(token) {
      currentToken = token;
    },
    receiveMessage: receivedMessages.emit,
    openMessage: openedMessages.emitOrQueue,
  };
}
