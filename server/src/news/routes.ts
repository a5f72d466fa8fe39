import type { FastifyInstance } from 'fastify';

import { newsDraftSchema, type NewsPublishResult } from '../admin/schemas';
import type { ServerContext } from '../context';
import { deleteNews, insertNews, listNews } from './repository';
import { HttpError } from '../http/errors';
import { assertMediaUploaded } from '../media/repository';

export function registerNewsAdminRoutes(admin: FastifyInstance, { database }: ServerContext): void {
  admin.get('/news', () => listNews(database));

  admin.post('/news', async (request, reply) => {
    const draft = newsDraftSchema.parse(request.body);
    await assertMediaUploaded(database, draft.imageUrl ? [draft.imageUrl] : []);
    const publishedAt = draft.publishedAt ?? new Date().toISOString();
    const result = await database.runTransaction<NewsPublishResult>(async (transaction) => {
      const id = await insertNews(transaction, { ...draft, publishedAt });
      return { id, isPushQueued: false };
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
