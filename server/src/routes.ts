import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { createAuthorizationHook } from './admin/authorization';
import { registerCatalogAdminRoutes, registerCatalogRoutes } from './catalog/routes';
import type { ServerContext } from './context';
import { handleError } from './http/errors';
import { registerMediaAdminRoutes, registerMediaRoutes } from './media/routes';
import { registerNewsAdminRoutes, registerNewsRoutes } from './news/routes';
import { registerPushRoutes } from './push/routes';
import { registerRepAdminRoutes, registerRepRoutes } from './reps/routes';

export function registerRoutes(
  app: FastifyInstance,
  context: ServerContext,
  publisherToken: string | undefined,
): void {
  app.setErrorHandler(handleError);
  // Routes that serve immutable content replace `cache-control`.
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });

  app.get('/health', async () => {
    await context.database.query('SELECT 1');
    return { status: 'ok' };
  });

  app.register(async (publicApp) => {
    await publicApp.register(cors, { origin: '*', allowedHeaders: ['content-type', 'range'] });
    registerCatalogRoutes(publicApp, context);
    registerMediaRoutes(publicApp, context);
    registerNewsRoutes(publicApp, context);
    registerRepRoutes(publicApp, context);
    await registerPushRoutes(publicApp, context);
  });

  app.register(
    async (admin) => {
      admin.addHook('onRequest', createAuthorizationHook(publisherToken));
      registerCatalogAdminRoutes(admin, context);
      registerMediaAdminRoutes(admin, context);
      registerNewsAdminRoutes(admin, context);
      registerRepAdminRoutes(admin, context);
    },
    { prefix: '/admin' },
  );
}
