import { randomUUID } from 'node:crypto';

import type { BackupFile } from '@/src/domain/backup/file';
import { EMPTY_USER_DATA } from '@/src/domain/backup/userData';

import { expect, test } from './support/fixtures';
import { chooseFile, openBackupScreen, readSampleBackup } from '../e2e/support/backupFiles';
import { getButton, pressButton } from '../e2e/support/buttons';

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
  await app.open({ now: NOW });
  await pressButton(page, t('catalog.firstRun.skip'));
  await openBackupScreen(page, t);
  await capture('never-saved');

  await chooseFile(getButton(page, t('backup.restore')), '{"format":"sirebook","ver');
  await expect(page.getByText(t('backup.problems.truncated.title'))).toBeVisible();
  await capture('truncated-file');
  await chooseFile(getButton(page, t('backup.chooseAnother')), '{"format":"sirebook","version":9}');
  await expect(page.getByText(t('backup.problems.newerFormat.title'))).toBeVisible();
  await capture('newer-file');

  await chooseFile(getButton(page, t('backup.chooseAnother')), readSampleBackup());
  await expect(getButton(page, t('backup.actions.import.all'))).toBeVisible();
  await capture('restore-preview');
  await pressButton(page, t('backup.actions.import.all'));
  await pressButton(page, t('backup.save'));
  await expect(getButton(page, t('backup.saved.confirm'))).toBeVisible();
  await capture('save-confirmation');
  await pressButton(page, t('backup.saved.confirm'));
  await capture('saved');

  await chooseFile(getButton(page, t('backup.restore')), readSampleBackup());
  await expect(page.getByText(t('backup.noChanges.title'))).toBeVisible();
  await capture('no-changes');
  await pressButton(page, t('common.done'));
  await pressButton(page, t('backup.actions.undo.all'));
  await expect(page.getByText(t('backup.effects.undo'))).toBeVisible();
  await capture('undo-preview');
});

test('sires and transfer', async ({ app, page, t, capture }) => {
  await app.openWithCatalog({ now: NOW });
  await openBackupScreen(page, t);
  await chooseFile(getButton(page, t('backup.restore')), readSampleBackup());
  await pressButton(page, t('backup.actions.import.all'));
  await expect(page.getByText(t('backup.applied.all'))).toBeVisible();
  await page.clock.fastForward(10_000);

  await page.getByRole('tab', { name: t('common.tabs.planner') }).click();
  await capture('planner');
  await pressButton(page, /^Spring cows/);
  await getButton(page, t('breeding.record')).scrollIntoViewIfNeeded();
  await capture('sires');
  await pressButton(page, t('breeding.addSire'));
  await capture('sire-sheet');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('breeding.record'));
  await capture('record-breeding');
  await pressButton(page, t('breeding.confirm', { count: 36 }));
  await getButton(page, t('breeding.repeat.confirm')).scrollIntoViewIfNeeded();
  await capture('recorded');
  await page.clock.fastForward(10_000);
  await pressButton(page, t('breeding.repeat.confirm'));
  await expect(page.getByText(t('breeding.repeat.title'))).toBeVisible();
  await capture('record-again');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.back'));

  await pressButton(page, /^Vacas de otoño/);
  await pressButton(page, t('breeding.repeat.confirm'));
  await expect(page.getByText(t('breeding.repeat.title'))).toBeVisible();
  await pressButton(page, t('breeding.repeat.confirm'));
  await expect(page.getByText(t('breeding.noStraws'))).toBeVisible();
  await capture('record-without-straws');
  await pressButton(page, t('common.back'));
  await pressButton(page, /Peñón/);
  await capture('edit-sire');
  await pressButton(page, t('breeding.form.remove'));
  await page.getByText(t('breeding.noSires')).scrollIntoViewIfNeeded();
  await capture('no-sires');
  await pressButton(page, t('common.back'));

  await chooseFile(getButton(page, t('backup.importPlan')), buildPlanFile());
  await expect(getButton(page, t('backup.actions.import.plan'))).toBeVisible();
  await capture('plan-preview');
  await pressButton(page, t('common.back'));

  await chooseFile(getButton(page, t('backup.importPlan')), buildTankFile());
  await expect(getButton(page, t('backup.actions.import.tank'))).toBeVisible();
  await capture('tank-preview');
  await pressButton(page, t('backup.actions.import.tank'));
  await capture('recount-missing');
});
