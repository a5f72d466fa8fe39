import { RecordBreedingScreen } from './RecordBreedingScreen';
import type { RouteTable } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    RecordBreeding: { planId: string };
  }
}

export const BREEDING_ROUTES: RouteTable = {
  RecordBreeding: { component: RecordBreedingScreen, hidesTabBar: true },
};
