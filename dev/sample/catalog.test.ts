import { catalogSchema } from '@/contract/catalog';
import { getTrait } from '@/server/src/traits';

import { generateCatalog } from './catalog';

const catalog = generateCatalog({ seed: 7, bullCount: 500 });

describe('generateCatalog', () => {
  test('satisfies the catalog schema', () => {
    expect(catalogSchema.parse(catalog).bulls).toHaveLength(500);
  });

  test('returns the same catalog for the same seed', () => {
    expect(generateCatalog({ seed: 7, bullCount: 500 })).toEqual(catalog);
  });

  test.each(['id', 'name', 'regNumber'] as const)('gives each bull a unique %s', (field) => {
    expect(new Set(catalog.bulls.map((bull) => bull[field])).size).toBe(500);
  });

  test('keeps every value in its plausible range', () => {
    const implausibleValues = catalog.traitValues.filter(({ traitKey, value }) => {
      const [min, max] = getTrait(traitKey).plausibleRange;
      return value < min || value > max;
    });

    expect(implausibleValues).toEqual([]);
  });

  test('ranks a lower birth weight nearer the top of the breed', () => {
    const percentiles = catalog.traitValues
      .filter(({ bullId, traitKey }) => bullId.includes('AN') && traitKey === 'BW')
      .sort((first, second) => first.value - second.value)
      .map(({ percentile }) => percentile!);

    expect(percentiles).toEqual([...percentiles].sort((first, second) => first - second));
  });
});
