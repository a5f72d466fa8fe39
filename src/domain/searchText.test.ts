import { buildCatalogBull } from '@/tests/factories/catalog';

import { matchesSearchTerms, parseSearchTerms } from './searchText';

function isMatch(bull: Parameters<typeof buildCatalogBull>[0], query: string) {
  return matchesSearchTerms(buildCatalogBull(bull).searchText, parseSearchTerms(query));
}

const LANDMARK = { name: 'Cedar Rim Landmark', code: '99AN1482', regNumber: '19829294' };

test.each([
  '',
  'CEDAR',
  'landmark cedar',
  ' cedar,  rim ',
  'cedar-rim',
  '99AN1482',
  '099AN01482',
  '099AN1482',
  '99 an 1482',
  '099-AN-01482',
  '099AN0',
  '1482',
  'AAA +*19829294',
  'AAA #+*19829294 [RDF]',
  'aaa19829294',
  'cedar 19829294',
])('finds Cedar Rim Landmark with query %p', (query) => {
  expect(isMatch(LANDMARK, query)).toBe(true);
});

test.each(['cedar anvil', '99AN1483', '19829295', 'darrim'])('does not match query %p', (query) => {
  expect(isMatch(LANDMARK, query)).toBe(false);
});

test.each([
  ['Río Seco Relámpago', 'rio relampago'],
  ['Rio Seco', 'RÍO'],
  ["O'Brien 12", 'obrien'],
  ['OBrien 12', 'O’Brien'],
  ['G A R Prairie', 'gar'],
  ['GAR Prairie', 'G.A.R.'],
  ['Sure-Step', 'surestep'],
  ['AAA Ranch Titan', 'aaa titan'],
])('finds name %p with query %p', (name, query) => {
  expect(isMatch({ name }, query)).toBe(true);
});

test('finds a registration number typed with the polled prefix that the catalog omits', () => {
  expect(isMatch({ name: 'Advance', regNumber: '44321098' }, 'P44321098')).toBe(true);
});
