import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import type { Reminder, ReminderKind, ReminderService } from '@/src/services/notifications';

import {
  hasNotificationPermission,
  REMINDER_CHANNEL_ID,
  requestNotificationPermission,
  subscribeToTaps,
} from './notifications';

/** iOS keeps 64 pending notifications per app. */
const MAX_PENDING_COUNTS: Record<ReminderKind, number> = { plan: 52, tank: 12 };
/** iOS truncates the time to seconds and rejects a trigger that is not in the future. */
const MIN_LEAD_TIME_MS = 5_000;

async function cancelReminders(kind: ReminderKind): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(`${kind}:`)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

async function scheduleReminders(kind: ReminderKind, reminders: Reminder[]): Promise<void> {
  const earliestReminders = reminders
    .filter((reminder) => reminder.at.getTime() > Date.now() + MIN_LEAD_TIME_MS)
    .sort((first, second) => first.at.getTime() - second.at.getTime())
    .slice(0, MAX_PENDING_COUNTS[kind]);

  for (const { targetId, title, body, at } of earliestReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: `${kind}:${randomUUID()}`,
      content: { title, body, sound: true, data: { kind, id: targetId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  }
}

export function createReminderService(): ReminderService {
  // Overlapping replacements would each cancel the old reminders and then both schedule.
  const mutex = new Mutex();
  return {
    hasPermission: hasNotificationPermission,
    requestPermission: requestNotificationPermission,
    replaceReminders: (kind, reminders) =>
      mutex.runExclusive(async () => {
        await cancelReminders(kind);
        if (await hasNotificationPermission()) await scheduleReminders(kind, reminders);
      }),
    onOpen: (kind, handler) =>
      subscribeToTaps(z.object({ kind: z.literal(kind), id: z.string() }), ({ id }) => handler(id)),
  };
}
