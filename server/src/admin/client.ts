import { z } from 'zod';

import { type Catalog, catalogSchema } from '@/contract/catalog';
import type { Rep } from '@/contract/reps';

import {
  type CatalogDraft,
  type CatalogPublishResult,
  catalogPublishResultSchema,
  type CatalogSummary,
  catalogSummarySchema,
  MAX_MEDIA_BYTES,
  type NewsDraft,
  type NewsPublishResult,
  newsPublishResultSchema,
  type NewsRecord,
  newsRecordSchema,
} from './schemas';
import { createMediaName, type MediaExtension } from '../media/mediaName';

export interface AdminClient {
  /** Resolves to the file's `/media/NAME` path. Sends no content when the server has the file. */
  uploadMedia(content: Uint8Array, extension: MediaExtension): Promise<string>;
  /** Resolves to null when no catalog is published. */
  getCurrentCatalog(): Promise<{ version: string; catalog: Catalog } | null>;
  /** Rejects with status 409 when the current version is no longer `baseVersion`. */
  publishCatalog(catalog: CatalogDraft, baseVersion: string | null): Promise<CatalogPublishResult>;
  /** Newest first. */
  listCatalogs(): Promise<CatalogSummary[]>;
  /** Makes `version` current; it defaults to the version published before the current one. */
  rollbackCatalog(version?: string): Promise<CatalogPublishResult>;
  publishNews(draft: NewsDraft): Promise<NewsPublishResult>;
  /** Newest first. */
  listNews(): Promise<NewsRecord[]>;
  deleteNews(id: string): Promise<void>;
  replaceReps(reps: Rep[]): Promise<void>;
}

export interface AdminClientOptions {
  serverUrl: string;
  token: string;
}

/** A failed request. `status` is null when the server sent no response. */
export class AdminRequestError extends Error {
  readonly status: number | null;

  constructor(message: string, status: number | null, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AdminRequestError';
    this.status = status;
  }
}

const errorBodySchema = z.object({ message: z.string() });

async function assertSuccess(response: Response): Promise<void> {
  if (response.ok) return;
  // A reverse proxy answers with HTML, which has no `message`.
  const errorBody = errorBodySchema.safeParse(await response.json().catch(() => null));
  const message = errorBody.data?.message ?? `${response.url} returned HTTP ${response.status}`;
  throw new AdminRequestError(message, response.status);
}

export function createAdminClient({ serverUrl, token }: AdminClientOptions): AdminClient {
  const baseUrl = serverUrl.replace(/\/+$/, '');

  async function sendRequest(
    method: string,
    path: string,
    content?: { type: string; body: string | Uint8Array },
  ): Promise<Response> {
    const headers = new Headers({ authorization: `Bearer ${token}` });
    if (content) headers.set('content-type', content.type);
    try {
      const body = content?.body as RequestInit['body'];
      return await fetch(baseUrl + path, { method, headers, body });
    } catch (cause) {
      throw new AdminRequestError(`Cannot reach the server at ${baseUrl}`, null, { cause });
    }
  }

  async function requestJson(method: string, path: string, body?: unknown): Promise<unknown> {
    const content =
      body === undefined ? undefined : { type: 'application/json', body: JSON.stringify(body) };
    const response = await sendRequest(method, path, content);
    await assertSuccess(response);
    return response.status === 204 ? undefined : response.json();
  }

  async function listCatalogs(): Promise<CatalogSummary[]> {
    return z.array(catalogSummarySchema).parse(await requestJson('GET', '/admin/catalogs'));
  }

  return {
    listCatalogs,

    async uploadMedia(content, extension) {
      if (content.length > MAX_MEDIA_BYTES) {
        const message = `The media file has ${content.length} bytes; the limit is ${MAX_MEDIA_BYTES}`;
        throw new AdminRequestError(message, 413);
      }
      const path = `/media/${createMediaName(content, extension)}`;
      const headResponse = await sendRequest('HEAD', `/admin${path}`);
      if (!headResponse.ok) {
        const upload = { type: 'application/octet-stream', body: content };
        await assertSuccess(await sendRequest('PUT', `/admin${path}`, upload));
      }
      return path;
    },

    async getCurrentCatalog() {
      const current = (await listCatalogs()).find((summary) => summary.isCurrent);
      if (!current) return null;
      const catalog = catalogSchema.parse(await requestJson('GET', `/catalog/${current.version}`));
      return { version: current.version, catalog };
    },

    async publishCatalog(catalog, baseVersion) {
      const result = await requestJson('POST', '/admin/catalogs', { catalog, baseVersion });
      return catalogPublishResultSchema.parse(result);
    },

    async rollbackCatalog(version) {
      const result = await requestJson('POST', '/admin/catalogs/rollback', { version });
      return catalogPublishResultSchema.parse(result);
    },

    async publishNews(draft) {
      return newsPublishResultSchema.parse(await requestJson('POST', '/admin/news', draft));
    },

    async listNews() {
      return z.array(newsRecordSchema).parse(await requestJson('GET', '/admin/news'));
    },

    async deleteNews(id) {
      await requestJson('DELETE', `/admin/news/${encodeURIComponent(id)}`);
    },

    async replaceReps(reps) {
      await requestJson('PUT', '/admin/reps', reps);
    },
  };
}
