import { createFilterDriver } from './support/filterDriver';
import { expect, test } from './support/fixtures';

test('the sheet counts and applies a negative bound, offline', async ({ app, page, t, server }) => {
  const filters = createFilterDriver(page, t);
  const { catalog } = await server.adminClient.getCurrentCatalog();
  const count = catalog.traitValues.filter(
    ({ traitKey, value }) => traitKey === 'BW' && value <= -0.5,
  ).length;
  await app.openWithCatalog();
  await server.stop();

  await filters.openSheet();
  await filters.addTrait('calving', 'BW');
  await filters.getBoundField('max').pressSequentially('-,5');
  await expect(filters.getApplyButton()).toHaveText(t('filters.applyCount', { count }));
  await filters.apply();

  await expect(page.getByText('BW ≤ −0.5 lb')).toBeVisible();
  await expect(
    page.getByText(t('bulls.matchCount', { matchCount: count, count: catalog.bulls.length })),
  ).toBeVisible();
});

test.describe('a saved search after a restart', () => {
  let filters;

  test.beforeEach(async ({ app, page, t }) => {
    filters = createFilterDriver(page, t);
    await app.openWithCatalog();
    await filters.openSheet();
    await filters.addTrait('calving', 'CED');
    await filters.getBoundField('min').fill('10');
    await filters.saveSearch('Heifer bulls');
    await app.restart();
    await filters.openSavedSearches();
  });

  test('is applied by a tap', async ({ page }) => {
    await page.getByText('Heifer bulls', { exact: true }).click();

    await filters.openSheet();

    await expect(filters.getBoundField('min')).toHaveValue('10');
  });

  test('is deleted by a swipe', async ({ page, t }) => {
    await filters.swipeRow('Heifer bulls');

    await page.getByRole('button', { name: t('common.delete'), exact: true }).click();

    await expect(page.getByText(t('searches.empty.title'))).toBeVisible();
  });
});
