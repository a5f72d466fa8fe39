import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';

import { buildCatalogDraft, buildRegistration } from '@/tests/support/server/factories';
import { createTestDatabase, startTestServer } from '@/tests/support/server/testServer';

import { parseConfig } from '../src/config';

const DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/sirebook';

test.each([
  ['DATABASE_URL', {}],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://127.0.0.1/sirebook' }],
  ['PORT', { DATABASE_URL, PORT: 'eighty' }],
  ['PUBLISHER_TOKEN', { DATABASE_URL, PUBLISHER_TOKEN: 'short' }],
  ['PUSH_IOS_BUNDLE_ID', { DATABASE_URL, PUSH_GATEWAY_URL: 'http://127.0.0.1:8088' }],
])('parseConfig names an invalid %s in %j', (variableName, environment) => {
  expect(() => parseConfig(environment)).toThrow(variableName);
});

test('two instances migrate an empty database at the same time', async () => {
  const environment = { DATABASE_URL: (await createTestDatabase()).url };
  const servers = await Promise.all([startTestServer(environment), startTestServer(environment)]);
  for (const server of servers) expect(await server.getJson('/health')).toEqual({ status: 'ok' });
});

test('a restarted server serves the published catalog', async () => {
  const firstServer = await startTestServer();
  const { version } = await firstServer.admin.publishCatalog(buildCatalogDraft(), null);
  await firstServer.stop();

  const secondServer = await startTestServer({ DATABASE_URL: firstServer.databaseUrl });
  expect((await secondServer.admin.getCurrentCatalog()).version).toBe(version);
});

test('stop lets a request in progress finish, then closes its keep-alive connection', async () => {
  const server = await startTestServer();
  const pendingRequest = request(`${server.url}/push/register`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  const stopping = server.stop();
  pendingRequest.end(JSON.stringify(buildRegistration()));
  const [response] = await once(pendingRequest, 'response');
  response.resume();

  expect(response.statusCode).toBe(204);
  await stopping;
});

test('stop closes a connection that never sent a request', async () => {
  const server = await startTestServer();
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket, 'connect');
  await server.getJson('/health');

  await Promise.all([server.stop(), once(socket, 'close')]);

  expect(socket.destroyed).toBe(true);
});
