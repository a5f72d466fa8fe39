import { useTranslation } from 'react-i18next';

import type { NewsItem } from '@/contract/news';
import { useFormatter } from '@/src/hooks/formatter';

/** Returns the publication date, with a note when `item` is the English fallback. */
export function useNewsCaption(item: NewsItem): string {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatter();
  const date = formatDate(new Date(item.publishedAt));
  return item.lang === language ? date : `${date} · ${t('news.inEnglish')}`;
}
