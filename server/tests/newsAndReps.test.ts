import { newsFeedSchema } from '@/contract/news';
import { buildRep } from '@/tests/factories/reps';
import { buildNewsDraft } from '@/tests/support/server/factories';
import { startTestServer } from '@/tests/support/server/testServer';

let server;

beforeEach(async () => {
  server = await startTestServer();
});

describe('news', () => {
  test('serves each translation under the same id', async () => {
    const { id } = await server.admin.publishNews(buildNewsDraft());
    expect(await server.getJson('/news?lang=en')).toMatchObject([{ id, title: 'Spring sires' }]);
    expect(newsFeedSchema.parse(await server.getJson('/news?lang=es'))).toMatchObject([
      { id, lang: 'es', title: 'Toros de primavera', imageUrl: null },
    ]);
  });

  test('omits an item that has no translation in lang', async () => {
    await server.admin.publishNews(buildNewsDraft());
    expect(await server.getJson('/news?lang=pt')).toEqual([]);
  });

  test('orders items by publishedAt, newest first', async () => {
    const newer = await server.admin.publishNews(buildNewsDraft());
    const older = await server.admin.publishNews(
      buildNewsDraft({ publishedAt: '2020-01-01T00:00:00Z' }),
    );
    expect(await server.getJson('/news')).toMatchObject([{ id: newer.id }, { id: older.id }]);
  });

  test('stores quotes and markup as text', async () => {
    const text = { title: "O'Brien'); --", body: '<b>"$1"</b> \\ 🐂' };
    await server.admin.publishNews({ translations: { en: text } });
    expect(await server.getJson('/news')).toMatchObject([text]);
  });

  test('deletes an item', async () => {
    const { id } = await server.admin.publishNews(buildNewsDraft());
    await server.admin.deleteNews(id);
    expect(await server.admin.listNews()).toEqual([]);
  });

  test('responds with 404 to the deletion of an unknown id', async () => {
    await expect(server.admin.deleteNews('n9')).rejects.toMatchObject({ status: 404 });
  });

  test('rejects an item without English', async () => {
    const translations = { es: { title: 'Hola', body: 'Texto' } };
    await expect(server.admin.publishNews({ translations })).rejects.toThrow('translations.en');
  });

  test('rejects an image that was not uploaded', async () => {
    const draft = buildNewsDraft({ imageUrl: '/media/0123456789abcdef.jpg' });
    await expect(server.admin.publishNews(draft)).rejects.toThrow('has not been uploaded');
  });

  test('reports that no push was queued without a gateway', async () => {
    expect((await server.admin.publishNews(buildNewsDraft())).isPushQueued).toBe(false);
  });
});

describe('reps', () => {
  test('serves an empty list before the first import', async () => {
    expect(await server.getJson('/reps')).toEqual([]);
  });

  test('replaces the whole list', async () => {
    const reps = [buildRep({ id: 'r2', postalCodes: ['01002'], stateCodes: ['MA'] })];
    await server.admin.replaceReps([buildRep()]);
    await server.admin.replaceReps(reps);
    expect(await server.getJson('/reps')).toEqual(reps);
  });

  test('keeps the list when the replacement has a duplicate id', async () => {
    await server.admin.replaceReps([buildRep()]);
    const duplicates = [buildRep({ id: 'r2' }), buildRep({ id: 'r2' })];
    await expect(server.admin.replaceReps(duplicates)).rejects.toThrow('Duplicate rep id: r2');
    expect(await server.getJson('/reps')).toEqual([buildRep()]);
  });
});

describe('an instance that has cached a response', () => {
  let otherServer;

  beforeEach(async () => {
    otherServer = await startTestServer({ DATABASE_URL: server.databaseUrl });
  });

  test('omits an item that another instance deleted', async () => {
    const { id } = await otherServer.admin.publishNews(buildNewsDraft());
    expect(await server.getJson('/news')).toHaveLength(1);
    await otherServer.admin.deleteNews(id);
    expect(await server.getJson('/news')).toEqual([]);
  });

  test('serves the reps that another instance imported', async () => {
    expect(await server.getJson('/reps')).toEqual([]);
    await otherServer.admin.replaceReps([buildRep()]);
    expect(await server.getJson('/reps')).toEqual([buildRep()]);
  });
});
