import * as Location from 'expo-location';

import type { LocationResult, LocationService } from '@/src/services/location';

import { withTimeout } from './timeout';

export const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 30 * 60_000;

async function getPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return (
    recentPosition ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
  );
}

async function requestLocation(): Promise<LocationResult> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'unavailable' };
    const { coords } = await withTimeout(getPosition(), POSITION_TIMEOUT_MS);
    return { status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export function createLocationService(): LocationService {
  return { requestLocation };
}
