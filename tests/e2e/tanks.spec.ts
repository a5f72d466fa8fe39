import { readFile } from 'node:fs/promises';

import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { storeTanks } from './support/tankData';

test('offline, straws added from a bull are used once, survive a restart and are exported', async ({
  app,
  page,
  server,
}) => {
  await app.openWithCatalog();
  await server.stop();
  await page.getByPlaceholder('Name, code or reg. no.').fill('99BN305');
  await page.getByText('Río Seco Relámpago').click();

  await pressButton(page, 'Add to tank');
  await pressButton(page, 'Add tank');
  await page.getByLabel('Name', { exact: true }).fill('=Barn');
  await pressButton(page, 'Save tank');
  await page.getByRole('radio', { name: '2' }).click();
  await pressButton(page, 'Add to tank');
  await pressButton(page, '10 straws on hand · =Barn, canister 2');
  await pressButton(page, /^Use straws:/);
  await page.getByLabel('Straws', { exact: true }).fill('3');
  await page.getByRole('button', { name: 'Use 3 straws' }).dblclick();
  await expect(page.getByTestId('line-count')).toHaveText('7');

  await app.restart();
  await page.getByRole('tab', { name: 'Tanks' }).click();
  await pressButton(page, 'More actions');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export inventory');
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\uFEFFTank,Canister,.*\r\n'=Barn,2,,Río Seco Relámpago,99BN305,.*,No,,7$/);
});

test('tapping a canister scrolls to its lines', async ({ app, page }) => {
  const lines = Array.from({ length: 120 }, (_, index) => ({
    bullLabel: `Bull ${index}`,
    canister: Math.floor(index / 20) + 1,
    straws: 10,
  }));
  await app.openWithCatalog();
  await storeTanks(app, [{ name: 'Barn tank', lines }]);
  await page.getByRole('tab', { name: 'Tanks' }).click();
  await page.getByRole('button', { name: 'Barn tank' }).click();

  await page.getByRole('button', { name: 'Canister 5 · 200 straws' }).click();

  await expect(page.getByRole('heading', { name: 'Canister 5' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Bull 80 10 straws' })).toBeInViewport();
});
