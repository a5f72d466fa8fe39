import { openSettings, openURL } from 'expo-linking';

import type { LinkService } from '@/src/services/sharing';

export function createLinkService(): LinkService {
  return {
    async openUrl(url) {
      // `canOpenURL` is false for any scheme that the app does not declare, so it is not asked.
      await openURL(url);
    },
    openSystemSettings: openSettings,
  };
}
