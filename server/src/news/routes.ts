import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { type Language, languageSchema } from '@/contract/languages';
import type { NewsItem } from '@/contract/news';

import { newsDraftSchema, type NewsPublishResult, type NewsRecord } from '../admin/schemas';
import type { ServerContext } from '../context';
import { deleteNews, findNewsByIds, insertNews, listNewestIds, listNews } from './repository';
import { HttpError } from '../http/errors';
import { createResponseCache } from '../http/responseCache';
import { sendGzipJson } from '../http/responses';
import { assertMediaUploaded } from '../media/repository';

const FEED_ITEM_COUNT = 100;

const feedQuerySchema = z.object({ lang: languageSchema.default('en') });

function buildFeed(records: NewsRecord[], lang: Language): NewsItem[] {
  return records.flatMap(({ translations, ...record }) => {
    const text = translations[lang];
    return text ? [{ ...record, ...text, lang }] : [];
  });
}

export function registerNewsRoutes(app: FastifyInstance, { database }: ServerContext): void {
  const getCachedJson = createResponseCache();

  app.get('/news', async (request, reply) => {
    const { lang } = feedQuerySchema.parse(request.query);
    // Items are never edited, so their ids determine the feed.
    const ids = await listNewestIds(database, FEED_ITEM_COUNT);
    const feedJson = await getCachedJson(`${lang} ${ids.join()}`, async () =>
      buildFeed(await findNewsByIds(database, ids), lang),
    );
    return sendGzipJson(reply, feedJson);
  });
}

export function registerNewsAdminRoutes(
  admin: FastifyInstance,
  { database, pushQueue }: ServerContext,
): void {
  admin.get('/news', () => listNews(database));

  admin.post('/news', async (request, reply) => {
    const draft = newsDraftSchema.parse(request.body);
    await assertMediaUploaded(database, draft.imageUrl ? [draft.imageUrl] : []);
    const publishedAt = draft.publishedAt ?? new Date().toISOString();
    const result = await database.runTransaction<NewsPublishResult>(async (transaction) => {
      const id = await insertNews(transaction, { ...draft, publishedAt });
      await pushQueue?.enqueue(transaction, { type: 'news', id });
      return { id, isPushQueued: pushQueue !== undefined };
    });
    return reply.code(201).send(result);
  });

  admin.delete<{ Params: { id: string } }>('/news/:id', async (request, reply) => {
    const { id } = request.params;
    const isDeleted = await deleteNews(database, id);
    if (!isDeleted) throw new HttpError(404, `News item ${id} does not exist`);
    return reply.code(204).send();
  });
}
