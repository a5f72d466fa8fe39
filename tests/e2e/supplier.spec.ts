import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { DEV_PUBLISHER_TOKEN } from '@/dev/launcher/settings';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

/** Runs the publisher's command line and returns its standard output. */
async function runPublisher(serverUrl: string, args: string[]) {
  const env = { ...process.env, SERVER_URL: serverUrl, PUBLISHER_TOKEN: DEV_PUBLISHER_TOKEN };
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'publisher', '--', ...args],
    { env },
  );
  return stdout;
}

/** The server pushes only to devices that registered before the publication. */
async function openRegisteredApp(app: AppDriver, page: Page) {
  const registration = page.waitForResponse('**/push/register', { timeout: 90_000 });
  await app.openWithCatalog();
  expect((await registration).ok()).toBe(true);
}

test('check 11: a published news item arrives as a push, opens and is shared', async ({
  app,
  page,
  server,
}) => {
  await openRegisteredApp(app, page);
  // Taps the message that the gateway delivers.
  await app.callFakes(({ push }) => void push.onMessage(push.openMessage));

  await runPublisher(server.url, ['news', 'publish', 'templates/news.csv']);

  await expect(page.getByRole('heading', { name: 'Spring catalog is out' })).toBeVisible();
  await page.getByRole('button', { name: 'Share' }).click();
  await expect
    .poll(() => app.callFakes(({ sharing }) => sharing.getSharedTexts()))
    .toEqual([
      { title: 'Spring catalog is out', message: expect.stringContaining('Twelve young sires') },
    ]);
});

test('check 12: a published catalog shows the banner, and updating keeps the favorites', async ({
  app,
  page,
  server,
}, testInfo) => {
  await openRegisteredApp(app, page);
  await page.getByPlaceholder('Name, code or reg. no.').fill('99AN1482');
  await page.getByText('Cedar Rim Landmark').click();
  await page.getByRole('button', { name: 'Add to favorites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  const tablePath = testInfo.outputPath('sires.csv');
  await writeFile(
    tablePath,
    'Name,Code,Breed,BW\nCedar Rim Landmark,99AN1482,Angus,-0.7\nLone Butte,99HP100,Hereford,2.1\n',
  );

  await runPublisher(server.url, ['catalog', 'publish', tablePath, '--units', 'us', '--yes']);

  await expect(page.getByText('New genetic data is available')).toBeVisible();
  await server.stop();
  await app.restart();
  await expect(page.getByText('New genetic data is available')).toBeVisible();
  await server.start();
  await page.getByRole('button', { name: 'Update' }).click();
  await expect(page.getByText('Lone Butte')).toBeVisible();
  const { version } = (await server.adminClient.getCurrentCatalog())!;
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText(`Catalog ${version} · up to date`)).toBeVisible();
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await expect(
    page.getByRole('button', { name: /Cedar Rim Landmark.*99AN1482 · Angus/ }),
  ).toBeVisible();
});

test('imported reps are found by postal code with the server stopped', async ({
  app,
  page,
  server,
}) => {
  await runPublisher(server.url, ['reps', 'import', 'templates/reps.csv']);
  await app.openWithCatalog();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Find a rep' }).click();
  await expect(page.getByTestId('rep-name')).toHaveCount(3);
  await server.stop();
  await app.restart();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Find a rep' }).click();
  await page.getByPlaceholder('Postal code or state').fill('05602-1234');
  await page.getByRole('button', { name: /Owen Thibault.*Serves 05602-1234/ }).click();
  await page.getByRole('button', { name: 'Call' }).click();

  expect(await app.callFakes(({ links }) => links.getOpenedUrls())).toEqual(['tel:+18025550122']);
});
