import { setTimeout } from 'node:timers/promises';

import { executeSql } from '@/dev/launcher/database';

const TIMEOUT_MS = 30_000;
const POLLING_INTERVAL_MS = 50;

export async function waitUntil(predicate: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) throw new Error(`Timeout after ${TIMEOUT_MS} ms: ${predicate}`);
    await setTimeout(POLLING_INTERVAL_MS);
  }
}

export function waitUntilJobsComplete(databaseUrl: string) {
  const sql = "SELECT 1 FROM pgboss.job WHERE state <> 'completed'";
  return waitUntil(async () => (await executeSql(databaseUrl, sql)).length === 0);
}
