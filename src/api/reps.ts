import { type Rep, repListSchema } from '@/contract/reps';

import { getJson } from './client';

export function fetchReps(serverUrl: string, signal?: AbortSignal): Promise<Rep[]> {
  return getJson(`${serverUrl}/reps`, repListSchema, signal);
}
