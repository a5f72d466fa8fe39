import { expect, test } from './support/fixtures';
import { pressButton, pressExactButton } from '../e2e/support/buttons';
import { storeTanks, type TankInput } from '../e2e/support/tankData';

const NOW = '2027-04-20T09:00:00-05:00';
const LANDMARK = { bullId: '99AN1482', bullLabel: 'Cedar Rim Landmark' };
const ADVANCE = { bullId: '99HP871', bullLabel: 'Sandhill Advance 40K' };

const TANKS: TankInput[] = [
  {
    name: 'Barn tank',
    location: 'Calving shed',
    fillDates: ['2026-12-11', '2027-02-05', '2027-04-02'],
    lines: [
      { ...LANDMARK, canister: 1, cane: 'A', straws: 24, useCount: 1 },
      { ...ADVANCE, canister: 1, cane: 'D', straws: 10, isSexed: true },
      { bullId: '99AR964', bullLabel: 'Red Fork Stockman', canister: 1, cane: 'E', straws: 0 },
      { bullId: '99SM217', bullLabel: 'Tallgrass Full House', canister: 2, cane: '7', straws: 28 },
      { bullId: '99AN1519', bullLabel: 'Basalt Creek Anvil', canister: 3, straws: 40 },
      { bullId: '99AN7', bullLabel: 'Prairie Monarch', canister: 5, cane: 'B', straws: 30 },
      { bullLabel: 'Dad’s old Hereford', canister: 6, cane: 'X', straws: 10, lotNumber: '0412' },
    ],
  },
  {
    name: 'Truck tank',
    canisterCount: 10,
    fillDates: ['2027-02-19'],
    lines: [
      { ...LANDMARK, canister: 4, cane: 'C', straws: 8, isSexed: true, lotNumber: '2417' },
      { bullId: '99CH988', bullLabel: 'White Butte Ledger', canister: 9, straws: 1250 },
    ],
  },
  { name: 'Spare', canisterCount: 3, fillDates: ['2027-02-26'], lines: [] },
];

test('first tank', async ({ app, page, t, capture }) => {
  await app.openWithCatalog({ now: NOW });
  await page.getByRole('tab', { name: t('common.tabs.tanks') }).click();
  await capture('empty');

  await pressButton(page, t('tanks.addTank'));
  await pressButton(page, t('tanks.tankForm.submit'));
  await capture('tank-form-error');
  await page.getByLabel(t('tanks.tankForm.name')).last().fill('Barn tank');
  await pressButton(page, t('tanks.tankForm.submit'));
  await pressButton(page, 'Barn tank');
  await capture('tank-empty');

  await pressButton(page, t('tanks.nitrogen.notLogged'));
  await app.callFakes((fakes) => fakes.reminders.setPermission('denied'));
  await page.getByRole('switch').click();
  await capture('nitrogen-empty-denied');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.moreActions'));
  await page.getByRole('button', { name: t('tanks.history.title'), exact: true }).click();
  await capture('history-empty');

  await pressButton(page, t('tanks.detail.addFirst'));
  await pressButton(page, t('tanks.lineForm.submit'));
  await page.getByRole('radio', { name: '8' }).click();
  await capture('line-form-error');
  await page.getByRole('button', { name: t('tanks.fields.bull'), exact: true }).click();
  await page.getByPlaceholder(t('bulls.searchPlaceholder')).last().fill('Cedar Rim L');
  await capture('bull-picker');
  await pressButton(page, 'Cedar Rim Landmark');
  await capture('line-form');
});

test('changes', async ({ app, page, t, capture }) => {
  const countInput = page.getByLabel(t('tanks.fields.straws'), { exact: true });
  async function enterCount(text: string) {
    // The click waits for the sheet to stop; focusing earlier would scroll the page behind it.
    await countInput.click();
    await countInput.fill(text);
    await countInput.blur();
  }
  const openLineMenu = () => page.getByText(LANDMARK.bullLabel, { exact: true }).last().click();
  await app.openWithCatalog({ now: NOW });
  await storeTanks(app, TANKS);
  await page.getByRole('tab', { name: t('common.tabs.tanks') }).click();
  await pressButton(page, 'Barn tank');
  await capture('tank');

  await pressButton(page, t('tanks.use.fromLine', { line: ADVANCE.bullLabel }));
  await enterCount('12');
  await capture('use-refused');
  await enterCount('3');
  await page.getByLabel(t('tanks.use.note')).fill('214, 309, 417');
  await capture('use');
  await pressButton(page, t('tanks.use.submit', { count: 3 }));
  await capture('used');
  await pressButton(page, t('common.close'));

  await openLineMenu();
  await capture('line-menu');
  await pressExactButton(page, t('tanks.move.title'));
  await enterCount('4');
  await page.getByRole('radio', { name: 'Truck tank' }).click();
  await capture('move');
  await pressButton(page, t('tanks.move.submit', { count: 4 }));
  await expect(countInput).toBeHidden();
  await pressButton(page, t('common.close'));
  await openLineMenu();
  await pressExactButton(page, t('tanks.recount.title'));
  await enterCount('19');
  await capture('recount');
  await pressButton(page, t('tanks.recount.submit', { count: 19 }));
  await pressButton(page, t('common.undo'));
  await expect(page.getByText(t('tanks.history.undoneNotice')).first()).toBeVisible();
  await pressButton(page, t('common.close'));
  await openLineMenu();
  await pressExactButton(page, t('tanks.remove.title'));
  await capture('remove');
  await pressButton(page, t('common.close'));

  await pressButton(page, `${t('tanks.location.canister', { canister: 5 })} ·`);
  await capture('tank-scrolled');
  await pressButton(page, t('common.moreActions'));
  await capture('tank-menu');
  await pressButton(page, t('tanks.deleteTank.action'));
  await capture('delete-tank');
  await pressButton(page, t('common.cancel'));
  await pressExactButton(page, t('tanks.history.title'));
  await capture('history');
  await pressButton(page, t('tanks.history.undoLatest'));
  await capture('history-undo');
});

test('overview and nitrogen', async ({ app, page, t, capture }) => {
  await app.openWithCatalog({ now: NOW });
  await storeTanks(app, TANKS);
  await page.getByRole('tab', { name: t('common.tabs.tanks') }).click();
  await capture('tanks');

  const searchField = page.getByPlaceholder(t('tanks.search.placeholder'));
  await searchField.fill('99an');
  await capture('search');
  await searchField.fill('zzz');
  await capture('search-no-matches');
  await pressButton(page, t('tanks.search.showAll'));

  await pressButton(page, 'Truck tank');
  await capture('tank-overdue');
  await page
    .getByText(t('tanks.nitrogen.overdueBy', { count: 4 }))
    .last()
    .click();
  await capture('nitrogen-overdue');
  await pressButton(page, t('tanks.nitrogen.logFill'));
  await capture('log-fill');
  await pressButton(page, t('tanks.nitrogen.saveFill'));
  await page.getByRole('switch').click();
  await capture('nitrogen');

  await page.getByRole('tab', { name: t('common.tabs.bulls') }).click();
  await page.getByPlaceholder(t('bulls.searchPlaceholder')).fill(LANDMARK.bullId);
  await page.getByTestId('bull-name').first().click();
  await pressButton(page, `${t('tanks.strawsOnHand', { count: 32 })} · Barn tank`);
  await capture('on-hand-locations');
});

test('editing and failures', async ({ app, page, t, capture }) => {
  await app.openWithCatalog({ now: NOW });
  await storeTanks(app, TANKS);
  await page.getByRole('tab', { name: t('common.tabs.tanks') }).click();
  await pressButton(page, 'Barn tank');
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('tanks.tankForm.editTitle'));
  await capture('edit-tank');
  await pressButton(page, t('common.back'));

  await app.callFakes(async (fakes) => {
    const connection = await fakes.database.open('user.db');
    await connection.execute(`CREATE TRIGGER fault BEFORE INSERT ON inventory_history
      BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);
  });
  await pressButton(page, t('tanks.use.fromLine', { line: ADVANCE.bullLabel }));
  await pressButton(page, t('tanks.use.submit', { count: 1 }));
  await expect(page.getByText(t('common.errors.actionFailed')).first()).toBeVisible();
  await capture('save-failed');

  await app.restart();
  await app.callFakes((fakes) => fakes.reminders.openReminder({ kind: 'tank', id: 'deleted' }));
  await expect(page.getByText(t('tanks.missing.title'))).toBeVisible();
  await capture('tank-deleted');
});
