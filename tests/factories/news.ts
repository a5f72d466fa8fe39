import type { NewsItem } from '@/contract/news';

export function buildNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id: 'n1',
    title: 'Spring sires are in',
    body: 'Twelve young sires join the lineup.',
    imageUrl: null,
    publishedAt: '2027-03-02T15:00:00Z',
    lang: 'en',
    ...overrides,
  };
}
