import { startBackend, type Backend } from '@/dev/launcher/backend';
import type { AdminClient } from '@/server/src/admin/client';

export interface CatalogServer {
  url: string;
  adminClient: AdminClient;
  stop(): Promise<void>;
  /** Starts the stopped server again, on the same port and database. */
  start(): Promise<void>;
}

export async function startCatalogServer(databaseUrl: string): Promise<CatalogServer> {
  let backend: Backend | null = await startBackend({ databaseUrl });
  const { serverUrl, port, adminClient } = backend;
  return {
    url: serverUrl,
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
