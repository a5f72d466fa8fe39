import { concurrently } from 'concurrently';
import getPort, { portNumbers } from 'get-port';
import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';

import { type Backend, startBackend } from './backend';
import { ensureDatabase } from './database';
import { findLanAddress } from './lanAddress';
import { getDatabaseUrl } from './settings';
import { publishSampleData } from '../sample/publishSampleData';

const DEFAULT_SERVER_PORT = 3000;
const FIRST_METRO_PORT = 8081;
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

/** Returns the first free port from `firstPort` upward. */
function findFreePort(firstPort: number): Promise<number> {
  return getPort({ port: portNumbers(firstPort, firstPort + 100) });
}

/** Resolves when both Metro processes have ended, which Ctrl-C or the exit of either one causes. */
async function runMetroServers(backend: Backend, publisherToken: string): Promise<void> {
  const lanAddress =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
    findLanAddress(networkInterfaces()) ||
    '127.0.0.1';
  const phoneServerUrl = `http://${lanAddress}:${backend.port}`;
  const phonePort = await findFreePort(FIRST_METRO_PORT);
  const previewPort = await findFreePort(phonePort + 1);

  console.log(`
  Browser preview    http://localhost:${previewPort}
  Phone app (Metro)  http://${lanAddress}:${phonePort}
  Catalog server     ${backend.serverUrl} (from a phone: ${phoneServerUrl})
  Fake push gateway  ${backend.gatewayUrl}

  Run the publisher against this server:
  SERVER_URL=${backend.serverUrl} PUBLISHER_TOKEN=${publisherToken} npm run publisher -- catalog list

  Press Ctrl-C to stop.
`);

  const { result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start --port ${phonePort}`,
        env: {
          ...EXPO_ENVIRONMENT,
          EXPO_PUBLIC_SERVER_URL: phoneServerUrl,
          REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        },
      },
      {
        name: 'preview',
        command: `expo start ./dev --web --port ${previewPort}`,
        env: {
          ...EXPO_ENVIRONMENT,
          EXPO_PUBLIC_SERVER_URL: backend.serverUrl,
          EXPO_PUBLIC_PUSH_GATEWAY_URL: backend.gatewayUrl,
          REACT_NATIVE_PACKAGER_HOSTNAME: 'localhost',
        },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  await result.catch(() => {
    throw new Error('Metro exited with an error; see its output above.');
  });
}

async function runDevEnvironment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);

  // The server listens on the local network, so its token must not be one from the repository.
  const publisherToken = process.env.PUBLISHER_TOKEN || randomBytes(16).toString('hex');
  const port = process.env.PORT || (await findFreePort(DEFAULT_SERVER_PORT));
  const backend = await startBackend({ databaseUrl, port, host: '0.0.0.0', publisherToken });
  try {
    if ((await backend.adminClient.listCatalogs()).length === 0) {
      console.log('Publishing the sample data...');
      await publishSampleData(backend.adminClient);
    }
    await runMetroServers(backend, publisherToken);
  } finally {
    await backend.stop();
  }
}

runDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
