import type { RouteTable } from '../../navigation/types';
import { GestationScreen } from './GestationScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    /** `breedingDate` is `yyyy-MM-dd`. */
    Gestation: { breedingDate?: string } | undefined;
  }
}

export const GESTATION_ROUTES: RouteTable = {
  Gestation: { component: GestationScreen },
};
