import { buildInstalledCatalog } from '@/tests/factories/installedCatalog';
import { buildFilter, buildRange } from '@/tests/factories/savedSearch';

import { findMostRestrictiveCriterion, hasMixedBreeds, searchBulls } from './bullSearch';

const { bulls } = buildInstalledCatalog();
const BULL_IDS_ON_HAND = new Set(['cedar-rim-landmark', 'sandhill-advance-40k', 'retired-bull']);

const runSearch = (filter) => searchBulls(bulls, buildFilter(filter), BULL_IDS_ON_HAND);
const searchNames = (filter) => runSearch(filter).bulls.map((bull) => bull.name);

describe('searchBulls', () => {
  test.each([
    '099AN01482',
    '99 an 1482',
    '1482',
    'AAA +*19829294',
    'LANDMARK cedar',
    'cedar-rim, landmark',
  ])('finds one bull by the query %s', (query) => {
    expect(searchNames({ query })).toEqual(['Cedar Rim Landmark']);
  });

  test('ignores accents', () => {
    expect(searchNames({ query: 'rio relampago' })).toEqual(['Río Seco Relámpago']);
  });

  test('includes values equal to either bound', () => {
    expect(searchNames({ ranges: [buildRange('WW', { min: 77, max: 82 })] })).toEqual([
      'Basalt Creek Anvil',
      'Cedar Rim Surveyor',
    ]);
  });

  test('treats zero as a value and as a bound', () => {
    expect(searchNames({ ranges: [buildRange('BW', { min: 0, max: 0 })] })).toEqual([
      'Cedar Rim Surveyor',
    ]);
  });

  test('includes the bull whose percentile equals maxPercentile', () => {
    expect(searchNames({ ranges: [buildRange('WW', { maxPercentile: 5 })] })).toEqual([
      'Cedar Rim Landmark',
      'Sandhill Advance 40K',
    ]);
  });

  test('counts a value without a percentile as missing under maxPercentile', () => {
    const result = runSearch({
      breeds: ['angus'],
      ranges: [buildRange('Milk', { maxPercentile: 50 })],
    });

    expect(result).toMatchObject({ bulls: [], missingValueCount: 3 });
  });

  test('omits a bull that is outside another range from missingValueCount', () => {
    const ranges = [buildRange('CED', { min: 10 }), buildRange('WW', { min: 80 })];

    expect(runSearch({ breeds: ['angus'], ranges }).missingValueCount).toBe(0);
  });

  test('counts every breed whichever is selected', () => {
    const result = runSearch({ breeds: ['hereford'], ranges: [buildRange('CED', { min: 0 })] });

    expect(result.breedCounts).toEqual({ angus: 2, hereford: 1 });
  });

  test('keeps only bulls on hand under isOnHandOnly', () => {
    expect(searchNames({ isOnHandOnly: true })).toEqual([
      'Cedar Rim Landmark',
      'Sandhill Advance 40K',
    ]);
  });
});

describe('findMostRestrictiveCriterion', () => {
  const findCriterion = (filter) =>
    findMostRestrictiveCriterion(bulls, buildFilter(filter), BULL_IDS_ON_HAND);

  test('returns the criterion whose removal restores the most bulls', () => {
    const ranges = [buildRange('CED', { min: 10 })];

    expect(findCriterion({ breeds: ['hereford'], ranges })).toEqual({
      criterion: buildFilter({ breeds: ['hereford'] }),
      remainingFilter: buildFilter({ ranges }),
      remainingMatchCount: 2,
    });
  });

  test('returns the criterion with the fewest matches when no single removal helps', () => {
    const ranges = [buildRange('CED', { min: 10 }), buildRange('WW', { min: 500 })];

    expect(findCriterion({ breeds: ['hereford'], ranges }).criterion.ranges).toEqual([ranges[1]]);
  });

  test('returns undefined for an empty filter', () => {
    expect(findCriterion({})).toBeUndefined();
  });
});

test('hasMixedBreeds is true only for more than one breed', () => {
  expect([bulls, runSearch({ breeds: ['angus'] }).bulls, []].map(hasMixedBreeds)).toEqual([
    true,
    false,
    false,
  ]);
});
