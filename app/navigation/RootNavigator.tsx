import type { ReactElement } from 'react';

import { useCatalog } from '@/src/hooks/catalog';
import { useDatabases } from '@/src/hooks/databases';
import { useHasSkippedFirstRun } from '@/src/hooks/settings';

import { renderScreens, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { FirstRunScreen } from '../onboarding/FirstRunScreen';

export function RootNavigator(): ReactElement | null {
  const catalogQuery = useCatalog();
  const hasSkippedFirstRun = useHasSkippedFirstRun();
  const { wasCatalogReset } = useDatabases();
  if (!catalogQuery.isFetched) return null;

  const isFirstRun = catalogQuery.data === null && !hasSkippedFirstRun && !wasCatalogReset;
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isFirstRun ? (
        <Stack.Screen name="FirstRun" component={FirstRunScreen} />
      ) : (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      )}
      {renderScreens('root')}
    </Stack.Navigator>
  );
}
