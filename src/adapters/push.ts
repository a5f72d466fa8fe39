import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';

import { pushMessageSchema } from '@/contract/push';
import type { PushService } from '@/src/services/notifications';

import {
  hasNotificationPermission,
  requestNotificationPermission,
  subscribeToTaps,
} from './notifications';
import { withTimeout } from './timeout';

export const TOKEN_TIMEOUT_MS = 10_000;

async function getToken(): Promise<string | null> {
  try {
    if (!(await hasNotificationPermission())) return null;
    return (await withTimeout(getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS)).data;
  } catch {
    // Android rejects without google-services.json, and iOS hangs offline. Callers retry later.
    return null;
  }
}

export function createPushService(): PushService {
  return {
    requestPermission: requestNotificationPermission,
    getToken,
    onMessage(handler) {
      const subscription = addNotificationReceivedListener(({ request }) => {
        const result = pushMessageSchema.safeParse(request.content.data);
        if (result.success) handler(result.data);
      });
      return () => subscription.remove();
    },
    onOpen: (handler) => subscribeToTaps(pushMessageSchema, handler),
  };
}
