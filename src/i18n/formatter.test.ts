import { createFormatter } from './formatter';

const STEP_TIME = new Date(2027, 4, 12, 17, 0);

test.each([
  ['en', 'Wed, May 12 · 5:00 PM'],
  ['es', 'mié, 12 may · 17:00'],
  ['pt', 'qua, 12 mai · 17:00'],
] as const)('spells the weekday and month in %s', (language, expected) => {
  expect(createFormatter(language, language).formatDateTime(STEP_TIME)).toBe(expected);
});

test.each([
  [1.5, '+1.5'],
  [-0.9, '−0.9'],
  [0, '0'],
])('formats signed value %p as %p', (value, expected) => {
  expect(createFormatter('en', 'en-US').formatSignedNumber(value, { maxDecimals: 1 })).toBe(
    expected,
  );
});

test.each([
  ['es-MX', '0.5'],
  ['es-AR', '0,5'],
])('uses the decimal separator of %s', (languageTag, expected) => {
  expect(createFormatter('es', languageTag).formatNumber(0.5, { maxDecimals: 1 })).toBe(expected);
});
