import type { Rep } from '@/contract/reps';

import type { Queryable } from '../db/database';

export async function replaceReps(database: Queryable, reps: Rep[]): Promise<void> {
  await database.query('UPDATE rep_list SET reps = $1', [JSON.stringify(reps)]);
}
