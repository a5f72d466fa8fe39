import { expect, test } from './support/fixtures';
import { pressButton } from '../e2e/support/buttons';

test('news', async ({ app, page, t, capture, server }) => {
  await app.openWithCatalog();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await expect(page.getByText(t('news.unreadCount', { count: 5 }))).toBeVisible();
  await capture('more');

  await pressButton(page, new RegExp(`^${t('news.title')}`));
  await pressButton(page, /Río Seco Relámpago/);
  await capture('news-detail');
  await pressButton(page, t('common.back'));
  await capture('news');

  await app.setNetworkState('offline');
  await capture('news-offline');
  await app.callFakes(({ push }) => push.openMessage({ type: 'news', id: 'unknown' }));
  await capture('news-item-offline');
  await app.setNetworkState('unmetered');
  await expect(page.getByText(t('news.deleted.title'))).toBeVisible();
  await capture('news-item-deleted');

  await page.route(`${server.url}/news*`, () => undefined);
  await app.callFakes(({ push }) => push.receiveMessage({ type: 'news', id: 'unknown' }));
  await capture('news-item-loading');
});

test('reps', async ({ app, page, t, capture }) => {
  await app.openWithCatalog();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await pressButton(page, t('reps.title'));
  await capture('reps');

  await app.callFakes(({ location }) => location.setCoordinates(null));
  await pressButton(page, t('reps.location.request'));
  await capture('reps-location-unavailable');
  await app.callFakes(({ location }) => location.setPermission('denied'));
  await pressButton(page, t('reps.location.request'));
  await capture('reps-location-denied');
  await app.callFakes(({ location }) => {
    location.setPermission('granted');
    location.setCoordinates({ lat: 30.05, lng: -99.14 });
  });
  await pressButton(page, t('common.openSettings'));
  await pressButton(page, t('reps.location.request'));
  await capture('reps-nearest');

  const queries = { 'postal-code': '78201', nearby: '78210', state: 'tx', 'no-match': '99999' };
  for (const [name, query] of Object.entries(queries)) {
    await page.getByPlaceholder(t('reps.searchPlaceholder')).fill(query);
    await capture(`reps-${name}`);
  }
  await pressButton(page, /Ana Lucía Peña/);
  await page.getByRole('switch').click();
  await capture('rep-detail');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.clearSearch'));
  await app.setNetworkState('offline');
  await capture('reps-offline');
});

test('asking a rep', async ({ app, page, t, capture }) => {
  await app.openWithCatalog();
  await page.getByPlaceholder(t('bulls.searchPlaceholder')).fill('99AN1482');
  await page.getByText('Cedar Rim Landmark').click();
  await pressButton(page, t('reps.ask.anyRep'));
  await page.getByPlaceholder(t('reps.searchPlaceholder')).fill('78201');
  await capture('ask-locator');
  await pressButton(page, /Javier Ortiz.*78201/);
  await app.callFakes(({ links }) => links.failNext('openUrl'));
  await pressButton(page, t('reps.contact.email'));
  await capture('ask-without-email-app');

  await app.restart();
  await page.getByPlaceholder(t('bulls.searchPlaceholder')).fill('99AN1482');
  await page.getByText('Cedar Rim Landmark').click();
  await pressButton(page, t('reps.ask.myRep'));
  await capture('ask-sheet');
});

test('settings', async ({ app, page, t, capture, server }) => {
  await app.open();
  await app.callFakes(({ push }) => push.setPermission('denied'));
  await app.downloadCatalog();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await pressButton(page, t('settings.title'));
  await page.getByText(t('settings.notifications.noToken')).scrollIntoViewIfNeeded();
  await capture('settings-notifications-denied');

  await page.route(`${server.url}/push/register`, (route) => route.abort());
  await app.callFakes(({ push }) => push.setPermission('granted'));
  await pressButton(page, t('settings.notifications.enable'));
  await expect(page.getByText(t('settings.notifications.failed'))).toBeVisible();
  await capture('settings-registration-pending');
});

test('nothing stored', async ({ app, page, t, capture, server }) => {
  await page.route(new RegExp(`${server.url}/(news|reps)`), (route) => route.fulfill({ json: [] }));
  await app.open();
  await app.setNetworkState('offline');
  await pressButton(page, t('catalog.firstRun.skip'));
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await capture('more-without-catalog');

  for (const feature of ['reps', 'news'] as const) {
    await app.setNetworkState('offline');
    await pressButton(page, t(`${feature}.title`));
    await capture(`${feature}-never-loaded`);
    await app.setNetworkState('unmetered');
    await expect(page.getByText(t(`${feature}.empty.title`))).toBeVisible();
    await capture(`${feature}-empty`);
    await pressButton(page, t('common.back'));
  }
});
