import axios from 'axios';

import type { PushRegistration } from '@/contract/push';

import { REQUEST_TIMEOUT_MS } from './client';

export async function postPushRegistration(
  serverUrl: string,
  registration: PushRegistration,
): Promise<void> {
  const { data } = await axios.post<unknown>(`${serverUrl}/push/register`, registration, {
    timeout: REQUEST_TIMEOUT_MS,
  });
  // A captive portal answers any request with status 200 and its own page.
  if (typeof data === 'string' && data.includes('<')) {
    throw new Error('POST /push/register returned an HTML body');
  }
}
