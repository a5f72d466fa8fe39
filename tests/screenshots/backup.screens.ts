import { randomUUID } from 'node:crypto';

import type { BackupFile } from '@/src/domain/backup/file';
import { EMPTY_USER_DATA } from '@/src/domain/backup/userData';

import { expect, test } from './support/fixtures';
import { chooseFile, openBackupScreen, readSampleBackup } from '../e2e/support/backupFiles';

const NOW = '2027-04-20T09:00:00-05:00';

/** "Barn tank" after a technician used 3 straws of its first line and moved 2 more. */
function buildTankFile(): BackupFile {
  const file = readSampleBackup();
  const tank = file.data.tanks[0]!;
  const isInTank = ({ tankId }: { tankId: string }) => tankId === tank.id;
  const lines = file.data.lines.filter(isInTank);
  const history = file.data.history.filter(isInTank);
  const moveEntry = history.find(({ kind }) => kind === 'moveOut')!;
  const addEntry = (lineIndex: number, delta: number, kind: 'moveOut' | 'recount') => {
    const line = lines[lineIndex]!;
    line.straws += delta;
    history.push({
      ...moveEntry,
      id: randomUUID(),
      lineId: line.id,
      kind,
      delta,
      occurredAt: '2027-04-21T15:00:00.000Z',
    });
  };
  addEntry(0, -3, 'recount');
  addEntry(1, -2, 'moveOut');
  const data = { ...EMPTY_USER_DATA, tanks: [tank], lines, history };
  return { ...file, scope: { kind: 'tank', id: tank.id }, data };
}

/** "Spring cows" with fewer cows, a step note and one sire less. */
function buildPlanFile(): BackupFile {
  const file = readSampleBackup();
  const plan = { ...file.data.plans[1]!, headCount: 72 };
  plan.steps[1]!.note = 'South chute';
  const data = { ...EMPTY_USER_DATA, plans: [plan], sires: file.data.sires.slice(0, 1) };
  return { ...file, scope: { kind: 'plan', id: plan.id }, data };
}

test('backup and restore', async ({ app, page, t, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  await app.open({ now: NOW });
  await getButton(t('catalog.firstRun.skip')).click();
  await openBackupScreen(page, t);
  await capture('never-saved');

  await chooseFile(getButton(t('backup.restore')), '{"format":"sirebook","ver');
  await expect(page.getByText(t('backup.problems.truncated.title'))).toBeVisible();
  await capture('truncated-file');
  await chooseFile(getButton(t('backup.chooseAnother')), '{"format":"sirebook","version":9}');
  await expect(page.getByText(t('backup.problems.newerFormat.title'))).toBeVisible();
  await capture('newer-file');

  await chooseFile(getButton(t('backup.chooseAnother')), readSampleBackup());
  await expect(getButton(t('backup.actions.import.all'))).toBeVisible();
  await capture('restore-preview');
  await getButton(t('backup.actions.import.all')).click();
  await getButton(t('backup.save')).click();
  await expect(getButton(t('backup.saved.confirm'))).toBeVisible();
  await capture('save-confirmation');
  await getButton(t('backup.saved.confirm')).click();
  await capture('saved');

  await chooseFile(getButton(t('backup.restore')), readSampleBackup());
  await expect(page.getByText(t('backup.noChanges.title'))).toBeVisible();
  await capture('no-changes');
  await getButton(t('common.done')).click();
  await getButton(t('backup.actions.undo.all')).click();
  await expect(page.getByText(t('backup.effects.undo'))).toBeVisible();
  await capture('undo-preview');
});

test('sires and transfer', async ({ app, page, t, capture }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name }).last();
  await app.openWithCatalog({ now: NOW });
  await openBackupScreen(page, t);
  await chooseFile(getButton(t('backup.restore')), readSampleBackup());
  await getButton(t('backup.actions.import.all')).click();
  await expect(page.getByText(t('backup.applied.all'))).toBeVisible();
  await page.clock.fastForward(10_000);

  await page.getByRole('tab', { name: t('common.tabs.planner') }).click();
  await capture('planner');
  await getButton(/^Spring cows/).click();
  await getButton(t('breeding.record')).scrollIntoViewIfNeeded();
  await capture('sires');
  await getButton(t('breeding.addSire')).click();
  await capture('sire-sheet');
  await getButton(t('common.close')).click();
  await getButton(t('breeding.record')).click();
  await capture('record-breeding');
  await getButton(t('breeding.confirm', { count: 36 })).click();
  await getButton(t('breeding.repeat.confirm')).scrollIntoViewIfNeeded();
  await capture('recorded');
  await page.clock.fastForward(10_000);
  await getButton(t('breeding.repeat.confirm')).click();
  await expect(page.getByText(t('breeding.repeat.title'))).toBeVisible();
  await capture('record-again');
  await getButton(t('common.cancel')).click();
  await getButton(t('common.back')).click();

  await getButton(/^Vacas de otoño/).click();
  await getButton(t('breeding.repeat.confirm')).click();
  await expect(page.getByText(t('breeding.repeat.title'))).toBeVisible();
  await getButton(t('breeding.repeat.confirm')).click();
  await expect(page.getByText(t('breeding.noStraws'))).toBeVisible();
  await capture('record-without-straws');
  await getButton(t('common.back')).click();
  await getButton(/Peñón/).click();
  await capture('edit-sire');
  await getButton(t('breeding.form.remove')).click();
  await page.getByText(t('breeding.noSires')).scrollIntoViewIfNeeded();
  await capture('no-sires');
  await getButton(t('common.back')).click();

  await chooseFile(getButton(t('backup.importPlan')), buildPlanFile());
  await expect(getButton(t('backup.actions.import.plan'))).toBeVisible();
  await capture('plan-preview');
  await getButton(t('common.back')).click();

  await chooseFile(getButton(t('backup.importPlan')), buildTankFile());
  await expect(getButton(t('backup.actions.import.tank'))).toBeVisible();
  await capture('tank-preview');
  await getButton(t('backup.actions.import.tank')).click();
  await capture('recount-missing');
});
