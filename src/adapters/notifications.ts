import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import type { ZodType } from 'zod';

import { getLocalizedText, languageSchema, type LocalizedText } from '@/contract/languages';
import { PUSH_CHANNEL_ID } from '@/contract/push';
import type { Unsubscribe } from '@/src/services/notifications';

export const REMINDER_CHANNEL_ID = 'reminders';

/** Android shows these in the system settings, so they follow the system language. */
const CHANNEL_NAMES: Record<string, LocalizedText> = {
  [PUSH_CHANNEL_ID]: {
    en: 'News and catalog updates',
    es: 'Noticias y actualizaciones del catálogo',
    pt: 'Notícias e atualizações do catálogo',
  },
  [REMINDER_CHANNEL_ID]: { en: 'Reminders', es: 'Recordatorios', pt: 'Lembretes' },
};

const handledTapIds = new Set<string>();

export function showForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** Creates or renames the Android channels. Does nothing on iOS. */
async function ensureChannels(): Promise<void> {
  const language = languageSchema.catch('en').parse(getLocales()[0]?.languageCode);
  for (const [channelId, names] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: getLocalizedText(names, language),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Never prompts. Also creates the channels, since Android 12 and older grant without a request. */
export async function hasNotificationPermission(): Promise<boolean> {
  await ensureChannels();
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function requestNotificationPermission(): Promise<boolean> {
  // Android 13 prompts only once a channel exists. It also reports `denied` before the first
  // prompt, so the status cannot select whether to ask; the system skips a decided prompt itself.
  await ensureChannels();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Reports each tap whose data matches `schema` once, including the tap that launched the app. */
export function subscribeToTaps<Data>(
  schema: ZodType<Data>,
  handler: (data: Data) => void,
): Unsubscribe {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    const { identifier, content } = notification.request;
    const result = schema.safeParse(content.data);
    if (!result.success || handledTapIds.has(identifier)) return;
    handledTapIds.add(identifier);
    Notifications.clearLastNotificationResponse();
    handler(result.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
