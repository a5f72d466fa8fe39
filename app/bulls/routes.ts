import type { RouteTable } from '../navigation/types';
import { BullDetailScreen } from './detail/BullDetailScreen';

declare module '../navigation/types' {
  interface RouteParams {
    BullDetail: { bullId: string };
  }
}

export const BULL_ROUTES: RouteTable = {
  BullDetail: { component: BullDetailScreen },
};
