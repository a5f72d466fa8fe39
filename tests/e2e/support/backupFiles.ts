import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { BackupFile } from '@/src/domain/backup/file';

const FIXTURE_PATH = path.join(__dirname, '../../fixtures/release-1.0.0/backup.json');

/** The release fixture without its settings, so restoring it keeps the test's language. */
export function readSampleBackup(): BackupFile {
  const file = JSON.parse(readFileSync(FIXTURE_PATH, 'utf8'));
  return { ...file, createdAt: '2027-04-12T22:40:00.000Z', data: { ...file.data, settings: [] } };
}

export async function openBackupScreen(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('backup.settingsItem') }).click();
}

/** Presses `button` and answers the file chooser that it opens. */
export async function chooseFile(button: Locator, contents: string | object) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  const text = typeof contents === 'string' ? contents : JSON.stringify(contents);
  await (
    await chooser
  ).setFiles({
    name: 'sirebook-2027-04-12.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Presses `button` and returns the text of the file that it shares. */
export async function readSharedFile(button: Locator) {
  const download = button.page().waitForEvent('download');
  await button.click();
  return readFileSync(await (await download).path(), 'utf8');
}
