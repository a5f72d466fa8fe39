import type { FastifyInstance } from 'fastify';

import { repReplacementSchema } from '../admin/schemas';
import type { ServerContext } from '../context';
import { getRepListRevision, listReps, replaceReps } from './repository';
import { assertUnique } from '../http/assertUnique';
import { createResponseCache } from '../http/responseCache';
import { sendGzipJson } from '../http/responses';

const MAX_REPS_BODY_BYTES = 10 * 1024 * 1024;

export function registerRepRoutes(app: FastifyInstance, { database }: ServerContext): void {
  const getCachedJson = createResponseCache();

  app.get('/reps', async (_request, reply) => {
    const revision = await getRepListRevision(database);
    return sendGzipJson(reply, await getCachedJson(String(revision), () => listReps(database)));
  });
}

export function registerRepAdminRoutes(admin: FastifyInstance, { database }: ServerContext): void {
  admin.put('/reps', { bodyLimit: MAX_REPS_BODY_BYTES }, async (request, reply) => {
    const reps = repReplacementSchema.parse(request.body);
    assertUnique(
      'rep id',
      reps.map((rep) => rep.id),
    );
    await replaceReps(database, reps);
    return reply.code(204).send();
  });
}
