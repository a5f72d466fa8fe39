import { buildRange } from '@/tests/factories/savedSearch';

import {
  createEmptyRangeInput,
  createRangeInput,
  isDecimalPrefix,
  parseDecimal,
  parseRangeInput,
} from './rangeInput';

const POUNDS = { unit: 'lb', factor: 1, maxDecimals: 1 };
const KILOGRAMS = { unit: 'kg', factor: 0.45359237, maxDecimals: 1 };

const parseBounds = (min, max) =>
  parseRangeInput(
    { ...createEmptyRangeInput('BW'), min: { text: min }, max: { text: max } },
    POUNDS,
  );

test.each([
  ['-1.2', -1.2],
  ['−1.2', -1.2],
  ['+1.2', 1.2],
  ['.5', 0.5],
  ['-,5', -0.5],
  ['0,5', 0.5],
  [' 10. ', 10],
  [' ', null],
])('parseDecimal reads "%s" as %s', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['abc', '-', '.', '1.2.3', '1,000.5', '1e3', '0x10', '--1', '1 0', '10%', 'Infinity'])(
  'parseDecimal rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNaN();
  },
);

test('isDecimalPrefix accepts only a sign and a separator', () => {
  expect(['-', '+,', '.', '--', 'a'].map(isDecimalPrefix)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

test.each([
  ['x', '1', 'invalidNumber', ['min']],
  ['2', '1', 'minExceedsMax', ['min', 'max']],
  ['1.21', '1.24', 'tooNarrow', ['min', 'max']],
])('min "%s" with max "%s" is the error %s', (min, max, reason, boundNames) => {
  expect(parseBounds(min, max)).toEqual({ range: buildRange('BW'), error: { reason, boundNames } });
});

test('equal bounds span every value that is displayed as them', () => {
  const { range } = parseBounds('10', '10');

  expect(range.min).toBeCloseTo(9.95, 10);
  expect(range.max).toBeCloseTo(10.05, 10);
});

test('createRangeInput writes a bound in display units with the decimal separator', () => {
  const input = createRangeInput(buildRange('BW', { min: -2 }), KILOGRAMS, ',');

  expect([input.min.text, input.max.text]).toEqual(['-0,9', '']);
});

test('editing one bound does not convert the other again', () => {
  const input = createRangeInput(buildRange('BW', { min: -2, max: 2 }), KILOGRAMS, '.');

  const { range } = parseRangeInput({ ...input, max: { text: '5' } }, KILOGRAMS);

  expect(range.min).toBe(-2);
});
