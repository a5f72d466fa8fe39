import type { RouteTable } from '../navigation/types';
import { TankDetailScreen } from './detail/TankDetailScreen';
import { LineFormScreen } from './forms/LineFormScreen';
import { TankFormScreen } from './forms/TankFormScreen';
import { TankHistoryScreen } from './history/TankHistoryScreen';
import { NitrogenScreen } from './nitrogen/NitrogenScreen';

declare module '../navigation/types' {
  interface RouteParams {
    TankDetail: { tankId: string; canister?: number };
    TankHistory: { tankId: string };
    TankNitrogen: { tankId: string };
    TankForm: { tankId?: string };
    /** `bullLabel` names a bull that the catalog lacks. */
    LineForm: {
      tankId?: string;
      lineId?: string;
      bullId?: string;
      bullLabel?: string;
      canister?: number;
    };
  }
}

export const TANK_ROUTES: RouteTable = {
  TankDetail: { component: TankDetailScreen },
  TankHistory: { component: TankHistoryScreen },
  TankNitrogen: { component: NitrogenScreen },
  TankForm: { component: TankFormScreen, hidesTabBar: true },
  LineForm: { component: LineFormScreen, hidesTabBar: true },
};
