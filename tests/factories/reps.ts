import type { Rep } from '@/contract/reps';

/** Has only the required fields, so no `stateCodes`. */
export function buildRep(overrides: Partial<Rep> = {}): Rep {
  return {
    id: 'r12',
    name: 'J. Ortiz',
    territory: 'TX South',
    phone: '+15125550100',
    email: 'jortiz@example.com',
    lat: 29.42,
    lng: -98.49,
    postalCodes: ['78201'],
    ...overrides,
  };
}

/** In San Antonio, Montpelier and Amarillo. */
export function buildReps(): Rep[] {
  return [
    buildRep(),
    buildRep({
      id: 'r23',
      name: 'Owen Thibault',
      territory: 'Northeast',
      lat: 44.26,
      lng: -72.58,
      postalCodes: ['05602'],
      stateCodes: ['VT', 'NH'],
    }),
    buildRep({
      id: 'r2',
      name: 'Carla Whitfield',
      territory: 'Texas Panhandle',
      lat: 35.22,
      lng: -101.83,
      postalCodes: ['79101', '78250'],
    }),
  ];
}
