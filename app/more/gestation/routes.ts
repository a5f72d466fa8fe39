import { GestationScreen } from './GestationScreen';
import type { RouteTable } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    /** `breedingDate` is `yyyy-MM-dd`. */
    Gestation: { breedingDate?: string } | undefined;
  }
}

export const GESTATION_ROUTES: RouteTable = {
  Gestation: { component: GestationScreen },
};
