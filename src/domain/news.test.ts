import { buildNewsItem } from '@/tests/factories/news';

import { selectNewsItems, splitParagraphs } from './news';

const ENGLISH_ITEM = buildNewsItem();
const SPANISH_ITEM = buildNewsItem({ lang: 'es', title: 'Llegaron los toros' });

test('prefers the translation of an item', () => {
  expect(selectNewsItems([SPANISH_ITEM, ENGLISH_ITEM], 'es')).toEqual([SPANISH_ITEM]);
});

test('falls back to English, not to another stored language', () => {
  expect(selectNewsItems([ENGLISH_ITEM, SPANISH_ITEM], 'pt')).toEqual([ENGLISH_ITEM]);
});

test('orders by instant across languages and UTC offsets', () => {
  const laterItem = buildNewsItem({ id: 'n2', publishedAt: '2027-03-02T10:00:00-06:00' });
  expect(selectNewsItems([SPANISH_ITEM, laterItem], 'es')).toEqual([laterItem, SPANISH_ITEM]);
});

test('splits paragraphs at blank lines and keeps single line breaks', () => {
  expect(splitParagraphs('One\nTwo\r\n\r\n\r\nThree\n\n')).toEqual(['One\nTwo', 'Three']);
});
