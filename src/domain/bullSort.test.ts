import { buildCatalogBull, buildTraitDef } from '@/tests/factories/catalog';
import { buildInstalledCatalog } from '@/tests/factories/installedCatalog';

import { DEFAULT_SORT, getAvailableSort, getTraitSort, sortBulls } from './bullSort';

const BULLS = [
  buildCatalogBull({ name: 'A' }),
  buildCatalogBull({ name: 'B' }, { BW: 0 }),
  buildCatalogBull({ name: 'C' }, { BW: 2 }),
  buildCatalogBull({ name: 'D' }, { BW: -1 }),
  buildCatalogBull({ name: 'E' }, { BW: 2 }),
];

test.each([
  ['BW', 'asc', 'DBCEA'],
  ['BW', 'desc', 'CEBDA'],
  ['name', 'asc', 'ABCDE'],
  ['name', 'desc', 'EDCBA'],
] as const)('sortBulls by %s %s gives %s', (sortKey, sortDir, expectedOrder) => {
  const names = sortBulls(BULLS, { sortKey, sortDir }).map((bull) => bull.name);

  expect(names.join('')).toBe(expectedOrder);
});

test.each([
  [true, 'desc'],
  [false, 'asc'],
])('getTraitSort with higherIsBetter %s starts %s', (higherIsBetter, sortDir) => {
  expect(getTraitSort(buildTraitDef({ key: 'BW', higherIsBetter }))).toEqual({
    sortKey: 'BW',
    sortDir,
  });
});

test('getAvailableSort falls back to the name for a trait that has left the catalog', () => {
  const sort = getAvailableSort({ sortKey: 'MTI', sortDir: 'desc' }, buildInstalledCatalog());

  expect(sort).toEqual(DEFAULT_SORT);
});
