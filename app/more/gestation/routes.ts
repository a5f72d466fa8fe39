import type { RouteTable } from '../../navigation/types';

export const GESTATION_ROUTES: RouteTable = {};
