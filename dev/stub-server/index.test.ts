import { startStubServer, type StubServer } from '.';

const catalog = {
  bulls: [{ id: 'b1', name: 'Ridge', catalogVersion: '2027.4' }],
  traitValues: [],
  traitDefs: [],
};
const registration = { token: 'abc', lang: 'es', notifyNews: true, notifyData: false };

let server: StubServer;

beforeEach(async () => {
  server = await startStubServer({ catalog });
});

afterEach(() => server.close());

async function getJson(path) {
  return (await fetch(server.url + path)).json();
}

test('derives the metadata from the catalog', async () => {
  expect(await getJson('/catalog/meta')).toMatchObject({ version: '2027.4', bullCount: 1 });
});

test('serves only the current catalog version', async () => {
  expect(await getJson('/catalog/2027.4')).toEqual(catalog);
  expect((await fetch(`${server.url}/catalog/2027.3`)).status).toBe(404);
});

test('filters news by lang', async () => {
  server.setNews([
    { id: 'n1', lang: 'en' },
    { id: 'n1', lang: 'es' },
  ]);
  expect(await getJson('/news?lang=es')).toEqual([{ id: 'n1', lang: 'es' }]);
});

test('records a push registration', async () => {
  await fetch(`${server.url}/push/register`, {
    method: 'POST',
    body: JSON.stringify(registration),
  });
  expect(server.pushRegistrations).toEqual([registration]);
});

test('refuses only the path with the fault', async () => {
  server.setFault('/reps', { type: 'refuse', status: 500 });
  expect((await fetch(`${server.url}/reps`)).status).toBe(500);
  expect((await fetch(`${server.url}/catalog/meta`)).status).toBe(200);
});

test('cuts off the body at byteOffset', async () => {
  server.setFault('/catalog/:version', { type: 'cut-off', byteOffset: 10 });
  const response = await fetch(`${server.url}/catalog/2027.4`);
  await expect(response.text()).rejects.toThrow('terminated');
});

test('stalls until the client aborts', async () => {
  server.setFault('*', { type: 'stall' });
  const request = fetch(`${server.url}/reps`, { signal: AbortSignal.timeout(100) });
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('responds with captive portal HTML and status 200', async () => {
  server.setFault('*', { type: 'captive-portal' });
  const response = await fetch(`${server.url}/reps`);
  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'text/html']);
});
