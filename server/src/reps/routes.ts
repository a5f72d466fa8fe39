import type { FastifyInstance } from 'fastify';

import { repReplacementSchema } from '../admin/schemas';
import type { ServerContext } from '../context';
import { replaceReps } from './repository';
import { assertUnique } from '../http/assertUnique';

const MAX_REPS_BODY_BYTES = 10 * 1024 * 1024;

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
