import type { PushRegistration } from '@/contract/push';

import { defineKeyValue } from './keyValues';

// These entries are in `catalog.db`: they describe this installation, not the user.

export const hasRequestedPushPermissionEntry = defineKeyValue<boolean>(
  'hasRequestedPushPermission',
);

/** The registration that the server is known to hold. */
export const pushRegistrationEntry = defineKeyValue<PushRegistration>('pushRegistration');

/** The `downloadedAt` of the installed catalog that a data push declared outdated. */
export const outdatedDownloadEntry = defineKeyValue<string>('outdatedDownload');
