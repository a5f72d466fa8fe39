import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createTemporaryDatabase, type TemporaryDatabase } from '@/dev/launcher/database';
import { DEV_PUBLISHER_TOKEN } from '@/dev/launcher/settings';
import { startPushGateway } from '@/dev/push-gateway';
import { createAdminClient } from '@/server/src/admin/client';
import { parseConfig } from '@/server/src/config';
import { startServer } from '@/server/src/server';

import { buildRegistration } from './factories';

export const AUTHORIZATION_HEADER = { authorization: `Bearer ${DEV_PUBLISHER_TOKEN}` };

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function addCleanup(cleanup: () => Promise<void>) {
  cleanups.push(cleanup);
}

export async function createTestDatabase(): Promise<TemporaryDatabase> {
  const database = await createTemporaryDatabase();
  addCleanup(database.drop);
  return database;
}

/** `environment` holds the variables that connect a server to the gateway. */
export async function startTestGateway() {
  const gateway = await startPushGateway();
  addCleanup(gateway.close);
  const environment = { PUSH_GATEWAY_URL: gateway.url, PUSH_IOS_BUNDLE_ID: 'com.example.sirebook' };
  return { ...gateway, environment };
}

/** Unlike `fetch`, adds no headers and does not decompress the body. */
async function sendRawRequest(url, { body, ...options } = {}) {
  const [response] = await once(request(url, { agent: false, ...options }).end(body), 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

/** Starts a server for the current test, on an empty database unless `DATABASE_URL` is given. */
export async function startTestServer(environment = {}) {
  const databaseUrl = environment.DATABASE_URL ?? (await createTestDatabase()).url;
  const server = await startServer(
    parseConfig({
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'silent',
      PUBLISHER_TOKEN: DEV_PUBLISHER_TOKEN,
      ...environment,
    }),
  );
  let stopping;
  const stop = () => (stopping ??= server.stop());
  addCleanup(stop);

  const url = `http://127.0.0.1:${server.port}`;
  return {
    url,
    databaseUrl,
    stop,
    admin: createAdminClient({ serverUrl: url, token: DEV_PUBLISHER_TOKEN }),
    sendRequest: (path, options) => sendRawRequest(url + path, options),
    registerDevice: (overrides, headers) =>
      sendRawRequest(`${url}/push/register`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(buildRegistration(overrides)),
      }),
    getJson: async (path) => (await fetch(url + path)).json(),
  };
}
