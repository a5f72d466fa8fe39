import type { RouteTable } from '../navigation/types';
import { SettingsScreen } from './settings/SettingsScreen';

declare module '../navigation/types' {
  interface RouteParams {
    Settings: undefined;
  }
}

export const MORE_ROUTES: RouteTable = {
  Settings: { component: SettingsScreen },
};
