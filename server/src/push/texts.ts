import type { Language } from '@/contract/languages';
import type { PushMessage } from '@/contract/push';

import type { PushText } from './sender';
import { findCurrentMeta } from '../catalog/repository';
import type { Queryable } from '../db/database';
import { findNewsByIds } from '../news/repository';

export type PushTexts = { en: PushText } & Partial<Record<Language, PushText>>;

// Keeps the payload well below the 4 KB limit of APNs and FCM.
const MAX_EXCERPT_LENGTH = 160;

const CATALOG_TEXTS: Record<Language, PushText> = {
  en: { title: 'New genetic data', body: 'An updated bull catalog is ready to download.' },
  es: { title: 'Nuevos datos genéticos', body: 'Ya puede descargar el catálogo actualizado.' },
  pt: { title: 'Novos dados genéticos', body: 'O catálogo atualizado está pronto para baixar.' },
};

function createExcerpt(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
  return codePoints.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}

/** Resolves to undefined when `message` is obsolete: a deleted item or a replaced version. */
export async function findPushTexts(
  database: Queryable,
  message: Required<PushMessage>,
): Promise<PushTexts | undefined> {
  if (message.type === 'data') {
    return (await findCurrentMeta(database))?.version === message.id ? CATALOG_TEXTS : undefined;
  }
  const [news] = await findNewsByIds(database, [message.id]);
  if (!news) return undefined;
  const { en, es, pt } = news.translations;
  const shortenText = ({ title, body }: PushText): PushText => ({
    title,
    body: createExcerpt(body),
  });
  return { en: shortenText(en), es: es && shortenText(es), pt: pt && shortenText(pt) };
}
