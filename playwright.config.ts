import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './tests/e2e/support/chromium';
import type { AppOptions } from './tests/e2e/support/fixtures';

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

const SCREENSHOT_VARIANTS = {
  'en-light': { ...PHONE, language: 'en', colorScheme: 'light' },
  'es-dark': { ...PHONE, language: 'es', colorScheme: 'dark' },
  'pt-small': { ...SMALL_PHONE, language: 'pt', colorScheme: 'light' },
  'es-large-text': { ...PHONE, language: 'es', colorScheme: 'light', fontScale: 2 },
} as const;

export default defineConfig<AppOptions>({
  globalSetup: './tests/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['./tests/screenshots/support/contactSheetReporter.ts']],
  use: {
    ...PHONE,
    isMobile: true,
    hasTouch: true,
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.ts' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, variant]) => ({
      name: `screens-${name}`,
      testDir: 'tests/screenshots',
      testMatch: '*.screens.ts',
      use: { ...variant, deviceScaleFactor: 2 },
    })),
  ],
});
