import { expect, test } from './support/fixtures';
import { FEATURED_BULL, getBullRows, pressBull } from '../e2e/support/bullActions';
import { pressExactButton } from '../e2e/support/buttons';
import { storeTanks } from '../e2e/support/tankData';

const NOTE = 'First-calf heifers, spring group';

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('favorites', async ({ app, page, t, capture, server }) => {
  const openTab = (name) => page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click();
  await app.openWithCatalog();
  const line = { bullId: '99AN1482', bullLabel: FEATURED_BULL, straws: 24 };
  await storeTanks(app, [{ name: 'Barn tank', lines: [line] }]);
  await openTab('favorites');
  await capture('favorites-empty');
  await pressExactButton(page, t('favorites.empty.action'));

  for (const name of ['Red Fork Stockman', 'White Butte Ledger', FEATURED_BULL]) {
    await pressBull(page, t, name);
    await pressExactButton(page, t('favorites.add'));
    if (name !== 'Red Fork Stockman') {
      await page.getByRole('button', { name: t('favorites.note.add') }).click();
      await page.getByPlaceholder(t('favorites.note.placeholder')).fill(NOTE);
      if (name === FEATURED_BULL) await capture('note-sheet');
      await pressExactButton(page, t('common.save'));
      await expect(page.getByRole('button', { name: t('common.save') })).toBeHidden();
    }
    if (name === FEATURED_BULL) await capture('detail-favorite');
    await pressExactButton(page, t('common.back'));
  }

  const { version, catalog } = await server.adminClient.getCurrentCatalog();
  await server.adminClient.publishCatalog(
    {
      ...catalog,
      bulls: catalog.bulls.filter(({ id }) => id !== '99CH988'),
      traitValues: catalog.traitValues.filter(({ bullId }) => bullId !== '99CH988'),
    },
    version,
  );
  await app.restart();
  await pressExactButton(page, t('catalog.update'));
  await pressExactButton(page, t('common.close'));
  await openTab('favorites');
  await page.getByRole('button', { name: t('bulls.sort.title') }).click();
  await page.getByRole('radio', { name: /WW$/ }).first().click();
  await capture('favorites');

  await page.getByText(t('bulls.notInCatalog')).click();
  await capture('detail-not-in-catalog');
  await pressExactButton(page, t('favorites.remove'));
  await capture('remove-favorite');
});

test('detail', async ({ app, page, t, capture, server }) => {
  await app.openWithCatalog();
  await pressBull(page, t, FEATURED_BULL);
  await capture('detail');
  await scrollToTop(page.getByText(t('bulls.detail.tapHint')));
  await capture('detail-traits');
  await page.getByTestId('trait-BW').click();
  await capture('trait-sheet');
  await pressExactButton(page, t('common.close'));
  await scrollToTop(page.getByRole('heading', { name: t('media.videos') }));
  await capture('detail-media');

  await page.getByText(t('media.tapToPlay')).click();
  await capture('video');
  await pressExactButton(page, t('common.back'));
  await pressExactButton(page, t('media.photo', { position: 1, total: 4 }));
  await capture('photo-viewer');
  await pressExactButton(page, t('common.back'));

  await pressExactButton(page, t('bulls.detail.share'));
  await capture('share-sheet');
  await page.route(`${server.url}/media/*.mp4`, () => undefined);
  await page
    .getByText(t('media.video', { position: 1 }))
    .last()
    .click();
  await capture('share-progress');
});

test('without a connection', async ({ app, page, t, capture, server }) => {
  await app.openWithCatalog();
  await page.route(/\.(jpg|mp4)$/, (route) => route.abort());
  await pressBull(page, t, FEATURED_BULL);
  await page.getByText(t('media.tapToPlay')).click();
  await capture('video-failed');
  await app.setNetworkState('offline');
  await capture('video-offline');
  await pressExactButton(page, t('common.back'));
  await scrollToTop(page.getByRole('heading', { name: t('media.videos') }));
  await capture('detail-media-offline');
  await pressExactButton(page, t('media.photo', { position: 2, total: 4 }));
  await capture('photo-viewer-offline');
  await pressExactButton(page, t('common.back'));
  await pressExactButton(page, t('favorites.add'));
  await scrollToTop(
    page.getByRole('button', { name: t('media.photo', { position: 1, total: 4 }) }),
  );
  await capture('detail-offline');

  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('settings.title') }).click();
  await scrollToTop(page.getByRole('heading', { name: t('media.offline.title') }));
  await capture('pictures-offline');
  await app.setNetworkState('metered');
  await capture('pictures-missing');
  await page.route(`${server.url}/media/*`, () => undefined);
  await pressExactButton(page, t('media.offline.download'));
  await page.getByRole('button', { name: t('common.cancel') }).scrollIntoViewIfNeeded();
  await capture('pictures-downloading');
});

test('compare', async ({ app, page, t, capture }) => {
  await app.openWithCatalog();
  await pressExactButton(page, t('compare.title'));
  await capture('select-none');
  await page.getByPlaceholder(t('bulls.searchPlaceholder')).fill('99AN1');
  for (const index of [0, 1, 2]) await getBullRows(page).nth(index).click();
  await capture('select-three');
  await pressExactButton(page, t('compare.open', { count: 3 }));
  await capture('compare-three');

  await pressExactButton(page, t('compare.add'));
  await page.getByPlaceholder(t('bulls.searchPlaceholder')).last().fill('Sandhill Advance 40K');
  await getBullRows(page).last().click();
  await capture('compare-mixed-breeds');
  await scrollToTop(page.getByRole('heading', { name: t('bulls.groups.carcass') }));
  await capture('compare-scrolled');

  await pressExactButton(page, t('common.back'));
  await pressBull(page, t, 'Red Fork Stockman');
  await pressExactButton(page, t('compare.title'));
  await capture('compare-replace');
  await page.getByRole('button', { name: 'Sandhill Advance 40K' }).click();
  const removeButton = page.getByRole('button', { name: t('compare.remove', { name: '' }) });
  for (let removedCount = 0; removedCount < 3; removedCount += 1) await removeButton.last().click();
  await capture('compare-one');
  await removeButton.click();
  await capture('compare-empty');
});
