import { Client } from 'pg';

import { executeSql } from '@/dev/launcher/database';
import { startDatabaseProxy } from '@/tests/support/server/databaseProxy';
import { buildBull, buildCatalogDraft, buildNewsDraft } from '@/tests/support/server/factories';
import {
  addCleanup,
  createTestDatabase,
  startTestGateway,
  startTestServer,
} from '@/tests/support/server/testServer';
import { waitUntil, waitUntilJobsComplete } from '@/tests/support/server/waitUntil';

const LOAD_PATHS = ['/catalog/meta', '/news', '/reps', '/health'];
const CLIENTS_PER_PATH = 4;

let databaseUrl;
let proxy;
let gateway;
let server;
let version;

beforeEach(async () => {
  databaseUrl = (await createTestDatabase()).url;
  proxy = await startDatabaseProxy(databaseUrl);
  gateway = await startTestGateway();
  server = await startTestServer({ ...gateway.environment, DATABASE_URL: proxy.url });
  ({ version } = await server.admin.publishCatalog(buildCatalogDraft(), null));
});

/** Sends requests continuously, and appends each response's status to `statuses`. */
function startLoad() {
  const statuses = [];
  let isRunning = true;
  async function runClient(path) {
    while (isRunning) statuses.push((await server.sendRequest(path)).status);
  }
  const clients = LOAD_PATHS.flatMap((path) =>
    Array.from({ length: CLIENTS_PER_PATH }, () => runClient(path)),
  );
  addCleanup(async () => {
    isRunning = false;
    await Promise.all(clients);
  });

  function waitForStatusRun(expectedStatus) {
    const startIndex = statuses.length;
    return waitUntil(() => {
      const recentStatuses = statuses.slice(startIndex).slice(-50);
      return recentStatuses.filter((status) => status === expectedStatus).length === 50;
    });
  }
  return { statuses, waitForStatusRun };
}

test('responds with 503 during a restart under load, and recovers', async () => {
  const load = startLoad();
  await load.waitForStatusRun(200);
  await proxy.stop();
  await load.waitForStatusRun(503);
  await proxy.restart();
  await load.waitForStatusRun(200);
  expect(new Set(load.statuses)).toEqual(new Set([200, 503]));
});

test('recovers when PostgreSQL terminates its connections, as in a fast shutdown', async () => {
  const load = startLoad();
  await load.waitForStatusRun(200);
  await executeSql(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );
  await load.waitForStatusRun(200);
  expect(load.statuses.filter((status) => status !== 200 && status !== 503)).toEqual([]);
});

test('serves a cached catalog and picture during an outage', async () => {
  const paths = [`/catalog/${version}`, await server.admin.uploadMedia(Buffer.from('x'), 'jpg')];
  for (const path of paths) await server.sendRequest(path);
  await proxy.stop();
  for (const path of paths) expect((await server.sendRequest(path)).status).toBe(200);
});

test('responds with an uncached 503 to an uncached video range during an outage', async () => {
  const videoPath = await server.admin.uploadMedia(Buffer.alloc(2_000_000), 'mp4');
  await server.sendRequest(videoPath, { headers: { range: 'bytes=0-1' } });
  await proxy.stop();
  const response = await server.sendRequest(videoPath, { headers: { range: 'bytes=1500000-' } });
  expect(response).toMatchObject({ status: 503, headers: { 'cache-control': 'no-store' } });
});

test('does not cache the failure to read a catalog', async () => {
  await proxy.stop();
  expect(await server.sendRequest(`/catalog/${version}`)).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5', 'cache-control': 'no-store' },
  });
  await proxy.restart();
  expect((await server.sendRequest(`/catalog/${version}`)).status).toBe(200);
});

test('a connection lost in the middle of a publish leaves the old version', async () => {
  // The publish has switched the current version when it blocks on this table.
  const lockClient = new Client(databaseUrl);
  await lockClient.connect();
  await lockClient.query('BEGIN; LOCK TABLE devices');
  const publishing = server.admin
    .publishCatalog(buildCatalogDraft(), version)
    .catch((error) => error);
  const blockedSql = "SELECT 1 FROM pg_locks WHERE relation = 'devices'::regclass AND NOT granted";
  await waitUntil(async () => (await executeSql(databaseUrl, blockedSql)).length > 0);
  await proxy.stop();
  await lockClient.end();

  expect(await publishing).toMatchObject({ status: 503 });
  await proxy.restart();
  expect(await server.admin.listCatalogs()).toMatchObject([{ version, isCurrent: true }]);
});

test('delivers pushes again after an outage', async () => {
  await server.registerDevice();
  await proxy.stop();
  expect((await server.registerDevice()).status).toBe(503);
  await proxy.restart();
  await server.admin.publishNews(buildNewsDraft());
  await waitUntilJobsComplete(databaseUrl);
  expect(gateway.deliveries).toHaveLength(1);
});

test('of concurrent publishes on two instances, exactly one becomes current', async () => {
  const servers = [server, await startTestServer({ DATABASE_URL: databaseUrl })];
  const names = ['A', 'B', 'C', 'D', 'E', 'F'];
  const outcomes = await Promise.allSettled(
    names.map((name, index) =>
      servers[index % 2].admin.publishCatalog(
        buildCatalogDraft({ bulls: [buildBull({ name })] }),
        version,
      ),
    ),
  );

  const rejectedStatuses = outcomes.flatMap(({ reason }) => (reason ? [reason.status] : []));
  expect(rejectedStatuses).toEqual([409, 409, 409, 409, 409]);
  const acceptedIndex = outcomes.findIndex(({ status }) => status === 'fulfilled');
  for (const { admin } of servers) {
    expect((await admin.getCurrentCatalog()).catalog.bulls).toMatchObject([
      { name: names[acceptedIndex], catalogVersion: outcomes[acceptedIndex].value.version },
    ]);
  }
});
