import { gunzipSync } from 'node:zlib';

import { catalogMetaSchema } from '@/contract/catalog';
import { buildBull, buildCatalogDraft, buildTraitValue } from '@/tests/support/server/factories';
import { startTestServer } from '@/tests/support/server/testServer';

const year = new Date().getUTCFullYear();
const draft = buildCatalogDraft();

let server;

beforeEach(async () => {
  server = await startTestServer();
});

describe('GET /catalog/meta', () => {
  test('responds with 404 before the first publish', async () => {
    expect((await server.sendRequest('/catalog/meta')).status).toBe(404);
  });

  test('describes the current version', async () => {
    await server.admin.publishCatalog(draft, null);
    const meta = catalogMetaSchema.parse(await server.getJson('/catalog/meta'));
    expect(meta).toMatchObject({ version: `${year}.1`, bullCount: 1 });
  });

  test('is uncached and open to every origin', async () => {
    await server.admin.publishCatalog(draft, null);
    expect((await server.sendRequest('/catalog/meta')).headers).toMatchObject({
      'cache-control': 'no-store',
      'access-control-allow-origin': '*',
    });
  });
});

describe('GET /catalog/:version', () => {
  test('serves the catalog with catalogVersion stamped on each bull', async () => {
    const { version } = await server.admin.publishCatalog(draft, null);
    expect(await server.getJson(`/catalog/${version}`)).toEqual({
      ...draft,
      bulls: [buildBull({ catalogVersion: version })],
    });
  });

  test('serves immutable gzip content with the sizes in the metadata', async () => {
    const meta = await server.admin.publishCatalog(draft, null);
    const { headers, body } = await server.sendRequest(`/catalog/${meta.version}`, {
      headers: { 'accept-encoding': 'br, gzip' },
    });
    expect(headers['cache-control']).toContain('immutable');
    expect(headers.vary).toBe('Accept-Encoding');
    expect(body).toHaveLength(meta.compressedBytes);
    expect(gunzipSync(body)).toHaveLength(meta.uncompressedBytes);
  });

  test.each([{}, { 'accept-encoding': 'identity' }, { 'accept-encoding': 'gzip;q=0' }])(
    'serves uncompressed content for the headers %j',
    async (headers) => {
      const meta = await server.admin.publishCatalog(draft, null);
      const response = await server.sendRequest(`/catalog/${meta.version}`, { headers });
      expect(response.headers['content-length']).toBe(String(meta.uncompressedBytes));
      expect(JSON.parse(response.body).bulls).toHaveLength(1);
    },
  );

  test('does not cache the 404 of a version that is published later', async () => {
    const path = `/catalog/${year}.1`;
    expect(await server.sendRequest(path)).toMatchObject({
      status: 404,
      headers: { 'cache-control': 'no-store' },
    });
    await server.admin.publishCatalog(draft, null);
    expect((await server.sendRequest(path)).status).toBe(200);
  });

  test('keeps serving a replaced version', async () => {
    const { version } = await server.admin.publishCatalog(draft, null);
    await server.admin.publishCatalog(draft, version);
    expect((await server.sendRequest(`/catalog/${version}`)).status).toBe(200);
  });
});

describe('publish', () => {
  test('makes the next version of the year current', async () => {
    await server.admin.publishCatalog(draft, null);
    await server.admin.publishCatalog(draft, `${year}.1`);
    expect(await server.admin.listCatalogs()).toMatchObject([
      { version: `${year}.2`, isCurrent: true },
      { version: `${year}.1`, isCurrent: false },
    ]);
  });

  test('rejects a baseVersion that is no longer current', async () => {
    await server.admin.publishCatalog(draft, null);
    await expect(server.admin.publishCatalog(draft, null)).rejects.toMatchObject({ status: 409 });
  });

  test.each([
    ['catalog.bulls: Too small', { bulls: [] }],
    ['Duplicate bull id: b1', { bulls: [buildBull(), buildBull()] }],
    ['Duplicate trait key: WW', { traitDefs: [...draft.traitDefs, ...draft.traitDefs] }],
    ['Duplicate bullId and traitKey', { traitValues: [buildTraitValue(), buildTraitValue()] }],
    ['Unknown bullId in traitValues: b9', { traitValues: [buildTraitValue({ bullId: 'b9' })] }],
    ['Unknown traitKey in traitValues: YW', { traitValues: [buildTraitValue({ traitKey: 'YW' })] }],
    [
      '/media/a.webp has not been uploaded',
      { bulls: [buildBull({ photoUrls: ['/media/a.webp'] })] },
    ],
  ])('rejects a catalog with "%s"', async (expectedMessage, overrides) => {
    await expect(server.admin.publishCatalog(buildCatalogDraft(overrides), null)).rejects.toThrow(
      expectedMessage,
    );
    expect(await server.admin.getCurrentCatalog()).toBeNull();
  });
});

describe('rollback', () => {
  beforeEach(async () => {
    await server.admin.publishCatalog(draft, null);
    await server.admin.publishCatalog(draft, `${year}.1`);
  });

  test('defaults to the previous version', async () => {
    await server.admin.rollbackCatalog();
    expect((await server.admin.getCurrentCatalog()).version).toBe(`${year}.1`);
  });

  test('accepts a later version, which undoes a rollback', async () => {
    await server.admin.rollbackCatalog();
    await server.admin.rollbackCatalog(`${year}.2`);
    expect((await server.getJson('/catalog/meta')).version).toBe(`${year}.2`);
  });

  test('never lets a later publish reuse a version', async () => {
    await server.admin.rollbackCatalog();
    expect((await server.admin.publishCatalog(draft, `${year}.1`)).version).toBe(`${year}.3`);
  });

  test('rejects when no version precedes the current one', async () => {
    await server.admin.rollbackCatalog();
    await expect(server.admin.rollbackCatalog()).rejects.toMatchObject({ status: 409 });
  });

  test('keeps the current version when the requested one does not exist', async () => {
    await expect(server.admin.rollbackCatalog('1999.1')).rejects.toMatchObject({ status: 404 });
    expect((await server.getJson('/catalog/meta')).version).toBe(`${year}.2`);
  });
});
