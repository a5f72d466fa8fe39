import type { Queryable } from './database';

const LOCK_IDS = { migration: 1, currentCatalog: 2 } as const;

/** Waits for a lock shared by all server instances, and holds it until `transaction` ends. */
export async function acquireLock(
  transaction: Queryable,
  name: keyof typeof LOCK_IDS,
): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock($1)', [LOCK_IDS[name]]);
}
