import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { RouteTable } from './types';
import { BULL_ROUTES } from '../bulls/routes';
import { BACKUP_ROUTES } from '../more/backup/routes';
import { GESTATION_ROUTES } from '../more/gestation/routes';
import { MORE_ROUTES } from '../more/routes';
import { SAVED_SEARCH_ROUTES } from '../more/searches/routes';
import { BREEDING_ROUTES } from '../planner/breeding/routes';
import { PLANNER_ROUTES } from '../planner/routes';
import { TANK_ROUTES } from '../tanks/routes';

const ROUTES: RouteTable = {
  ...BULL_ROUTES,
  ...PLANNER_ROUTES,
  ...BREEDING_ROUTES,
  ...TANK_ROUTES,
  ...MORE_ROUTES,
  ...SAVED_SEARCH_ROUTES,
  ...GESTATION_ROUTES,
  ...BACKUP_ROUTES,
};

export const Stack = createNativeStackNavigator();

export const STACK_OPTIONS = { headerShown: false };

/**
 * Every stack registers the screens that keep the tab bar, so they open in the current tab.
 * Only the root stack registers the others, and navigation to them bubbles up to it.
 */
export function renderScreens(stack: 'root' | 'tab'): ReactElement[] {
  return Object.entries(ROUTES)
    .filter(([, route]) => stack === 'root' || !route.hidesTabBar)
    .map(([name, route]) => (
      <Stack.Screen key={name} name={name} component={route.component as ComponentType} />
    ));
}
