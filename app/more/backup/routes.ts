import type { RouteTable } from '../../navigation/types';

export const BACKUP_ROUTES: RouteTable = {};
