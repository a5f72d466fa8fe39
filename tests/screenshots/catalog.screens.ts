import { expect, test } from './support/fixtures';

test('first run', async ({ app, page, t, capture, server }) => {
  await app.open();
  await expect(page.getByText(t('catalog.bullCount', { count: 312 }))).toBeVisible();
  await capture('first-run');

  await page.route(`${server.url}/catalog/2*`, () => undefined);
  await page.getByRole('button', { name: t('catalog.download') }).click();
  await expect(page.getByText(t('catalog.downloading', { count: 312 }))).toBeVisible();
  await capture('first-run-downloading');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await server.stop();
  await page.getByRole('button', { name: t('catalog.download') }).click();
  await expect(page.getByText(t('catalog.failures.connection'))).toBeVisible();
  await capture('first-run-failed');

  await app.setNetworkState('offline');
  await capture('first-run-offline');
  await page.getByRole('button', { name: t('catalog.firstRun.skip') }).click();
  await page.getByRole('tab', { name: t('common.tabs.bulls') }).click();
  await expect(page.getByText(t('catalog.missing.title'))).toBeVisible();
  await capture('bulls-without-catalog');
});

test('bulls', async ({ app, page, t, capture }) => {
  await app.openWithCatalog();
  await capture('bulls');

  await page.getByRole('button', { name: t('bulls.sort.title') }).click();
  await capture('sort-sheet');
  await page.getByRole('radio', { name: /WW$/ }).first().click();
  await capture('bulls-sorted');

  await page.getByPlaceholder(t('bulls.searchPlaceholder')).fill('zzz');
  await capture('bulls-no-matches');

  await page.getByPlaceholder(t('bulls.searchPlaceholder')).fill('1482');
  await page.getByText('Cedar Rim Landmark').click();
  await capture('bull-detail');
});

test('settings', async ({ app, page, t, capture }) => {
  await app.openWithCatalog();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('settings.title') }).click();
  await capture('settings');

  await page.getByRole('button', { name: t('catalog.checkForUpdate') }).click();
  await expect(page.getByText(t('catalog.upToDate'))).toBeVisible();
  await capture('settings-up-to-date');
});
