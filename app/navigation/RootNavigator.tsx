import { type ReactElement, useState } from 'react';

import { useCatalog } from '@/src/hooks/catalog';
import { useDatabases } from '@/src/hooks/databases';
import { useHasSkippedFirstRun } from '@/src/hooks/settings';

import { renderScreens, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { FirstRunScreen } from '../onboarding/FirstRunScreen';

export function RootNavigator(): ReactElement | null {
  const catalogQuery = useCatalog();
  const hasSkippedFirstRun = useHasSkippedFirstRun();
  const [wasSkippedAtLaunch] = useState(hasSkippedFirstRun);
  const { wasCatalogReset } = useDatabases();
  if (!catalogQuery.isFetched) return null;

  const isFirstRun = catalogQuery.data === null && !hasSkippedFirstRun && !wasCatalogReset;
  // The skip link names the planner, and without a catalog the Bulls tab is empty.
  const initialTab = hasSkippedFirstRun && !wasSkippedAtLaunch ? { screen: 'planner' } : undefined;
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isFirstRun ? (
        <Stack.Screen name="FirstRun" component={FirstRunScreen} />
      ) : (
        <Stack.Screen name="Tabs" component={TabNavigator} initialParams={initialTab} />
      )}
      {renderScreens('root')}
    </Stack.Navigator>
  );
}
