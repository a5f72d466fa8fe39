import { NavigationContainer } from '@react-navigation/native';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import { ConfirmationHost } from '@/components/ConfirmationHost';
import { NoticeHost } from '@/components/NoticeHost';
import { OverlayBackground } from '@/components/Overlay';
import { PAPER_THEMES } from '@/constants/paperTheme';
import { useSettings } from '@/src/hooks/settings';

import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './navigation/RootNavigator';
import { NAVIGATION_THEMES } from './navigation/themes';

/** Applies the language and theme settings around the navigator. */
export function AppShell(): ReactElement {
  const { i18n } = useTranslation();
  const { lang, theme } = useSettings();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useLayoutEffect(() => {
    if (i18n.language !== lang) void i18n.changeLanguage(lang);
  }, [i18n, lang]);

  // Applies the theme to the system's own UI too: date dialogs, text menus and scroll indicators.
  useLayoutEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[colorScheme]}
      onReady={() => {
        setIsNavigationReady(true);
        void hideSplashScreen();
      }}
    >
      <PaperProvider theme={PAPER_THEMES[colorScheme]}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <OverlayBackground>
          <RootNavigator />
        </OverlayBackground>
        {isNavigationReady && <BackgroundTasks />}
        <ConfirmationHost />
      </PaperProvider>
      {/* Outside PaperProvider's portal host, so notices cover sheets and dialogs. */}
      <ThemeProvider theme={PAPER_THEMES[colorScheme]}>
        <NoticeHost />
      </ThemeProvider>
    </NavigationContainer>
  );
}
