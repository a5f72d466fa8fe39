import type { PushMessage, PushRegistration } from '@/contract/push';

export type Platform = NonNullable<PushRegistration['platform']>;

export interface PushText {
  title: string;
  body: string;
}

/** One text for up to `MAX_BATCH_SIZE` devices of one platform. */
export interface PushNotification extends PushText {
  platform: Platform;
  tokens: string[];
  message: PushMessage;
}

export interface PushFailure {
  token: string;
  reason: string;
  /** True when the platform reports that the token will never work again. */
  isTokenUnregistered: boolean;
}

/** FCM's limit on the tokens of one multicast message. */
export const MAX_BATCH_SIZE = 500;

export interface PushSender {
  /** Resolves to the deliveries that failed. Rejects when the request as a whole failed. */
  send(notifications: PushNotification[]): Promise<PushFailure[]>;
}
