import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/contract/languages';
import { PUSH_CHANNEL_ID } from '@/contract/push';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';
const USAGE_DESCRIPTION_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

function introspectConfig(settings) {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], settings));
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const metadata = Object.fromEntries(
    manifest.application[0]['meta-data'].map(({ $ }) => [
      $['android:name'],
      $['android:value'] ?? $['android:resource'],
    ]),
  );
  return { config, infoPlist: ios.infoPlist, manifest, metadata };
}

const { config, infoPlist, manifest, metadata } = introspectConfig();

describe('iOS', () => {
  test('declares only the permissions in use', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test.each(USAGE_DESCRIPTION_KEYS)('has a distinct %s in every language', (key) => {
    const texts = LANGUAGES.map((language) => {
      const localePath = path.join(PROJECT_DIRECTORY, config.locales[language]);
      return JSON.parse(readFileSync(localePath, 'utf8')).ios[key];
    });

    expect(new Set(texts.filter(Boolean)).size).toBe(LANGUAGES.length);
  });

  test('declares the supported languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('registers the URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('sirebook');
  });

  test('allows plain HTTP only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('Android', () => {
  test('declares only the permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_CALENDAR',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  test('registers the URL scheme', () => {
    const intentFilters = manifest.application[0].activity[0]['intent-filter'];

    expect(intentFilters.flatMap((filter) => filter.data ?? [])).toEqual([
      { $: { 'android:scheme': 'sirebook' } },
    ]);
  });

  test('shows push messages on the channel that the server addresses', () => {
    expect(metadata['com.google.firebase.messaging.default_notification_channel_id']).toBe(
      PUSH_CHANNEL_ID,
    );
  });

  test('turns the map off without a maps key', () => {
    expect(config.extra.hasGoogleMapsKey).toBe(false);
    expect(metadata[MAPS_KEY_NAME]).toBeUndefined();
  });

  test('turns the map on with a maps key', () => {
    const result = introspectConfig({ GOOGLE_MAPS_ANDROID_KEY: 'maps-key' });

    expect(result.config.extra.hasGoogleMapsKey).toBe(true);
    expect(result.metadata[MAPS_KEY_NAME]).toBe('maps-key');
  });
});
