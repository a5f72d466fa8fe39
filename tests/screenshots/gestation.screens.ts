import { expect, test } from './support/fixtures';

test('gestation calculator', async ({ app, page, t, capture }) => {
  const pickDate = async (label: string, date: string) => {
    await page.getByRole('button', { name: label, exact: true }).click();
    await page.getByTestId('date-picker-input').fill(date);
    await page.getByRole('button', { name: t('common.done') }).click();
  };
  await app.openWithCatalog({ now: '2027-08-16T09:00:00-05:00' });
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('more.gestation') }).click();

  await pickDate(t('gestation.dates.fromBreeding'), '2027-05-15');
  await capture('pregnant');

  await page.getByRole('button', { name: t('gestation.bull'), exact: true }).click();
  await capture('bull-picker');
  await page
    .getByRole('button', { name: /Antler Flat Big Sky/ })
    .last()
    .click();
  await pickDate(t('gestation.secondDate'), '2027-07-14');
  await capture('season-and-sire');

  await page.getByLabel(t('gestation.gestationDays')).fill('300');
  await expect(page.getByText(t('gestation.noResult'))).toBeVisible();
  await capture('invalid-length');

  await page.getByLabel(t('gestation.gestationDays')).fill('283');
  await pickDate(t('gestation.dates.fromBreeding'), '2026-11-06');
  await capture('due-today');
  await pickDate(t('gestation.dates.fromBreeding'), '2026-11-01');
  await capture('overdue');

  await page.getByRole('radio', { name: t('gestation.directions.fromCalving') }).click();
  await pickDate(t('gestation.dates.fromCalving'), '2028-10-01');
  await capture('from-calving');
});
