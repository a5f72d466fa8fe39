import { buildCatalogBull, buildTraitDef } from '@/tests/factories/catalog';

import { findBestBulls } from './comparison';

function findBestIndexes(values, { traitDef = {}, breeds = [], units = 'us' } = {}) {
  const bulls = values.map((value, index) =>
    buildCatalogBull({ name: `Bull ${index}`, breed: breeds[index] ?? 'angus' }, { WW: value }),
  );
  return findBestBulls(bulls, buildTraitDef({ key: 'WW', unit: 'lb', ...traitDef }), units).map(
    (bull) => bulls.indexOf(bull),
  );
}

test('marks the highest value', () => {
  expect(findBestIndexes([82, 94, 77])).toEqual([1]);
});

test('marks the lowest value when higherIsBetter is false', () => {
  expect(findBestIndexes([0, -2.1, 0.8], { traitDef: { higherIsBetter: false } })).toEqual([1]);
});

test('marks every bull that ties for the best value', () => {
  expect(findBestIndexes([94, 82, 94])).toEqual([0, 2]);
});

test('treats values that display alike as a tie', () => {
  expect(findBestIndexes([1.0, 1.1, 0], { units: 'metric' })).toEqual([0, 1]);
});

test('does not treat a missing value as zero', () => {
  expect(findBestIndexes([-3, undefined, -1])).toEqual([2]);
});

test.each([
  ['all values are equal', [94, 94], {}],
  ['only one bull has a value', [94, undefined], {}],
  ['the breeds differ', [94, 82, 71], { breeds: ['angus', 'angus', 'hereford'] }],
  ['the breed is unknown', [94, 82], { breeds: ['other', 'other'] }],
  ['the trait has no best direction', [28, 31], { traitDef: { hasNoBestDirection: true } }],
])('marks nothing when %s', (_condition, values, options) => {
  expect(findBestIndexes(values, options)).toEqual([]);
});
