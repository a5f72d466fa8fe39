import type { ImportRequest } from '@/src/hooks/backupImport';

import { BackupScreen } from './BackupScreen';
import { ImportScreen } from './ImportScreen';
import type { RouteTable } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    Backup: undefined;
    Import: ImportRequest;
  }
}

export const BACKUP_ROUTES: RouteTable = {
  Backup: { component: BackupScreen },
  Import: { component: ImportScreen, hidesTabBar: true },
};
