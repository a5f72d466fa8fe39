import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';

import { publishCatalogRequestSchema, rollbackRequestSchema } from '../admin/schemas';
import type { ServerContext } from '../context';
import { publishCatalog, rollbackCatalog } from './publishing';
import { findCatalogContent, findCurrentMeta, listCatalogs } from './repository';
import { HttpError } from '../http/errors';
import type { GzipJson } from '../http/gzipJson';
import { IMMUTABLE_CACHE_CONTROL, sendGzipJson } from '../http/responses';

const CACHE_BYTES = 128 * 1024 * 1024;
// 10,000 bulls with a value for each of 200 traits.
const MAX_CATALOG_BODY_BYTES = 256 * 1024 * 1024;

export function registerCatalogRoutes(app: FastifyInstance, { database }: ServerContext): void {
  // Concurrent requests for an uncached version share one query.
  const contentCache = new LRUCache<string, GzipJson>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (content) => content.gzipContent.length,
    ignoreFetchAbort: true,
    fetchMethod: (version) => findCatalogContent(database, version),
  });

  app.get('/catalog/meta', async () => {
    const meta = await findCurrentMeta(database);
    if (!meta) throw new HttpError(404, 'No catalog is published');
    return meta;
  });

  app.get<{ Params: { version: string } }>('/catalog/:version', async (request, reply) => {
    const { version } = request.params;
    const content = await contentCache.fetch(version);
    if (!content) throw new HttpError(404, `Catalog version ${version} does not exist`);
    return sendGzipJson(reply.header('cache-control', IMMUTABLE_CACHE_CONTROL), content);
  });
}

export function registerCatalogAdminRoutes(admin: FastifyInstance, context: ServerContext): void {
  admin.get('/catalogs', () => listCatalogs(context.database));

  admin.post('/catalogs', { bodyLimit: MAX_CATALOG_BODY_BYTES }, async (request, reply) => {
    const { catalog, baseVersion } = publishCatalogRequestSchema.parse(request.body);
    return reply.code(201).send(await publishCatalog(context, catalog, baseVersion));
  });

  admin.post('/catalogs/rollback', (request) =>
    rollbackCatalog(context, rollbackRequestSchema.parse(request.body).version),
  );
}
