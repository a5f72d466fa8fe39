import fc from 'fast-check';

import { UNIT_SYSTEMS } from '@/contract/units';
import { buildCatalog, buildTraitDef } from '@/tests/factories/catalog';
import { buildInstalledCatalog } from '@/tests/factories/installedCatalog';
import { buildFilter, buildSavedSearch } from '@/tests/factories/savedSearch';

import { searchBulls } from './bullSearch';
import { sortBulls } from './bullSort';
import { createRangeInput, parseRangeInput } from './rangeInput';
import { resolveSavedSearch, savedSearchSchema } from './savedSearch';
import { hasLimit } from './traitRange';
import { getDisplayUnit, getDisplayValue } from './traits';

const RUN_OPTIONS = { seed: 20270110, numRuns: 400 };
const WORDS = ['Cedar', 'Río', 'Rim', 'Anvil', 'Peñón', 'Landmark'];
const BREEDS = ['angus', 'hereford', 'brangus'] as const;
const TRAIT_DEFS = {
  BW: buildTraitDef({ key: 'BW', unit: 'lb', maxDecimals: 1 }),
  YH: buildTraitDef({ key: 'YH', unit: 'in', maxDecimals: 1 }),
  API: buildTraitDef({ key: 'API', unit: '$', maxDecimals: 0 }),
};
const TRAIT_KEYS = Object.keys(TRAIT_DEFS);

// Steps of 0.05 produce ties, zeros, values on a rounding edge and bounds between displayed values.
const numberArbitrary = fc.integer({ min: -20, max: 20 }).map((stepCount) => stepCount / 20);
const traitArbitrary = fc.tuple(
  numberArbitrary,
  fc.constant(null),
  fc.option(fc.constantFrom(1, 5, 6, 25, 50, 90)),
);
const bullsArbitrary = fc
  .array(
    fc.record({
      name: fc.shuffledSubarray(WORDS, { minLength: 1 }).map((words) => words.join(' ')),
      breed: fc.constantFrom(...BREEDS),
      isOnHand: fc.boolean(),
      traits: fc.record(
        { BW: traitArbitrary, YH: traitArbitrary, API: traitArbitrary },
        { requiredKeys: [] },
      ),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((bulls) => bulls.map((bull, index) => ({ ...bull, id: `bull-${index}` })));
const typedRangeArbitrary = fc
  .record({
    traitKey: fc.constantFrom(...TRAIT_KEYS),
    min: fc.option(numberArbitrary, { freq: 2 }),
    max: fc.option(numberArbitrary, { freq: 2 }),
    maxPercentile: fc.constantFrom(null, null, null, 5, 25, 50),
  })
  .filter(hasLimit)
  .filter(({ min, max }) => min === null || max === null || max - min >= 1);
const criteriaArbitrary = fc.record({
  terms: fc.shuffledSubarray(['CED', 'rio', 'rí', 'vil', 'penon', 'Mark'], { maxLength: 2 }),
  breeds: fc.subarray([...BREEDS]),
  ranges: fc.uniqueArray(typedRangeArbitrary, {
    selector: (range) => range.traitKey,
    maxLength: 2,
  }),
  isOnHandOnly: fc.constantFrom(false, false, true),
  units: fc.constantFrom(...UNIT_SYSTEMS),
});

const foldText = (text) => text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
const getIds = (bulls) => bulls.map((bull) => bull.id);
const installBulls = (inputs) =>
  buildInstalledCatalog(buildCatalog(inputs, '2027.1', Object.values(TRAIT_DEFS)));
const getIdsOnHand = (inputs) => new Set(getIds(inputs.filter((bull) => bull.isOnHand)));

/** Converts typed criteria as the filter sheet does. */
function parseCriteria({ terms, breeds, ranges, isOnHandOnly, units }) {
  const parseRange = (range) =>
    parseRangeInput(
      { ...range, min: { text: String(range.min ?? '') }, max: { text: String(range.max ?? '') } },
      getDisplayUnit(TRAIT_DEFS[range.traitKey], units),
    ).range;
  return buildFilter({
    query: terms.join(' '),
    breeds,
    isOnHandOnly,
    ranges: ranges.map(parseRange),
  });
}

/** The reference compares displayed values with typed bounds, and converts no bound. */
function matchesReference(bull, criteria, isMissingValueAccepted = false) {
  const isInRange = ({ traitKey, min, max, maxPercentile }) => {
    if (!bull.traits[traitKey]) return isMissingValueAccepted;
    const [catalogValue, , percentile] = bull.traits[traitKey];
    const { value } = getDisplayValue(catalogValue, TRAIT_DEFS[traitKey], criteria.units);
    const isInPercentile =
      percentile === null ? isMissingValueAccepted : percentile <= maxPercentile;
    return (
      value >= (min ?? -Infinity) &&
      value <= (max ?? Infinity) &&
      (maxPercentile === null || isInPercentile)
    );
  };
  return (
    criteria.terms.every((term) => foldText(bull.name).includes(foldText(term))) &&
    (criteria.breeds.length === 0 || criteria.breeds.includes(bull.breed)) &&
    (!criteria.isOnHandOnly || bull.isOnHand) &&
    criteria.ranges.every(isInRange)
  );
}

function assertSearchProperty(assertResult) {
  fc.assert(
    fc.property(bullsArbitrary, criteriaArbitrary, (inputs, criteria) => {
      const { bulls } = installBulls(inputs);
      const result = searchBulls(bulls, parseCriteria(criteria), getIdsOnHand(inputs));
      assertResult(result, inputs, criteria);
    }),
    RUN_OPTIONS,
  );
}

test('the matches equal the reference', () => {
  assertSearchProperty((result, inputs, criteria) => {
    const expectedBulls = inputs.filter((bull) => matchesReference(bull, criteria));

    expect(getIds(result.bulls).sort()).toEqual(getIds(expectedBulls).sort());
  });
});

test('each breed count equals the matches with only that breed selected', () => {
  assertSearchProperty((result, inputs, criteria) => {
    const expectedCounts = BREEDS.map(
      (breed) =>
        inputs.filter((bull) => matchesReference(bull, { ...criteria, breeds: [breed] })).length,
    );

    expect(BREEDS.map((breed) => result.breedCounts[breed] ?? 0)).toEqual(expectedCounts);
  });
});

test('missingValueCount equals the matches gained by accepting missing values', () => {
  assertSearchProperty((result, inputs, criteria) => {
    const lenientCount = inputs.filter((bull) => matchesReference(bull, criteria, true)).length;

    expect(result.missingValueCount).toBe(lenientCount - result.bulls.length);
  });
});

test('the order is by value with missing values last, then by name', () => {
  const sortArbitrary = fc.record({
    sortKey: fc.constantFrom(...TRAIT_KEYS),
    sortDir: fc.constantFrom('asc', 'desc'),
  });
  fc.assert(
    fc.property(bullsArbitrary, sortArbitrary, (inputs, sort) => {
      const getRank = ({ traits }) =>
        traits[sort.sortKey] ? traits[sort.sortKey][0] * (sort.sortDir === 'asc' ? 1 : -1) : 1000;
      const expectedBulls = [...inputs].sort(
        (left, right) =>
          getRank(left) - getRank(right) || left.name.localeCompare(right.name, 'en'),
      );

      expect(getIds(sortBulls(installBulls(inputs).bulls, sort))).toEqual(getIds(expectedBulls));
    }),
    RUN_OPTIONS,
  );
});

test('a saved search that is reopened and applied in other units keeps its results', () => {
  fc.assert(
    fc.property(bullsArbitrary, criteriaArbitrary, (inputs, criteria) => {
      const catalog = installBulls(inputs);
      const storedJson = JSON.stringify(buildSavedSearch(parseCriteria(criteria)));
      const { filter } = resolveSavedSearch(
        savedSearchSchema.parse(JSON.parse(storedJson)),
        catalog,
      );
      const otherUnits = criteria.units === 'us' ? 'metric' : 'us';

      const ranges = filter.ranges.map((range) => {
        const displayUnit = getDisplayUnit(TRAIT_DEFS[range.traitKey], otherUnits);
        return parseRangeInput(createRangeInput(range, displayUnit, ','), displayUnit).range;
      });
      const { bulls } = searchBulls(catalog.bulls, { ...filter, ranges }, getIdsOnHand(inputs));

      const expectedBulls = inputs.filter((bull) => matchesReference(bull, criteria));
      expect(getIds(bulls).sort()).toEqual(getIds(expectedBulls).sort());
    }),
    RUN_OPTIONS,
  );
});
