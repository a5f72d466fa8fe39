import { type CatalogMeta, catalogMetaSchema } from '@/contract/catalog';

import { getJson } from './client';

export function fetchCatalogMeta(serverUrl: string, signal?: AbortSignal): Promise<CatalogMeta> {
  return getJson(`${serverUrl}/catalog/meta`, catalogMetaSchema, signal);
}

export function getCatalogUrl(serverUrl: string, version: string): string {
  return `${serverUrl}/catalog/${encodeURIComponent(version)}`;
}
