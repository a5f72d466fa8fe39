import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';
import path from 'node:path';

import type { Database } from './database';
import { acquireLock } from './locks';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

export function migrateDatabase(
  database: Database,
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  // The runner's own lock fails instead of waiting when two instances start together.
  return database.runTransaction(async (transaction) => {
    await acquireLock(transaction, 'migration');
    await runner({
      databaseUrl,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
  });
}
