import type { Coordinates, LocationService } from '@/src/services/location';

import { createFakePermission, type PermissionControls } from './permission';

/** Kerrville, Texas. */
const DEFAULT_COORDINATES: Coordinates = { lat: 30.05, lng: -99.14 };

export interface FakeLocation extends LocationService, PermissionControls {
  /** Null simulates a device that gets no fix. */
  setCoordinates(coordinates: Coordinates | null): void;
}

export function createFakeLocation(): FakeLocation {
  const permission = createFakePermission();
  let currentCoordinates: Coordinates | null = DEFAULT_COORDINATES;
  return {
    async requestLocation() {
      if (!(await permission.request())) return { status: 'denied' };
      if (!currentCoordinates) return { status: 'unavailable' };
      return { status: 'found', coordinates: currentCoordinates };
    },
    ...permission.controls,
    setCoordinates(coordinates) {
      currentCoordinates = coordinates;
    },
  };
}
