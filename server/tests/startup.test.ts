import { parseConfig } from '../src/config';
import { buildCatalogDraft } from './support/factories';
import { createTestDatabase, startTestServer } from './support/testServer';

const DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/sirebook';

test.each([
  ['DATABASE_URL', {}],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://127.0.0.1/sirebook' }],
  ['PORT', { DATABASE_URL, PORT: 'eighty' }],
  ['PUBLISHER_TOKEN', { DATABASE_URL, PUBLISHER_TOKEN: 'short' }],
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
