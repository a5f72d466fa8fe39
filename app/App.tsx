import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { i18n as I18n } from 'i18next';
import { type ReactElement, Suspense, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DatabasesContext, useOpenedDatabases } from '@/src/hooks/databases';
import { getFormatter } from '@/src/hooks/formatter';
import { connectFocusToAppState, createQueryClient } from '@/src/hooks/queryClient';
import { getDeviceSettings } from '@/src/hooks/settings';
import { createI18n } from '@/src/i18n';
import { type Services, ServicesContext } from '@/src/services';

import { AppShell } from './AppShell';
import { RecoveryScreen } from './recovery/RecoveryScreen';

const FONTS = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  ...MaterialCommunityIcons.font,
};

void preventAutoHideAsync();

/** Renders nothing, which keeps the splash screen up, until the fonts are loaded. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [i18n] = useState(() => createI18n(getDeviceSettings().lang, getFormatter));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  useEffect(connectFocusToAppState, []);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <DataProviders i18n={i18n} />
              </ErrorBoundary>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function DataProviders({ i18n }: { i18n: I18n }): ReactElement | null {
  const [queryClient] = useState(() => createQueryClient(i18n));
  const databases = useOpenedDatabases();
  if (!databases) return null;
  return (
    <DatabasesContext value={databases}>
      <QueryClientProvider client={queryClient}>
        <Suspense>
          <AppShell />
        </Suspense>
      </QueryClientProvider>
    </DatabasesContext>
  );
}
