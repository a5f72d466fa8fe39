import fc from 'fast-check';

import { findUnitConversion } from '@/contract/units';
import { buildTraitDef } from '@/tests/factories/catalog';
import { buildInstalledCatalog } from '@/tests/factories/installedCatalog';

import {
  getBreedsWithTrait,
  getDisplayUnit,
  getDisplayValue,
  getPercentileFraction,
  getTraitsOfBulls,
  groupTraits,
} from './traits';

const catalog = buildInstalledCatalog();

test('groupTraits orders groups and derives a missing group from the kind', () => {
  const sections = groupTraits([
    buildTraitDef({ key: 'Frame' }),
    buildTraitDef({ key: 'API', kind: 'index' }),
    buildTraitDef({ key: 'BW', group: 'calving' }),
  ]);

  expect(sections.map(({ group }) => group)).toEqual(['calving', 'index', 'other']);
});

test('getTraitsOfBulls omits the traits that none of the bulls has', () => {
  const herefords = catalog.bulls.filter((bull) => bull.breed === 'hereford');

  const traitKeys = getTraitsOfBulls(catalog.traitDefs, herefords).map(({ key }) => key);

  expect(traitKeys).toEqual(['CED', 'BW', 'WW']);
});

test('getBreedsWithTrait lists the breeds that have a value', () => {
  expect(getBreedsWithTrait(catalog, 'WW')).toEqual(['angus', 'hereford']);
});

test.each([
  ['lb', 94, 'kg', 42.6],
  ['in', 1, 'cm', 2.5],
  ['sq in', 1, 'cm²', 6.5],
  ['cm', 0.9, 'cm', 0.9],
  ['$', 204, '$', 204],
  ['%', 13, '%', 13],
])('metric units display %s %d as %s %d', (unit, value, expectedUnit, expectedValue) => {
  const traitDef = buildTraitDef({ key: 'X', unit });

  expect(getDisplayUnit(traitDef, 'metric').unit).toBe(expectedUnit);
  expect(getDisplayValue(value, traitDef, 'metric').value).toBe(expectedValue);
});

test('getDisplayValue keeps trailing zeros only for a small fraction', () => {
  const traitDef = buildTraitDef({ key: 'X', maxDecimals: 2 });

  const minDecimals = [0.5, 94, 12.5].map(
    (value) => getDisplayValue(value, traitDef, 'us').minDecimals,
  );

  expect(minDecimals).toEqual([2, 0, 0]);
});

test('a value published from a metric table is displayed as its source value', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('lb', 'lb/day', 'in', 'sq in'),
      fc.integer({ min: 0, max: 3 }),
      fc.integer({ min: -20_000, max: 20_000 }),
      (unit, maxDecimals, stepCount) => {
        const sourceValue = stepCount / 10 ** maxDecimals;
        const catalogValue = sourceValue / findUnitConversion(unit).factor;
        const traitDef = buildTraitDef({ key: 'X', unit, maxDecimals });

        expect(getDisplayValue(catalogValue, traitDef, 'metric').value).toBe(sourceValue);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('getPercentileFraction is longest at percentile 1', () => {
  expect([1, 51, 100].map(getPercentileFraction)).toEqual([1, 0.5, 0.01]);
});
