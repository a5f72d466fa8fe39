import type { ImportRequest } from '@/src/hooks/backup';

import { BackupScreen } from './BackupScreen';
import { ImportScreen } from './ImportScreen';
import type { RouteTable } from '../../navigation/types';
import { BREEDING_ROUTES } from '../../planner/breeding/routes';

declare module '../../navigation/types' {
  interface RouteParams {
    Backup: undefined;
    Import: ImportRequest;
  }
}

export const BACKUP_ROUTES: RouteTable = {
  ...BREEDING_ROUTES,
  Backup: { component: BackupScreen },
  Import: { component: ImportScreen, hidesTabBar: true },
};
