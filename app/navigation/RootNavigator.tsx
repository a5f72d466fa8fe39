import type { ReactElement } from 'react';

import { useCatalog } from '@/src/hooks/catalog';
import { useHasSkippedFirstRun } from '@/src/hooks/settings';

import { renderScreens, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { FirstRunScreen } from '../onboarding/FirstRunScreen';

export function RootNavigator(): ReactElement | null {
  const catalogQuery = useCatalog();
  const hasSkippedFirstRun = useHasSkippedFirstRun();
  if (!catalogQuery.isFetched) return null;

  const isFirstRun = catalogQuery.data === null && !hasSkippedFirstRun;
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
