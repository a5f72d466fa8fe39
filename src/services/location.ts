import type { ComponentType } from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Prompts for permission when needed. Always resolves. */
  requestLocation(): Promise<LocationResult>;
}

export interface MapPin extends Coordinates {
  id: string;
  title: string;
}

export interface PinMapProps {
  pins: MapPin[];
  userCoordinates: Coordinates | null;
  colorScheme: 'light' | 'dark';
  onPinPress: (pinId: string) => void;
}

/** Fills its parent and fits the viewport to `pins` and `userCoordinates`. */
export type PinMapComponent = ComponentType<PinMapProps>;
