import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import packageManifest from './package.json';

const LIGHT_BACKGROUND = '#FFFFFF';
const DARK_BACKGROUND = '#080808';
const BRAND_COLOR = '#0A0A0A';
const LOCALE_FILES = {
  en: './assets/locales/en.json',
  es: './assets/locales/es.json',
  pt: './assets/locales/pt.json',
};

/** Expo sets NODE_ENV to `production` for every release bundle, also under Gradle and Xcode. */
function assertReleaseServerUrl(): void {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^\s/]\S*$/.test(serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an https:// URL in a release build; got "${serverUrl}"`,
    );
  }
}

// A function, because Expo first loads this module before it sets NODE_ENV and reads `.env`.
export default function createConfig(): ExpoConfig {
  assertReleaseServerUrl();
  const appId = process.env.APP_ID || 'com.sirebook.app';
  const buildNumber = Number(process.env.BUILD_NUMBER || 1);
  const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

  return {
    name: 'Sirebook',
    slug: 'sirebook',
    version: packageManifest.version,
    scheme: 'sirebook',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    primaryColor: BRAND_COLOR,
    locales: LOCALE_FILES,
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-light.png',
          imageWidth: 200,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
        },
      ],
      ['expo-localization', { supportedLocales: Object.keys(LOCALE_FILES) }],
      [
        'expo-calendar',
        {
          calendarPermission: englishTexts.ios.NSCalendarsFullAccessUsageDescription,
          remindersPermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // expo-location links CoreMotion, and the App Store rejects that without a purpose string.
          motionUsagePermission: englishTexts.ios.NSMotionUsageDescription,
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/images/notification-icon.png', defaultChannel: 'news' },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
      './plugins/withBackupRules.ts',
    ],
    experiments: { reactCompiler: true },
    extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  };
}
