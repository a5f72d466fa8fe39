import { findUnitConversion, roundToDecimals } from './units';

describe('roundToDecimals', () => {
  test.each([
    [1.005, 2, 1.01],
    [-1.005, 2, -1.01],
    [79.46, 1, 79.5],
    [-0.04, 1, 0],
  ])('rounds %d to %d decimals as %d', (value, decimalCount, expected) => {
    expect(roundToDecimals(value, decimalCount)).toBe(expected);
  });
});

describe('findUnitConversion', () => {
  test('converts pounds to kilograms', () => {
    expect(findUnitConversion('lb')).toMatchObject({ metricUnit: 'kg', factor: 0.45359237 });
  });

  test('has no conversion for centimeters', () => {
    expect(findUnitConversion('cm')).toBeUndefined();
  });
});
