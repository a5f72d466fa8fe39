import type { RouteTable } from '../../navigation/types';

export const SAVED_SEARCH_ROUTES: RouteTable = {};
