import {
  chooseFile,
  openBackupScreen,
  readSampleBackup,
  readSharedFile,
} from './support/backupFiles';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page, t }) => {
  await app.open({ now: '2027-04-20T09:00:00-05:00' });
  await page.getByRole('button', { name: t('catalog.firstRun.skip') }).click();
  await openBackupScreen(page, t);
  await chooseFile(page.getByRole('button', { name: 'Restore a backup' }), readSampleBackup());
  await page.getByRole('button', { name: 'Restore backup' }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
});

test('a restored phone saves the same backup, and undoes the restore after a restart', async ({
  app,
  page,
  t,
}) => {
  const text = await readSharedFile(page.getByRole('button', { name: 'Save a backup' }));
  expect(JSON.parse(text).data).toEqual(readSampleBackup().data);

  await app.restart();
  await openBackupScreen(page, t);
  await page.getByRole('button', { name: 'Undo restore' }).click();
  await page.getByRole('button', { name: 'Undo restore', exact: true }).click();
  await expect(page.getByText('Changes undone')).toBeVisible();

  await page.getByRole('tab', { name: 'Tanks' }).click();
  await expect(page.getByText(t('tanks.empty.title'))).toBeVisible();
});

test('a breeding recorded in a plan is exported in the tank’s file', async ({ page, t }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  await page.getByRole('tab', { name: 'Planner' }).click();
  await getButton(/^Spring cows/).click();
  await expect(page.getByText('72 needed · 28 on hand')).toBeVisible();
  await getButton('Record breeding').click();
  await getButton('Use 36 straws').click();
  await expect(page.getByText('Breeding recorded Apr 20 · 36 straws')).toBeVisible();

  await getButton('Back').click();
  await page.getByRole('tab', { name: 'Tanks' }).click();
  await getButton(/^Barn tank/).click();
  await getButton('More actions').click();
  const tankText = await readSharedFile(getButton(t('backup.send')));

  await page.getByRole('tab', { name: 'More' }).click();
  await chooseFile(getButton('Restore a backup'), readSampleBackup());
  await getButton('Restore backup').click();
  await getButton('Replace').click();
  await chooseFile(getButton('Import a plan or tank'), tankText);
  await getButton('Import tank').click();

  await page.getByRole('tab', { name: 'Planner' }).click();
  await getButton(/^Spring cows/).click();
  await expect(page.getByText('Breeding recorded Apr 20 · 32 straws')).toBeVisible();
});
