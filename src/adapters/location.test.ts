import * as Location from 'expo-location';

import { createLocationService, POSITION_TIMEOUT_MS } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 29.42, longitude: -98.49 } };
const FOUND_RESULT = { status: 'found', coordinates: { lat: 29.42, lng: -98.49 } };
const service = createLocationService();

beforeEach(() => {
  jest.resetAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

test('uses a recent position without requesting a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await service.requestLocation()).toEqual(FOUND_RESULT);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests a fix without the Android settings dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await service.requestLocation()).toEqual(FOUND_RESULT);
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await service.requestLocation()).toEqual({ status: 'denied' });
});

test('reports unavailable when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await service.requestLocation()).toEqual({ status: 'unavailable' });
});

test('reports unavailable when the fix hangs', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = service.requestLocation();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});
