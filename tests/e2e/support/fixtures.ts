/* eslint no-empty-pattern: [warn, { allowObjectPatternsAsParameters: true }] -- Playwright reads a fixture's dependencies from this pattern. */
import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@/contract/languages';
import { createI18n } from '@/src/i18n';

import { AppDriver } from './appDriver';
import { startCatalogServer, type CatalogServer } from './catalogServer';
import { cloneDatabase } from './sampleDatabase';

const LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-MX', pt: 'pt-BR' };

/** Set these, and Playwright's `colorScheme` and `viewport`, with `test.use`. */
export interface AppOptions {
  language: Language;
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
}

interface AppFixtures {
  /** The real server, on this test's own copy of the sample data. */
  server: CatalogServer;
  /** Translates a key into `language`. */
  t: TFunction;
  /** Fails the test on an uncaught error in the page. */
  app: AppDriver;
}

export const test = baseTest.extend<AppOptions & AppFixtures>({
  language: ['en', { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],
  locale: ({ language }, provide) => provide(LOCALES[language]),
  baseURL: async ({}, provide) => provide(process.env.PREVIEW_URL),

  server: async ({}, provide) => {
    const database = await cloneDatabase(process.env.TEMPLATE_DATABASE_URL!);
    const server = await startCatalogServer(database.url);
    await provide(server);
    await server.stop();
    await database.drop();
  },

  t: ({ language }, provide) => provide(createI18n(language).t),

  app: async ({ server, page, t, safeAreaInsets, fontScale }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript(
      (settings) => {
        globalThis.sirebookSettings = settings;
      },
      { serverUrl: server.url, pushGatewayUrl: server.pushGatewayUrl, fontScale },
    );
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await provide(new AppDriver(page, t));

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
