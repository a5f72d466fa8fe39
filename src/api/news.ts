import type { Language } from '@/contract/languages';
import { newsFeedSchema, type NewsItem } from '@/contract/news';

import { getJson } from './client';

/** Fetches the feed of `language` and the English feed, which supplies untranslated items. */
export async function fetchNewsTranslations(
  serverUrl: string,
  language: Language,
  signal?: AbortSignal,
): Promise<NewsItem[]> {
  const feeds = await Promise.all(
    [...new Set([language, 'en'])].map((feedLanguage) =>
      getJson(`${serverUrl}/news?lang=${feedLanguage}`, newsFeedSchema, signal),
    ),
  );
  return feeds.flat();
}
