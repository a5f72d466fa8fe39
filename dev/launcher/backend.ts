import { type AdminClient, createAdminClient } from '@/server/src/admin/client';
import { parseConfig } from '@/server/src/config';
import { startServer } from '@/server/src/server';

import { DEV_PUBLISHER_TOKEN } from './settings';

export interface BackendOptions {
  databaseUrl: string;
  /** Defaults to a free port. */
  port?: number | string;
  /** Defaults to loopback. Pass a secret `publisherToken` with any other host. */
  host?: string;
  publisherToken?: string;
}

export interface Backend {
  /** The loopback address, whatever `host` is. */
  serverUrl: string;
  port: number;
  adminClient: AdminClient;
  stop(): Promise<void>;
}

/** Migrates the database and starts the real catalog server in this process. */
export async function startBackend({
  databaseUrl,
  port = 0,
  host = '127.0.0.1',
  publisherToken = DEV_PUBLISHER_TOKEN,
}: BackendOptions): Promise<Backend> {
  const server = await startServer(
    parseConfig({
      DATABASE_URL: databaseUrl,
      HOST: host,
      PORT: String(port),
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
      PUBLISHER_TOKEN: publisherToken,
    }),
  );
  const serverUrl = `http://127.0.0.1:${server.port}`;
  return {
    serverUrl,
    port: server.port,
    adminClient: createAdminClient({ serverUrl, token: publisherToken }),
    stop: server.stop,
  };
}
