import fastify, { type FastifyBaseLogger } from 'fastify';
import type { AddressInfo } from 'node:net';

import type { ServerConfig } from './config';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { closeUnusedConnectionsOnShutdown } from './http/connections';
import { createGorushSender } from './push/gorushSender';
import { type PushQueue, startPushQueue } from './push/queue';
import { registerRoutes } from './routes';

// Long enough to upload the largest catalog over a slow connection.
const REQUEST_TIMEOUT_MS = 15 * 60_000;

export interface RunningServer {
  port: number;
  logger: FastifyBaseLogger;
  /** Stops accepting requests, and resolves when requests and push jobs in progress have finished. */
  stop(): Promise<void>;
}

/** Migrates the database and listens. */
export async function startServer(config: ServerConfig): Promise<RunningServer> {
  const app = fastify({
    logger: { level: config.logLevel },
    trustProxy: config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  closeUnusedConnectionsOnShutdown(app);
  const database = createDatabase(config.databaseUrl, app.log);
  let pushQueue: PushQueue | undefined;

  async function stop(): Promise<void> {
    await Promise.all([app.close(), pushQueue?.stop()]);
    await database.close();
  }

  try {
    await migrateDatabase(database, config.databaseUrl, app.log);
    if (config.pushGateway) {
      pushQueue = await startPushQueue(database, createGorushSender(config.pushGateway), app.log);
    }
    registerRoutes(app, { database, pushQueue }, config.publisherToken);
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await stop();
    throw error;
  }
  return { port: (app.server.address() as AddressInfo).port, logger: app.log, stop };
}
