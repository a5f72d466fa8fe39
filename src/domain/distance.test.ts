import { calculateDistanceKm, getDisplayDistance } from './distance';

test('a degree of latitude is 111.2 km', () => {
  expect(calculateDistanceKm({ lat: 30, lng: -99 }, { lat: 31, lng: -99 })).toBeCloseTo(111.2, 1);
});

test('takes the short way across the antimeridian', () => {
  expect(calculateDistanceKm({ lat: 60, lng: 179.5 }, { lat: 60, lng: -179.5 })).toBeCloseTo(
    55.6,
    1,
  );
});

test.each([
  [100, 'us', 62],
  [100.4, 'metric', 100],
  [0.1, 'us', 1],
] as const)('displays %d km in %s units as %d', (distanceKm, units, expectedDistance) => {
  expect(getDisplayDistance(distanceKm, units)).toBe(expectedDistance);
});
