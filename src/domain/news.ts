import type { Language } from '@/contract/languages';
import type { NewsItem } from '@/contract/news';

/** Returns each item once, newest first, in `language` or else in English. */
export function selectNewsItems(translations: NewsItem[], language: Language): NewsItem[] {
  const candidates = [
    ...translations.filter((item) => item.lang === 'en'),
    ...translations.filter((item) => item.lang === language),
  ];
  const itemsById = new Map(candidates.map((item) => [item.id, item]));
  return [...itemsById.values()].sort(
    (left, right) => Date.parse(right.publishedAt) - Date.parse(left.publishedAt),
  );
}

export function splitParagraphs(body: string): string[] {
  return body
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '');
}
