import { chooseFile, openBackupScreen, readSharedFile } from './support/backupFiles';
import { getBullRows } from './support/bullActions';
import { getButton, pressButton } from './support/buttons';
import { createFilterDriver } from './support/filterDriver';
import { expect, test } from './support/fixtures';
import { PlannerDriver } from './support/plannerDriver';

const SIRE = { id: '99AN1482', name: 'Cedar Rim Landmark' };
const OTHER_BULL_NAMES = ['Cedar Rim Daybreak', 'Cedar Rim Patrón'];

async function removeBullFromCatalog({ adminClient }, bullId: string) {
  const { version, catalog } = await adminClient.getCurrentCatalog();
  const bulls = catalog.bulls.filter((bull) => bull.id !== bullId);
  const traitValues = catalog.traitValues.filter((value) => value.bullId !== bullId);
  await adminClient.publishCatalog({ ...catalog, bulls, traitValues }, version);
}

test('a new user goes through a breeding season', async ({ app, page, server, t }) => {
  test.slow();
  const filters = createFilterDriver(page, t);
  const planner = new PlannerDriver(page, t);
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const expectText = (text: string | RegExp) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  const getEventTimes = () =>
    app.callFakes(({ calendar }) =>
      calendar.getEvents().map((event) => event.startsAt.toISOString()),
    );

  await test.step('adds a tank offline, before any download', async () => {
    await app.open({ now: '2027-03-01T09:00:00-06:00' });
    await app.setNetworkState('offline');
    await expectText('Connect to download the bull catalog');
    await pressButton(page, 'Use the planner and tanks first');
    await openTab('Tanks');
    await pressButton(page, 'Add tank');
    await page.getByLabel('Name', { exact: true }).fill('Barn tank');
    await pressButton(page, 'Save tank');

    await expectText('1 tank · 0 straws');
  });

  await test.step('downloads the catalog over cellular data', async () => {
    await app.setNetworkState('metered');
    await openTab('Bulls');
    await app.downloadCatalog();

    await expectText('312 bulls');
  });

  await test.step('finds the Angus bulls in the top 10% for calving ease', async () => {
    await page.getByRole('checkbox', { name: /^Angus/ }).click();
    await filters.openSheet();
    await filters.addTrait('calving', 'CED');
    await page.getByRole('checkbox', { name: '10%' }).click();
    await filters.apply();

    await expectText('14 of 312 bulls');
    await expect(getBullRows(page).filter({ hasText: SIRE.name })).toContainText('CED+14%');
  });

  await test.step('compares three bulls', async () => {
    await pressButton(page, 'Compare');
    for (const name of [SIRE.name, ...OTHER_BULL_NAMES]) {
      await getBullRows(page).filter({ hasText: name }).click();
    }
    await pressButton(page, 'Compare 3');

    await expect(
      getButton(page, /^Calving ease direct:.*Daybreak, \+18%, Top 2%, best/),
    ).toBeVisible();
  });

  await test.step('makes one a favorite', async () => {
    await pressButton(page, `${SIRE.name} ${SIRE.id}`);
    await pressButton(page, 'Add to favorites');

    await expect(getButton(page, 'Remove from favorites')).toBeVisible();
  });

  await test.step('asks the local rep about him', async () => {
    await pressButton(page, 'Ask a rep');
    await page.getByPlaceholder('Postal code or state').fill('78201');
    await pressButton(page, /Javier Ortiz.*Serves 78201/);
    await pressButton(page, /^Text$/);

    await expect
      .poll(() => app.callFakes(({ links }) => links.getOpenedUrls().map(decodeURIComponent)))
      .toEqual([expect.stringMatching(/^sms:\+12105550100.*Cedar Rim Landmark \(99AN1482/)]);
  });

  await test.step('stocks the tank from his page', async () => {
    await planner.goBack();
    await expect(page.getByRole('heading', { name: 'Find a rep' })).toBeVisible();
    await planner.goBack();
    await pressButton(page, 'Add to tank');
    await page.getByLabel('Straws', { exact: true }).fill('30');
    await pressButton(page, 'Add to tank');

    await expect(getButton(page, '30 straws on hand · Barn tank, canister 1')).toBeVisible();
  });

  await test.step('plans the cows', async () => {
    await planner.openTab();
    await pressButton(page, 'Create a plan');
    await planner.submitPlan({
      group: 'cows',
      protocolId: 'co-synch-7-day-cows',
      name: 'Spring cows',
      headCount: '80',
      date: '2027-05-10',
    });

    await expectText('63 h after PGF');
  });

  await test.step('plans the heifers', async () => {
    await planner.goBack();
    await pressButton(page, 'New plan');
    await planner.submitPlan({
      group: 'heifers',
      protocolId: 'co-synch-7-day-heifers',
      name: 'Replacements',
      headCount: '24',
      date: '2027-04-20',
    });

    await expectText('54 h after PGF');
  });

  await test.step('checks that the tank covers the heifers', async () => {
    await pressButton(page, 'Add sire');
    await page.getByRole('radio', { name: SIRE.name }).click();
    await pressButton(page, /^Save$/);

    await expectText('24 needed · 30 on hand');
  });

  await test.step('exports the plan to the calendar', async () => {
    await pressButton(page, 'Add to calendar');

    await expect
      .poll(getEventTimes)
      .toEqual([
        '2027-04-11T13:00:00.000Z',
        '2027-04-18T13:00:00.000Z',
        '2027-04-20T19:00:00.000Z',
      ]);
  });

  await test.step('moves the breeding date, and the events follow', async () => {
    await pressButton(page, 'More actions');
    await pressButton(page, 'Edit plan');
    await planner.pickDate('Timed AI date', '2027-04-22');
    await pressButton(page, 'Save plan');

    await expect
      .poll(getEventTimes)
      .toEqual([
        '2027-04-13T13:00:00.000Z',
        '2027-04-20T13:00:00.000Z',
        '2027-04-22T19:00:00.000Z',
      ]);
  });

  await test.step('records the breeding on its day', async () => {
    await page.clock.setSystemTime('2027-04-22T16:00:00-05:00');
    await app.restart();
    await planner.openTab();
    await pressButton(page, /^Replacements/);
    await expect(getButton(page, 'Record breeding')).toBeInViewport();
    await pressButton(page, 'Record breeding');
    await pressButton(page, 'Use 24 straws');

    await expectText('Breeding recorded Apr 22 · 24 straws');
  });

  await test.step('opens the calving dates from the plan', async () => {
    await page.clock.setSystemTime('2027-05-02T09:00:00-05:00');
    await app.restart();
    await planner.openTab();
    await pressButton(page, /^Replacements/);
    await pressButton(page, 'Gestation calculator');

    await expectText('273 days to go');
    await expectText('Jan 30, 2028');
  });

  await test.step('takes a catalog update that drops the favorite', async () => {
    await removeBullFromCatalog(server, SIRE.id);
    await app.restart();
    await pressButton(page, /^Update$/);
    await expectText('311 bulls');
    await openTab('Favorites');

    await expect(
      getButton(page, /Cedar Rim Landmark.*No longer in catalog.*6 straws/),
    ).toBeVisible();
  });

  await test.step('restores a backup on a new phone', async () => {
    await openBackupScreen(page, t);
    const backupText = await readSharedFile(getButton(page, 'Save a backup'));
    await app.reinstall();
    await chooseFile(getButton(page, 'Restore a backup'), backupText);
    await pressButton(page, 'Restore backup');
    await app.downloadCatalog();
    await openTab('Tanks');

    await expectText('1 tank · 6 straws');
  });

  await test.step('finds the favorite, the rep and the plans on the new phone', async () => {
    await openTab('Favorites');
    await expect(getButton(page, /Cedar Rim Landmark.*No longer in catalog/)).toBeVisible();
    await openTab('More');
    await expect(getButton(page, 'My rep Javier Ortiz')).toBeVisible();
    await planner.openTab();
    await expectText('2 plans');
    await pressButton(page, /^Replacements/);
    await expectText('Breeding recorded Apr 22 · 24 straws');
  });
});
