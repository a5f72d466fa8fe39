import type { RouteTable } from '../navigation/types';

export const PLANNER_ROUTES: RouteTable = {};
