import { expect, test } from './support/fixtures';
import { createFilterDriver } from '../e2e/support/filterDriver';

test('filter sheet', async ({ app, page, t, capture }) => {
  const filters = createFilterDriver(page, t);
  await app.openWithCatalog();
  await page.getByRole('button', { name: t('bulls.sort.title') }).click();
  await page.getByRole('radio', { name: /WW$/ }).first().click();
  await filters.openSheet();
  await capture('sheet-empty');
  await page.getByRole('button', { name: t('bulls.groups.calving') }).click();
  await capture('sheet-group');

  await page.getByRole('button', { name: /CED$/ }).click();
  await capture('sheet-trait-added');
  await filters.getBoundField('min').fill('10');
  await filters.addTrait('calving', 'BW');
  await filters.getBoundField('min').fill('2');
  await filters.getBoundField('max').fill('1');
  await filters.getBoundField('min').focus();
  await capture('sheet-error');
  await filters.getBoundField('min').fill('');
  await filters.getBoundField('min', 0).focus();
  await capture('sheet-ranges');
  await filters.apply();
  await capture('list-two-filters');
  await filters.openSheet();
  await filters.addTrait('management', 'PAP');
  await page.getByRole('checkbox', { name: '50%' }).last().click();
  await capture('sheet-percentile');
  await filters.apply();
  await capture('list-filtered');

  await page.getByRole('checkbox', { name: /^Hereford/ }).click();
  await capture('list-no-matches');
  await filters.openSheet();
  await page.getByText(t('filters.noValues')).scrollIntoViewIfNeeded();
  await capture('sheet-trait-without-values');
});

test('saved searches', async ({ app, page, t, capture, server }) => {
  const filters = createFilterDriver(page, t);
  await app.openWithCatalog({ now: '2027-04-20T09:00:00-05:00' });
  await filters.openSavedSearches();
  await capture('searches-empty');
  await page.getByRole('button', { name: t('searches.empty.action') }).click();

  await filters.openSheet();
  await filters.addTrait('calving', 'BW');
  await filters.getBoundField('max').fill('1');
  await page.getByRole('button', { name: t('searches.save') }).click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('name-error');
  await filters.submitName(t('searches.namePlaceholder'));

  await page.getByRole('checkbox', { name: /^Angus \d/ }).click();
  await filters.openSheet();
  await filters.addTrait('carcass', 'Marb');
  await page.getByRole('checkbox', { name: '25%' }).last().click();
  await filters.saveSearch('Angus, Prime grid, north pasture 2027');
  await filters.openSavedSearches();
  await expect(page.getByText('“Angus')).toBeHidden({ timeout: 10_000 });
  await capture('searches');

  await filters.swipeRow(t('searches.namePlaceholder'));
  await capture('searches-swiped');
  await page.getByRole('button', { name: t('searches.rename'), exact: true }).click();
  await capture('rename');
  await filters.submitName('Heifers');

  await filters.removeTraitFromCatalog(server, 'Marb');
  await app.restart();
  await page.getByRole('button', { name: t('catalog.update') }).click();
  await filters.openSavedSearches();
  await page.getByText(t('searches.missingTraits.note', { traits: '' })).click();
  await capture('missing-trait');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('searches.actions', { name: 'Heifers' }) }).click();
  await capture('searches-menu');
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await capture('searches-deleted');
});
