import type { RouteTable } from '../navigation/types';

export const TANK_ROUTES: RouteTable = {};
