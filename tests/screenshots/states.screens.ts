import { expect, test } from './support/fixtures';
import { PlannerDriver } from '../e2e/support/plannerDriver';
import { storeTanks } from '../e2e/support/tankData';

const NOW = '2027-04-20T09:00:00-05:00';
const DATA_TABS = ['favorites', 'planner', 'tanks'] as const;

test('offline with no catalog', async ({ app, page, t, capture, server }) => {
  await server.stop();
  await app.open({ now: NOW });
  await app.setNetworkState('offline');
  await page.getByRole('button', { name: t('catalog.firstRun.skip') }).click();

  for (const tab of [...DATA_TABS, 'more'] as const) {
    await page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();
    await capture(`offline-${tab}`);
  }
  await page.getByRole('button', { name: t('searches.title') }).click();
  await capture('offline-searches');
});

test('failed reads', async ({ app, page, t, capture }) => {
  await app.openWithCatalog({ now: NOW });
  await app.callFakes(async (fakes) => {
    const connection = await fakes.database.open('user.db');
    for (const table of ['favorites', 'plans', 'tanks', 'saved_searches']) {
      await connection.execute(`DROP TABLE ${table}`);
    }
  });
  await app.restart();

  for (const tab of DATA_TABS) {
    await page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();
    await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
    await capture(`failed-${tab}`);
  }
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('searches.title') }).click();
  await capture('failed-searches');
});

test('edit forms', async ({ app, page, t, capture }) => {
  const planner = new PlannerDriver(page, t);
  await app.openWithCatalog({ now: NOW });
  await page.getByTestId('bull-row').first().click();
  await planner.pressButton(t('bulls.detail.addToTank'));
  await capture('add-without-tank');

  await storeTanks(app, [{ name: 'Barn tank', lines: [{ bullLabel: 'Old Red', straws: 12 }] }]);
  await page.getByRole('tab', { name: t('common.tabs.tanks') }).click();
  await planner.pressButton('Barn tank');
  await page.getByText('Old Red', { exact: true }).last().click();
  await planner.pressButton(t('tanks.lineForm.editTitle'));
  await capture('edit-line');
  await planner.goBack();

  await planner.openTab();
  await planner.pressButton(t('planner.empty.create'));
  await planner.submitPlan({
    group: 'cows',
    protocolId: 'co-synch-7-day-cows',
    name: 'Spring cows',
    headCount: '80',
    date: '2027-05-15',
  });
  for (const action of ['edit', 'duplicate'] as const) {
    await planner.pressButton(t('common.moreActions'));
    await planner.pressButton(t(`planner.menu.${action}`));
    await capture(`${action}-plan`);
    await planner.goBack();
  }
});
