import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, Suspense, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DatabasesContext, useOpenedDatabases } from '@/src/hooks/databases';
import { connectFocusToAppState, createQueryClient } from '@/src/hooks/queryClient';
import { getDeviceSettings } from '@/src/hooks/settings';
import { createI18n } from '@/src/i18n';
import { type Services, ServicesContext } from '@/src/services';

import { AppShell } from './AppShell';

const FONTS = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  ...MaterialCommunityIcons.font,
};

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <DataProviders />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, which keeps the splash screen up, until the fonts and databases are ready. */
function DataProviders(): ReactElement | null {
  const [i18n] = useState(() => createI18n(getDeviceSettings().lang));
  const [queryClient] = useState(() => createQueryClient(i18n));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const databases = useOpenedDatabases();
  useEffect(connectFocusToAppState, []);

  if (!databases || !(areFontsLoaded || fontError)) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <DatabasesContext value={databases}>
        <QueryClientProvider client={queryClient}>
          <Suspense>
            <AppShell />
          </Suspense>
        </QueryClientProvider>
      </DatabasesContext>
    </I18nextProvider>
  );
}
