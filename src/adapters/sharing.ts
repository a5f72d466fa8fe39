import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '@/src/services/sharing';

import { getErrorCode } from './errorCode';

export function createSharingService(): SharingService {
  return {
    async shareText({ title, message }) {
      // Android takes the email subject from `title`, and iOS from `subject`.
      await Share.share({ title, message }, { subject: title, dialogTitle: title });
    },
    async shareFile({ uri, mimeType, title }) {
      try {
        await shareAsync(uri, { mimeType, dialogTitle: title });
      } catch (error) {
        // Android rejects a second tap while the first share sheet is opening.
        if (getErrorCode(error) !== 'ERR_SHARING_IN_PROGRESS') throw error;
      }
    },
  };
}
