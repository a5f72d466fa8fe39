import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';

import type { Catalog, CatalogMeta } from '@/contract/catalog';
import type { NewsItem } from '@/contract/news';
import { type PushRegistration, pushRegistrationSchema } from '@/contract/push';
import type { Rep } from '@/contract/reps';

import { sendResponse, type StubFault, type StubResponse } from './faults';

export type { StubFault };

export const STUB_PATHS = [
  '/catalog/meta',
  '/catalog/:version',
  '/news',
  '/reps',
  '/push/register',
] as const;
export type StubPath = (typeof STUB_PATHS)[number];

export interface StubServerOptions {
  /** Without one, both catalog endpoints respond with 404. */
  catalog?: Catalog;
  /** Overrides the metadata derived from `catalog`, whose first bull gives the version. */
  meta?: Partial<CatalogMeta>;
  /** Items of every language. */
  news?: NewsItem[];
  reps?: Rep[];
  /** Defaults to a free port. */
  port?: number;
}

export interface StubRequest {
  method: string;
  /** Path and query string, such as `/news?lang=es`. */
  url: string;
}

export interface StubServer {
  url: string;
  requests: StubRequest[];
  /** Bodies of the valid `POST /push/register` requests that met no fault. */
  pushRegistrations: PushRegistration[];
  setCatalog(catalog: Catalog, meta?: Partial<CatalogMeta>): void;
  setNews(news: NewsItem[]): void;
  setReps(reps: Rep[]): void;
  /** Applies `fault` to every later request for `path`, or for any path with `*`. Null clears it. */
  setFault(path: StubPath | '*', fault: StubFault | null): void;
  close(): Promise<void>;
}

const NOT_FOUND_RESPONSE: StubResponse = { status: 404, body: '{"message":"Not found"}' };

function createJsonResponse(body: unknown): StubResponse {
  return { status: 200, body: JSON.stringify(body) };
}

function findStubPath(pathname: string): StubPath | undefined {
  const exactPath = STUB_PATHS.find((path) => path === pathname);
  return exactPath ?? (pathname.startsWith('/catalog/') ? '/catalog/:version' : undefined);
}

/** Serves fixed JSON on loopback, with only the fields that docs/http-api.md requires. */
export async function startStubServer(options: StubServerOptions = {}): Promise<StubServer> {
  let { catalog, meta, news = [], reps = [] } = options;
  const faults = new Map<StubPath, StubFault>();
  const requests: StubRequest[] = [];
  const pushRegistrations: PushRegistration[] = [];

  function getMeta(): CatalogMeta | undefined {
    if (!catalog) return undefined;
    return {
      version: catalog.bulls[0]?.catalogVersion || '2027.1',
      publishedAt: '2027-01-04T12:00:00Z',
      bullCount: catalog.bulls.length,
      ...meta,
    };
  }

  function buildResponse(path: StubPath, url: URL, requestBody: string): StubResponse {
    const currentMeta = getMeta();
    switch (path) {
      case '/catalog/meta':
        return currentMeta ? createJsonResponse(currentMeta) : NOT_FOUND_RESPONSE;
      case '/catalog/:version': {
        const isCurrent = decodeURIComponent(url.pathname) === `/catalog/${currentMeta?.version}`;
        return isCurrent ? createJsonResponse(catalog) : NOT_FOUND_RESPONSE;
      }
      case '/news':
        return createJsonResponse(news.filter(({ lang }) => lang === url.searchParams.get('lang')));
      case '/reps':
        return createJsonResponse(reps);
      case '/push/register': {
        const registration = pushRegistrationSchema.parse(JSON.parse(requestBody));
        if (!faults.has(path)) pushRegistrations.push(registration);
        return { status: 204, body: '' };
      }
    }
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-allow-headers', '*');
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    requests.push({ method: request.method ?? 'GET', url: url.pathname + url.search });
    const path = findStubPath(url.pathname);
    const stubResponse = path ? buildResponse(path, url, await text(request)) : NOT_FOUND_RESPONSE;
    sendResponse(response, stubResponse, path && faults.get(path));
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      const body = JSON.stringify({ message: String(error) });
      sendResponse(response, { status: 400, body }, undefined);
    });
  });
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    pushRegistrations,
    setCatalog(nextCatalog, nextMeta) {
      catalog = nextCatalog;
      meta = nextMeta;
    },
    setNews(nextNews) {
      news = nextNews;
    },
    setReps(nextReps) {
      reps = nextReps;
    },
    setFault(path, fault) {
      for (const affectedPath of path === '*' ? STUB_PATHS : [path]) {
        if (fault) faults.set(affectedPath, fault);
        else faults.delete(affectedPath);
      }
    },
    close() {
      return new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      });
    },
  };
}
