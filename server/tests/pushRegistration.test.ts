import { executeSql } from '@/dev/launcher/database';
import { startTestServer } from '@/tests/support/server/testServer';

import { MAX_NEW_TOKENS_PER_ADDRESS, MAX_UPDATES_PER_DEVICE } from '../src/push/routes';

// Documentation addresses (RFC 5737), used only as header values.
const CARRIER_HEADERS = { 'x-forwarded-for': '203.0.113.7' };
const OTHER_CLIENT_HEADERS = { 'x-forwarded-for': '198.51.100.9' };

function listDevices(server) {
  return executeSql(server.databaseUrl, 'SELECT * FROM devices');
}

async function exhaustAddressLimit(server) {
  for (let index = 0; index < MAX_NEW_TOKENS_PER_ADDRESS; index += 1) {
    const { status } = await server.registerDevice({ token: `token-${index}` }, CARRIER_HEADERS);
    expect(status).toBe(204);
  }
}

test('updates the device when its token registers again', async () => {
  const server = await startTestServer();
  await server.registerDevice({ lang: 'en' });
  await server.registerDevice({ lang: 'pt', notifyNews: false });
  expect(await listDevices(server)).toMatchObject([{ lang: 'pt', notify_news: false }]);
});

test.each([
  ['ios', 'a1'.repeat(32)],
  ['android', 'dQw4:APA91bH'],
])('infers the platform %s from the token', async (platform, token) => {
  const server = await startTestServer();
  await server.registerDevice({ token });
  expect(await listDevices(server)).toMatchObject([{ platform }]);
});

test('names the invalid field', async () => {
  const server = await startTestServer();
  const { status, body } = await server.registerDevice({ lang: 'fr' });
  expect([status, JSON.parse(body).message]).toEqual([400, expect.stringMatching(/^lang: /)]);
});

test('answers the CORS preflight', async () => {
  const server = await startTestServer();
  const response = await server.sendRequest('/push/register', {
    method: 'OPTIONS',
    headers: { origin: 'http://localhost:8082', 'access-control-request-method': 'POST' },
  });
  expect(response).toMatchObject({ status: 204, headers: { 'access-control-allow-origin': '*' } });
});

test('limits the updates of one device', async () => {
  const server = await startTestServer();
  await server.registerDevice();
  for (let index = 0; index < MAX_UPDATES_PER_DEVICE; index += 1) await server.registerDevice();
  expect((await server.registerDevice()).status).toBe(429);
});

test('ignores X-Forwarded-For from a peer outside TRUSTED_PROXIES', async () => {
  const server = await startTestServer({ TRUSTED_PROXIES: '10.0.0.0/8' });
  await exhaustAddressLimit(server);
  expect((await server.registerDevice({}, OTHER_CLIENT_HEADERS)).status).toBe(429);
});

describe('after an address reaches its limit of new tokens', () => {
  let server;

  beforeEach(async () => {
    server = await startTestServer();
    await exhaustAddressLimit(server);
  });

  test('another instance also refuses a new token, with Retry-After', async () => {
    const otherServer = await startTestServer({ DATABASE_URL: server.databaseUrl });
    const { status, headers } = await otherServer.registerDevice({}, CARRIER_HEADERS);
    expect(status).toBe(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  test('a known device at that address is accepted', async () => {
    expect((await server.registerDevice({ token: 'token-0' }, CARRIER_HEADERS)).status).toBe(204);
  });

  test('another client behind the same proxy is accepted', async () => {
    expect((await server.registerDevice({}, OTHER_CLIENT_HEADERS)).status).toBe(204);
  });

  test('a new token is accepted in the next window', async () => {
    await executeSql(server.databaseUrl, 'UPDATE rate_limits SET expires_at = now()');
    expect((await server.registerDevice({}, CARRIER_HEADERS)).status).toBe(204);
  });
});
