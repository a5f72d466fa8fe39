import { Mutex } from 'async-mutex';

import type { PushRegistration } from '@/contract/push';
import { postPushRegistration } from '@/src/api/push';
import type { Database } from '@/src/db/database';
import { hasRequestedPushPermissionEntry, pushRegistrationEntry } from '@/src/db/push';
import type { PushService } from '@/src/services/notifications';

/** `noToken` means that permission is denied or the push provider is unavailable. */
export type PushStatus = 'registered' | 'noToken' | 'failed';

interface PushContext {
  serverUrl: string;
  push: PushService;
  catalogDatabase: Database;
}

type PushPreferences = Omit<PushRegistration, 'token'>;

// Concurrent requests could reach the server out of order and leave it with older preferences.
const registrationMutex = new Mutex();

/** Android can prompt again after a denial, so only the user's tap repeats the request. */
async function requestPermissionOnce({ push, catalogDatabase }: PushContext): Promise<void> {
  if (await hasRequestedPushPermissionEntry.read(catalogDatabase)) return;
  await push.requestPermission();
  await hasRequestedPushPermissionEntry.write(catalogDatabase, true);
}

async function sendRegistration(
  { serverUrl, catalogDatabase }: PushContext,
  registration: PushRegistration,
): Promise<PushStatus> {
  const storedRegistration = await pushRegistrationEntry.read(catalogDatabase);
  if (JSON.stringify(storedRegistration) === JSON.stringify(registration)) return 'registered';
  // The server can apply a request whose response is lost, so its state is unknown until success.
  await pushRegistrationEntry.write(catalogDatabase, null);
  try {
    await postPushRegistration(serverUrl, registration);
  } catch {
    return 'failed';
  }
  await pushRegistrationEntry.write(catalogDatabase, registration);
  return 'registered';
}

/**
 * Sends the device token and `preferences` unless the server already holds them. Aborting `signal`
 * skips an attempt that is still queued.
 */
export function registerPush(
  context: PushContext,
  preferences: PushPreferences,
  signal?: AbortSignal,
): Promise<PushStatus> {
  return registrationMutex.runExclusive(async () => {
    if (signal?.aborted) return 'failed';
    if (preferences.notifyNews || preferences.notifyData) await requestPermissionOnce(context);
    const token = await context.push.getToken();
    return token === null ? 'noToken' : sendRegistration(context, { token, ...preferences });
  });
}
