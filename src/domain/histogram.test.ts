import { buildCatalogBull } from '@/tests/factories/catalog';
import { buildRange } from '@/tests/factories/savedSearch';

import { buildHistogram } from './histogram';

const buildBulls = (values) => values.map((BW) => buildCatalogBull({ name: 'A' }, { BW }));

test('counts the bulls and the matches of each bin', () => {
  const histogram = buildHistogram(buildBulls([-1, 1, 1, undefined]), buildRange('BW', { min: 0 }));

  expect(histogram).toEqual({
    minValue: -1,
    maxValue: 1,
    bins: [
      { bullCount: 1, matchCount: 0 },
      { bullCount: 0, matchCount: 0 },
      { bullCount: 2, matchCount: 2 },
    ],
  });
});

test('gives evenly spaced decimals bins of equal height', () => {
  const values = Array.from({ length: 60 }, (_, index) => index / 10);

  const { bins } = buildHistogram(buildBulls(values), buildRange('BW'));

  expect(bins.map((bin) => bin.bullCount)).toEqual(Array(20).fill(3));
});

test('has one bin when all values are equal', () => {
  expect(buildHistogram(buildBulls([0.5, 0.5]), buildRange('BW')).bins).toHaveLength(1);
});

test('is null when no bull has the trait', () => {
  expect(buildHistogram(buildBulls([1]), buildRange('WW'))).toBeNull();
});
