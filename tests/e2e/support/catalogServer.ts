import { startBackend, type Backend } from '@/dev/launcher/backend';
import type { AdminClient } from '@/server/src/admin/client';

export interface CatalogServer {
  url: string;
  /** Relays the server's push messages to the page, until the first `stop`. */
  pushGatewayUrl: string;
  adminClient: AdminClient;
  stop(): Promise<void>;
  /** Starts the stopped server again, on the same port and database. */
  start(): Promise<void>;
}

export async function startCatalogServer(databaseUrl: string): Promise<CatalogServer> {
  let backend: Backend | null = await startBackend({ databaseUrl });
  const { serverUrl, port, adminClient, gatewayUrl } = backend;
  return {
    url: serverUrl,
    pushGatewayUrl: gatewayUrl,
    adminClient,
    async stop() {
      await backend?.stop();
      backend = null;
    },
    async start() {
      backend = await startBackend({ databaseUrl, port });
    },
  };
}
