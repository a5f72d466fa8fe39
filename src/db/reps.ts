import type { Rep } from '@/contract/reps';

import { defineCachedResponse } from './cachedResponse';
import { defineKeyValue } from './keyValues';

/** In `catalog.db`: the last response of `GET /reps`. */
export const repsEntry = defineCachedResponse<Rep[]>('reps');

/** In `user.db`: the id of the rep whom the user asks about bulls. */
export const chosenRepIdEntry = defineKeyValue<string>('chosenRepId');
