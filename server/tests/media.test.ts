import { createHash, randomBytes } from 'node:crypto';

import { AUTHORIZATION_HEADER, startTestServer } from '@/tests/support/server/testServer';

// Larger than two read chunks.
const video = randomBytes(1_200_000);

let server;
let videoPath;

beforeEach(async () => {
  server = await startTestServer();
  videoPath = await server.admin.uploadMedia(video, 'mp4');
});

afterEach(() => jest.restoreAllMocks());

test('names a file by the SHA-256 of its content', () => {
  const hash = createHash('sha256').update(video).digest('hex');
  expect(videoPath).toBe(`/media/${hash.slice(0, 16)}.mp4`);
});

test('does not upload a file that the server has', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await server.admin.uploadMedia(video, 'mp4');
  expect(fetchSpy.mock.calls.map(([, options]) => options.method)).toEqual(['HEAD']);
});

test('serves the whole file', async () => {
  const { status, headers, body } = await server.sendRequest(videoPath);
  expect(status).toBe(200);
  expect(headers).toMatchObject({ 'content-type': 'video/mp4', 'accept-ranges': 'bytes' });
  expect(body.equals(video)).toBe(true);
});

test.each([
  ['0-1', 0, 1],
  ['524287-524288', 524_287, 524_288],
  ['524288-', 524_288, 1_199_999],
  ['-100', 1_199_900, 1_199_999],
  ['100-9999999', 100, 1_199_999],
])('serves the range bytes=%s', async (range, start, end) => {
  const { status, headers, body } = await server.sendRequest(videoPath, {
    headers: { range: `bytes=${range}` },
  });
  expect([status, headers['content-range']]).toEqual([206, `bytes ${start}-${end}/1200000`]);
  expect(body.equals(video.subarray(start, end + 1))).toBe(true);
});

test('responds with 416 to a range past the end', async () => {
  const response = await server.sendRequest(videoPath, { headers: { range: 'bytes=1200000-' } });
  expect([response.status, response.headers['content-range']]).toEqual([416, 'bytes */1200000']);
});

test('reports the size in response to HEAD', async () => {
  const { headers } = await server.sendRequest(videoPath, { method: 'HEAD' });
  expect(headers['content-length']).toBe('1200000');
});

test.each(['0123456789abcdef.webp', 'page.html'])('responds with 404 for %s', async (name) => {
  expect((await server.sendRequest(`/media/${name}`)).status).toBe(404);
});

test('rejects content that does not match its name', async () => {
  const response = await server.sendRequest('/admin/media/0123456789abcdef.webp', {
    method: 'PUT',
    headers: { ...AUTHORIZATION_HEADER, 'content-type': 'application/octet-stream' },
    body: 'other content',
  });
  expect(response.status).toBe(400);
});
