import { type AdminClient, createAdminClient } from '@/server/src/admin/client';
import { parseConfig } from '@/server/src/config';
import { type RunningServer, startServer } from '@/server/src/server';

import { startPushGateway } from '../push-gateway';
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
  gatewayUrl: string;
  adminClient: AdminClient;
  stop(): Promise<void>;
}

/** Migrates the database and starts the real catalog server and the fake push gateway. */
export async function startBackend({
  databaseUrl,
  port = 0,
  host = '127.0.0.1',
  publisherToken = DEV_PUBLISHER_TOKEN,
}: BackendOptions): Promise<Backend> {
  const gateway = await startPushGateway();
  const environment = {
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: String(port),
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    PUBLISHER_TOKEN: publisherToken,
    PUSH_GATEWAY_URL: gateway.url,
    PUSH_IOS_BUNDLE_ID: 'com.example.sirebook',
  };
  let server: RunningServer;
  try {
    server = await startServer(parseConfig(environment));
  } catch (error) {
    await gateway.close();
    throw error;
  }
  const serverUrl = `http://127.0.0.1:${server.port}`;
  return {
    serverUrl,
    port: server.port,
    adminClient: createAdminClient({ serverUrl, token: publisherToken }),
    gatewayUrl: gateway.url,
    async stop() {
      await server.stop();
      await gateway.close();
    },
  };
}
