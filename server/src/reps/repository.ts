import type { Rep } from '@/contract/reps';

import type { Queryable } from '../db/database';

export async function getRepListRevision(database: Queryable): Promise<number> {
  const [row] = await database.query<{ revision: number }>('SELECT revision FROM rep_list');
  return row?.revision ?? 0;
}

export async function listReps(database: Queryable): Promise<Rep[]> {
  const [row] = await database.query<{ reps: Rep[] }>('SELECT reps FROM rep_list');
  return row?.reps ?? [];
}

export async function replaceReps(database: Queryable, reps: Rep[]): Promise<void> {
  await database.query('UPDATE rep_list SET reps = $1, revision = revision + 1', [
    JSON.stringify(reps),
  ]);
}
