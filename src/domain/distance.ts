import type { UnitSystem } from '@/contract/units';

const EARTH_RADIUS_KM = 6371.0088;
const KILOMETERS_PER_MILE = 1.609344;

export interface Point {
  lat: number;
  lng: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns whole miles or kilometers, and at least 1. */
export function getDisplayDistance(distanceKm: number, units: UnitSystem): number {
  return Math.max(1, Math.round(units === 'us' ? distanceKm / KILOMETERS_PER_MILE : distanceKm));
}
