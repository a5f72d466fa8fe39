import type { PushMessage } from '@/contract/push';

export type Unsubscribe = () => void;

export interface PushService {
  /** Resolves to true when granted. Prompts only if the user has not decided yet. */
  requestPermission(): Promise<boolean>;
  /** Resolves to the native device token, or null when denied or unavailable. Never prompts. */
  getToken(): Promise<string | null>;
  /** Reports messages received in the foreground. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Reports tapped messages, once each, including the one that launched the app. */
  onOpen(handler: (message: PushMessage) => void): Unsubscribe;
}

export type ReminderKind = 'plan' | 'tank';

export interface Reminder {
  targetId: string;
  title: string;
  body: string;
  at: Date;
}

export interface ReminderService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /**
   * Replaces every pending reminder of `kind`. Ignores past reminders, and keeps only the earliest
   * when there are more than the system allows, so callers repeat it on each launch.
   */
  replaceReminders(kind: ReminderKind, reminders: Reminder[]): Promise<void>;
  /** Reports tapped reminders of `kind`, once each, including the one that launched the app. */
  onOpen(kind: ReminderKind, handler: (targetId: string) => void): Unsubscribe;
}
