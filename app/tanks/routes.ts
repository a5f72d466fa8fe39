import type { RouteTable } from '../navigation/types';

declare module '../navigation/types' {
  interface RouteParams {
    TankDetail: { tankId: string; canister?: number };
    TankHistory: { tankId: string };
    TankNitrogen: { tankId: string };
    TankForm: { tankId?: string };
    LineForm: { tankId?: string; lineId?: string; bullId?: string; canister?: number };
  }
}

export const TANK_ROUTES: RouteTable = {};
