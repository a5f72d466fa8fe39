import { AUTHORIZATION_HEADER, startTestServer } from '@/tests/support/server/testServer';

import { createAdminClient } from '../src/admin/client';

const ADMIN_ENDPOINTS = [
  ['GET', '/admin/catalogs'],
  ['POST', '/admin/catalogs'],
  ['POST', '/admin/catalogs/rollback'],
  ['HEAD', '/admin/media/0123456789abcdef.webp'],
  ['PUT', '/admin/media/0123456789abcdef.webp'],
  ['GET', '/admin/news'],
  ['POST', '/admin/news'],
  ['DELETE', '/admin/news/n1'],
  ['PUT', '/admin/reps'],
];

async function collectStatuses(server, headers) {
  const responses = await Promise.all(
    ADMIN_ENDPOINTS.map(([method, path]) => server.sendRequest(path, { method, headers })),
  );
  return new Set(responses.map((response) => response.status));
}

test('every admin endpoint responds with 401 without a token', async () => {
  expect(await collectStatuses(await startTestServer(), {})).toEqual(new Set([401]));
});

test('every admin endpoint responds with 404 when PUBLISHER_TOKEN is empty', async () => {
  const server = await startTestServer({ PUBLISHER_TOKEN: '' });
  expect(await collectStatuses(server, AUTHORIZATION_HEADER)).toEqual(new Set([404]));
});

test('the client reports a wrong token, also for a large upload', async () => {
  const server = await startTestServer();
  const client = createAdminClient({ serverUrl: server.url, token: 'wrong' });
  await expect(client.uploadMedia(Buffer.alloc(20_000_000), 'mp4')).rejects.toMatchObject({
    status: 401,
    message: expect.stringContaining('PUBLISHER_TOKEN'),
  });
});

test('rejects an unauthorized request before its body arrives', async () => {
  const server = await startTestServer();
  const response = await server.sendRequest('/admin/catalogs', {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': 1_000_000 },
  });
  expect(response.status).toBe(401);
});

test('admin responses are closed to other origins', async () => {
  const server = await startTestServer();
  const { headers } = await server.sendRequest('/admin/catalogs', {
    headers: { ...AUTHORIZATION_HEADER, origin: 'https://example.com' },
  });
  expect(headers['access-control-allow-origin']).toBeUndefined();
});
