import { buildInstalledCatalog } from '@/tests/factories/installedCatalog';
import { buildFilter, buildRange, buildSavedSearch } from '@/tests/factories/savedSearch';

import { DEFAULT_SORT } from './bullSort';
import {
  buildSavedSearchDraft,
  resolveSavedSearch,
  savedSearchSchema,
  searchNameSchema,
} from './savedSearch';

const catalog = buildInstalledCatalog();

test.each([
  ['', false],
  ['   ', false],
  ['a', true],
  ['🐂'.repeat(40), true],
  ['a'.repeat(41), false],
])('searchNameSchema on "%s" has success %s', (name, isValid) => {
  expect(searchNameSchema.safeParse(name).success).toBe(isValid);
});

test('savedSearchSchema rejects a min above max', () => {
  const search = buildSavedSearch({ ranges: [buildRange('BW', { min: 2, max: 1 })] });

  expect(savedSearchSchema.safeParse(search).success).toBe(false);
});

test('buildSavedSearchDraft stores the labels of the filtered and sorted traits', () => {
  const filter = buildFilter({ ranges: [buildRange('Milk', { min: 20 })] });
  const sort = { sortKey: 'angus.B', sortDir: 'desc' } as const;

  expect(buildSavedSearchDraft('Name', { filter, sort }, catalog).traitLabels).toEqual({
    Milk: { en: 'Milk' },
    'angus.B': { en: 'Beef Value' },
  });
});

describe('resolveSavedSearch', () => {
  const ranges = [buildRange('BW', { max: 1 }), buildRange('MTI', { min: 50 })];
  const search = buildSavedSearch({ ranges, sortKey: 'MTI', sortDir: 'desc' });

  test('names a trait that has left the catalog once, and omits it', () => {
    expect(resolveSavedSearch(search, catalog)).toEqual({
      filter: buildFilter({ ranges: [ranges[0]] }),
      sort: DEFAULT_SORT,
      missingTraitKeys: ['MTI'],
    });
  });

  test('keeps every range without a catalog', () => {
    expect(resolveSavedSearch(search, null)).toMatchObject({
      filter: { ranges },
      missingTraitKeys: [],
    });
  });
});
