import type { Language } from '@/contract/languages';

import { MAX_NEWS_BODY_LENGTH, MAX_NEWS_TITLE_LENGTH, type NewsDraft } from '../admin/schemas';
import { readRecords } from './input/records';
import { collapseWhitespace, createLabelLookup } from './input/text';
import type { Report } from './report';

type Translations = NewsDraft['translations'];

const findLanguage = createLabelLookup<Language>({
  en: ['en-US', 'English', 'Inglés'],
  es: ['es-MX', 'es-419', 'Spanish', 'Español', 'Espanhol'],
  pt: ['pt-BR', 'Portuguese', 'Português'],
});

const RECORD_OPTIONS = {
  spellings: {
    language: ['Lang', 'Idioma'],
    title: ['Headline', 'Título'],
    body: ['Text', 'Texto', 'Cuerpo', 'Corpo'],
  },
  rowNoun: 'translation',
  maxRowCount: 100,
};
const MAX_LENGTHS = { title: MAX_NEWS_TITLE_LENGTH, body: MAX_NEWS_BODY_LENGTH };

/** Reads one news item from a table with a row for each language. */
export async function readNews(filePath: string, report: Report): Promise<Translations> {
  const records = await readRecords(
    filePath,
    { ...RECORD_OPTIONS, requiredFields: ['language', 'title', 'body'] },
    report,
  );
  const translations: Partial<Translations> = {};

  for (const { getText, addError } of records) {
    const text = { title: collapseWhitespace(getText('title')), body: getText('body') };
    for (const field of ['title', 'body'] as const) {
      const { length } = text[field];
      if (length === 0) addError(field, `the ${field} is blank. Fill it in, or delete the row.`);
      if (length > MAX_LENGTHS[field]) {
        addError(field, `${length} characters are over the limit of ${MAX_LENGTHS[field]}.`);
      }
    }
    const language = findLanguage(getText('language'));
    if (!language) {
      addError('language', `"${getText('language')}" is not a language. Write en, es or pt.`);
    } else if (translations[language]) {
      addError('language', `"${language}" has a row already. Put each news item in its own file.`);
    } else {
      translations[language] = text;
    }
  }

  if (!translations.en) {
    const message = 'add a row in English (en). Phones show it when their language is missing.';
    report.errors.push({ location: filePath, message });
  }
  return { en: { title: '', body: '' }, ...translations };
}
