import { type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { NewsItem } from '@/contract/news';
import { fetchNewsTranslations } from '@/src/api/news';
import { addReadNewsIds, listReadNewsIds, newsEntry } from '@/src/db/news';
import { selectNewsItems } from '@/src/domain/news';
import { useServices } from '@/src/services';

import { type CachedResource, useCachedResource, useCachedResponse } from './cachedResource';
import { useDatabases } from './databases';
import { useSettings } from './settings';
import { useUserDataMutation } from './userDataMutation';

const NEWS_KEY = ['news'];
export const NEWS_REFRESH_KEY = ['newsRefresh'];
const READ_NEWS_IDS_KEY = ['readNewsIds'];
const NO_ITEMS: NewsItem[] = [];

/** `body` holds each item once, in the app's language or else in English. */
export function useNews({ isEnabled = true } = {}): CachedResource<NewsItem[]> {
  const { serverUrl } = useServices();
  const { lang } = useSettings();
  const resource = useCachedResource({
    cacheKey: NEWS_KEY,
    refreshKey: [...NEWS_REFRESH_KEY, lang],
    entry: newsEntry,
    fetchBody: (signal) => fetchNewsTranslations(serverUrl, lang, signal),
    isEnabled,
  });
  return { ...resource, body: resource.body && selectNewsItems(resource.body, lang) };
}

/** Reads the stored items without a request. Undefined while reading. */
export function useStoredNews(): NewsItem[] | undefined {
  const { lang } = useSettings();
  const response = useCachedResponse(NEWS_KEY, newsEntry);
  const translations = response === null ? NO_ITEMS : response?.body;
  return useMemo(() => translations && selectNewsItems(translations, lang), [translations, lang]);
}

export function useUnreadNewsIds(items: NewsItem[] = []): string[] {
  const { userDatabase } = useDatabases();
  const { data: readIds } = useQuery({
    queryKey: READ_NEWS_IDS_KEY,
    queryFn: async () => new Set(await listReadNewsIds(userDatabase)),
  });
  return readIds ? items.map((item) => item.id).filter((id) => !readIds.has(id)) : [];
}

export function useMarkNewsRead(): UseMutationResult<void, Error, string[]> {
  return useUserDataMutation(READ_NEWS_IDS_KEY, addReadNewsIds);
}
