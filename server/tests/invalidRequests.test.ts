import fc from 'fast-check';

import { buildRep } from '@/tests/factories/reps';
import { AUTHORIZATION_HEADER, startTestServer } from '@/tests/support/server/testServer';

const JSON_HEADERS = { ...AUTHORIZATION_HEADER, 'content-type': 'application/json' };
const JSON_ENDPOINTS = [
  ['POST', '/push/register'],
  ['POST', '/admin/catalogs'],
  ['POST', '/admin/catalogs/rollback'],
  ['POST', '/admin/news'],
  ['PUT', '/admin/reps'],
];

let server;

beforeEach(async () => {
  server = await startTestServer();
});

async function collectStatuses(options) {
  const responses = await Promise.all(
    JSON_ENDPOINTS.map(([method, path]) => server.sendRequest(path, { method, ...options })),
  );
  return [...new Set(responses.map(({ status }) => status))];
}

test.each(['', '{"token":', 'null', '{"__proto__":{"version":"1"}}'])(
  'every JSON endpoint responds with 400 to the body %j',
  async (body) => {
    expect(await collectStatuses({ headers: JSON_HEADERS, body })).toEqual([400]);
  },
);

test('every JSON endpoint responds with 415 to another content type', async () => {
  const headers = { ...JSON_HEADERS, 'content-type': 'application/xml' };
  expect(await collectStatuses({ headers, body: '<a/>' })).toEqual([415]);
});

test('every JSON endpoint responds with 413 before an oversized body arrives', async () => {
  const headers = { ...JSON_HEADERS, 'content-length': 300 * 1024 * 1024 };
  expect(await collectStatuses({ headers })).toEqual([413]);
});

test('no JSON value causes a server error', async () => {
  const property = fc.asyncProperty(fc.json(), async (body) => {
    const statuses = await collectStatuses({ headers: JSON_HEADERS, body });
    expect(Math.max(...statuses)).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('the client refuses a media file above 50 MB with its size', async () => {
  const upload = server.admin.uploadMedia(Buffer.alloc(50 * 1024 * 1024 + 1), 'mp4');
  await expect(upload).rejects.toThrow('52428801 bytes');
});

test('responds with 413 to a media file above 50 MB', async () => {
  const response = await server.sendRequest('/admin/media/0123456789abcdef.mp4', {
    method: 'PUT',
    headers: {
      ...AUTHORIZATION_HEADER,
      'content-type': 'application/octet-stream',
      'content-length': 50 * 1024 * 1024 + 1,
    },
  });
  expect(response.status).toBe(413);
});

test('responds with 400 to text that PostgreSQL cannot store', async () => {
  const replacement = server.admin.replaceReps([buildRep({ name: 'A\u0000B' })]);
  await expect(replacement).rejects.toMatchObject({ status: 400 });
});

test('responds with 4xx to malformed URLs', async () => {
  const paths = [
    '/catalog/%00',
    '/catalog/%E0%A4%A',
    `/catalog/${'9'.repeat(500)}`,
    '/media/..%2Fpackage.json',
    '/news?lang=fr',
    '/news?lang=en&lang=es',
  ];
  for (const path of paths) {
    expect(`${(await server.sendRequest(path)).status} ${path}`).toMatch(/^4\d\d /);
  }
});

test('responds with 431 to oversized headers', async () => {
  const response = await server.sendRequest('/reps', { headers: { cookie: 'a'.repeat(20_000) } });
  expect(response.status).toBe(431);
});
