import { executeSql } from '@/dev/launcher/database';
import { buildCatalogDraft, buildNewsDraft } from '@/tests/support/server/factories';
import { startTestGateway, startTestServer } from '@/tests/support/server/testServer';
import { waitUntil, waitUntilJobsComplete } from '@/tests/support/server/waitUntil';

let gateway;
let server;

beforeEach(async () => {
  gateway = await startTestGateway();
  server = await startTestServer(gateway.environment);
});

function listDeliveredTokens() {
  return gateway.deliveries.map(({ token }) => token).sort();
}

async function publishAndDeliverNews(draft = buildNewsDraft()) {
  const result = await server.admin.publishNews(draft);
  await waitUntilJobsComplete(server.databaseUrl);
  return result;
}

async function publishNewsUntilFailure() {
  const result = await server.admin.publishNews(buildNewsDraft());
  await waitUntil(() => gateway.getFailureCount() > 0);
  return result;
}

function startSecondServer() {
  return startTestServer({ ...gateway.environment, DATABASE_URL: server.databaseUrl });
}

test.each([
  ['ios', { platform: 1, topic: 'com.example.sirebook', push_type: 'alert', sound: 'default' }],
  ['android', { platform: 2, priority: 'high', android: { notification: { channel_id: 'news' } } }],
])("sends Gorush's %s payload", async (platform, expectedFields) => {
  await server.registerDevice({ token: 'a', platform });
  const { id, isPushQueued } = await publishAndDeliverNews();
  expect(isPushQueued).toBe(true);
  expect(gateway.deliveries[0].notification).toEqual({
    tokens: ['a'],
    title: 'Spring sires',
    message: 'Twelve new bulls.',
    data: { body: { type: 'news', id } },
    ...expectedFields,
  });
});

test("uses each device's language, and English without a translation", async () => {
  await server.registerDevice({ token: 'es', lang: 'es' });
  await server.registerDevice({ token: 'pt', lang: 'pt' });
  await publishAndDeliverNews();
  const titles = gateway.deliveries.map(({ token, notification }) => [token, notification.title]);
  expect(Object.fromEntries(titles)).toEqual({ es: 'Toros de primavera', pt: 'Spring sires' });
});

test('shortens a long body without splitting a character', async () => {
  await server.registerDevice();
  await publishAndDeliverNews({ translations: { en: { title: 'Sale', body: '🐂'.repeat(500) } } });
  expect(gateway.deliveries[0].notification.message).toBe(`${'🐂'.repeat(160)}…`);
});

test('sends each message type only to the devices that opted in', async () => {
  await server.registerDevice({ token: 'news-only', notifyData: false });
  await server.registerDevice({ token: 'data-only', notifyNews: false });
  const { version } = await server.admin.publishCatalog(buildCatalogDraft(), null);
  const { id } = await publishAndDeliverNews();
  const messages = gateway.deliveries.map(({ token, notification }) => [token, notification.data]);
  expect(messages.sort()).toEqual([
    ['data-only', { body: { type: 'data', id: version } }],
    ['news-only', { body: { type: 'news', id } }],
  ]);
});

test('announces a rollback', async () => {
  const { version } = await server.admin.publishCatalog(buildCatalogDraft(), null);
  await server.admin.publishCatalog(buildCatalogDraft(), version);
  await server.registerDevice();
  await server.admin.rollbackCatalog();
  await waitUntilJobsComplete(server.databaseUrl);
  expect(gateway.deliveries).toMatchObject([{ notification: { data: { body: { id: version } } } }]);
});

test('does not publish when the jobs cannot be enqueued', async () => {
  await server.registerDevice();
  await executeSql(server.databaseUrl, 'ALTER TABLE pgboss.job ADD CHECK (false)');
  await expect(server.admin.publishCatalog(buildCatalogDraft(), null)).rejects.toThrow();
  expect(await server.admin.listCatalogs()).toEqual([]);
});

test('two instances send to each device of several batches once', async () => {
  await startSecondServer();
  await executeSql(
    server.databaseUrl,
    `INSERT INTO devices (token, platform, lang, notify_news, notify_data)
     SELECT 'token-' || n, 'android', 'en', true, true FROM generate_series(1, 5001) AS n`,
  );
  await publishAndDeliverNews();
  expect([gateway.deliveries.length, new Set(listDeliveredTokens()).size]).toEqual([5001, 5001]);
});

test.each(['Unregistered', 'Requested entity was not found.'])(
  'deletes a token that fails with "%s"',
  async (error) => {
    await server.registerDevice({ token: 'expired' });
    await server.registerDevice({ token: 'live' });
    gateway.setTokenError('expired', error);
    await publishAndDeliverNews();
    const devices = await executeSql(server.databaseUrl, 'SELECT token FROM devices');
    expect(devices).toEqual([{ token: 'live' }]);
  },
);

test('retries only the devices whose delivery failed', async () => {
  await server.registerDevice({ token: 'a' });
  await server.registerDevice({ token: 'b' });
  gateway.setTokenError('b', 'ServiceUnavailable');
  await publishNewsUntilFailure();
  gateway.setTokenError('b', null);
  await waitUntilJobsComplete(server.databaseUrl);
  expect(listDeliveredTokens()).toEqual(['a', 'b']);
});

test('retries a refused batch after a server restart', async () => {
  await server.registerDevice({ token: 'a' });
  gateway.setRefusing(true);
  await publishNewsUntilFailure();
  await server.stop();
  gateway.setRefusing(false);
  await startSecondServer();
  await waitUntilJobsComplete(server.databaseUrl);
  expect(listDeliveredTokens()).toEqual(['a']);
});

test('drops the pending push of a deleted news item', async () => {
  await server.registerDevice();
  gateway.setRefusing(true);
  const { id } = await publishNewsUntilFailure();
  await server.admin.deleteNews(id);
  gateway.setRefusing(false);
  await waitUntilJobsComplete(server.databaseUrl);
  expect(gateway.deliveries).toEqual([]);
});

test("the fake gateway relays a delivery to the token's event stream", async () => {
  await server.registerDevice({ token: 'preview' });
  const response = await fetch(`${gateway.url}/events?token=preview`);
  const { id } = await publishAndDeliverNews();
  const reader = response.body.getReader();
  const eventText = Buffer.from((await reader.read()).value).toString();
  await reader.cancel();
  expect(JSON.parse(eventText.replace('data: ', ''))).toMatchObject({ type: 'news', id });
});
