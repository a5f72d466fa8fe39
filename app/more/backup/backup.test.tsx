import { screen, waitFor } from '@testing-library/react-native';

import { lastBackupAtEntry } from '@/src/db/backup/imports';
import { writeCalendarExport } from '@/src/db/calendarExports';
import { upsertPlan } from '@/src/db/plans';
import { MAX_FILE_BYTE_COUNT } from '@/src/domain/backup/file';
import { EMPTY_USER_DATA } from '@/src/domain/backup/userData';
import { buildPlan } from '@/tests/factories/plan';
import { storeTank } from '@/tests/factories/tanks';
import { storeEveryKindOfData } from '@/tests/factories/userData';
import { advanceClock, createPhone, openPhone } from '@/tests/support/phone';
import { enterText, openTab, pressButton, renderApp } from '@/tests/support/renderApp';

async function openBackupScreen() {
  await openTab('more');
  await pressButton(/^Settings/);
  await pressButton(/^Backup and restore/);
}

async function renderBackupScreen(
  prepare?: NonNullable<Parameters<typeof renderApp>[0]>['prepare'],
) {
  const app = await renderApp({ state: 'skipped', prepare });
  await openBackupScreen();
  return {
    ...app,
    phone: createPhone(app.userDatabase),
    pickFile: async (text: string) => {
      app.services.files.queuePickedFile({ name: 'picked.json', text });
      await pressButton(/^Restore a backup/);
    },
  };
}

async function exportFullBackup() {
  const phone = await openPhone();
  await storeEveryKindOfData(phone.database);
  return phone.exportFile();
}

describe('saving', () => {
  test('shares a file and shows its date once the user confirms', async () => {
    const { services } = await renderBackupScreen(({ userDatabase }) => storeTank(userDatabase));

    await pressButton('Save a backup');
    await pressButton('Yes, it is saved');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
    expect(await services.files.readText(services.sharing.getSharedFiles()[0]!.uri)).toContain(
      'Barn tank',
    );
  });

  test('records no date when the user did not save the file', async () => {
    const { userDatabase } = await renderBackupScreen();

    await pressButton('Save a backup');
    await pressButton('Not yet');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Save a backup' })).not.toBeBusy(),
    );
    expect(await lastBackupAtEntry.read(userDatabase)).toBeNull();
  });

  test('shares no backup that is too large to restore', async () => {
    const { services } = await renderBackupScreen(({ userDatabase }) =>
      userDatabase.run("INSERT INTO favorites VALUES ('b1', hex(zeroblob(?)), '', '', '')", [
        MAX_FILE_BYTE_COUNT / 2,
      ]),
    );

    await pressButton('Save a backup');

    expect(
      await screen.findByText(/^No backup was saved: your data is over 20 MB/),
    ).toBeOnTheScreen();
    expect(services.sharing.getSharedFiles()).toEqual([]);
  });
});

describe('restoring', () => {
  test('previews, restores, and undoes after a restart', async () => {
    const { phone, pickFile, restartApp } = await renderBackupScreen();
    await pickFile(await exportFullBackup());
    expect(await screen.findByText('39 straws')).toBeOnTheScreen();

    await pressButton('Restore backup');
    await screen.findByText('Backup restored');
    expect((await phone.readData()).tanks).toHaveLength(2);

    await restartApp();
    await openBackupScreen();
    await pressButton(/^Undo restore/);
    await screen.findAllByText('Removed');
    await pressButton('Undo restore');
    await screen.findByText('Changes undone');
    expect(await phone.readData()).toEqual(EMPTY_USER_DATA);
  });

  test('offers the undo in its notice', async () => {
    const { pickFile } = await renderBackupScreen();
    await pickFile(await exportFullBackup());
    await pressButton('Restore backup');

    await pressButton('Undo');

    expect(await screen.findByText(/^This takes back what the file changed/)).toBeOnTheScreen();
  });

  test('deletes the calendar events of a plan that the restore removes', async () => {
    const { services, pickFile } = await renderBackupScreen(
      async ({ userDatabase, services: { calendar } }) => {
        const plan = buildPlan();
        await upsertPlan(userDatabase, plan);
        await calendar.requestPermission();
        const eventId = await calendar.createEvent({
          title: 'GnRH',
          notes: plan.id,
          startsAt: new Date(0),
          endsAt: new Date(1),
          alarmMinutesBefore: 0,
        });
        await writeCalendarExport(userDatabase, {
          planId: plan.id,
          eventIds: [eventId],
          fingerprint: null,
        });
      },
    );
    await pickFile(await (await openPhone()).exportFile());

    await pressButton('Restore backup');
    await pressButton('Replace');

    await waitFor(() => expect(services.calendar.getEvents()).toEqual([]));
  });

  test('schedules the reminders of a restored plan', async () => {
    const sender = await openPhone();
    await upsertPlan(sender.database, buildPlan({ hasReminders: true }));
    const { services, pickFile } = await renderBackupScreen(({ services: { reminders } }) =>
      reminders.requestPermission(),
    );
    await pickFile(await sender.exportFile());

    await pressButton('Restore backup');

    await waitFor(() => expect(services.reminders.getReminders('plan')).not.toEqual([]));
  });

  test('reports a full disk and keeps the preview open', async () => {
    const { phone, pickFile } = await renderBackupScreen(({ userDatabase }) =>
      userDatabase.execute(
        "CREATE TRIGGER fail BEFORE INSERT ON nitrogen_fills BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END",
      ),
    );
    await pickFile(await exportFullBackup());

    await pressButton('Restore backup');

    expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore backup' })).toBeEnabled();
    expect(await phone.readData()).toEqual(EMPTY_USER_DATA);
  });

  test('names the cause of each bad file', async () => {
    const { services, pickFile } = await renderBackupScreen();
    await pickFile('{"format":"sirebook","version":1,"sco');
    expect(await screen.findByText('This file is incomplete')).toBeOnTheScreen();

    for (const [text, expectedTitle] of [
      ['Tank,Bull', 'This is not a Sirebook file'],
      ['{"format":"sirebook","version":2}', 'This file needs a newer Sirebook'],
      [' '.repeat(MAX_FILE_BYTE_COUNT + 1), 'This file is too large'],
    ] as const) {
      services.files.queuePickedFile({ name: 'picked.json', text });
      await pressButton('Choose another file');
      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    }
  });
});

describe('importing', () => {
  test('asks before replacing a plan that changed later on this phone', async () => {
    const sender = await openPhone();
    const plan = buildPlan();
    await upsertPlan(sender.database, plan);
    const { phone, pickFile } = await renderBackupScreen(({ userDatabase }) =>
      upsertPlan(userDatabase, { ...plan, headCount: 70, updatedAt: advanceClock() }),
    );
    await pickFile(await sender.exportFile({ kind: 'plan', id: plan.id }));

    await pressButton('Import plan');
    await screen.findByText('Replace your changes?');
    expect((await phone.readData()).plans).toMatchObject([{ headCount: 70 }]);
    await pressButton('Replace');

    await screen.findByText('Plan imported: Spring cows');
    expect((await phone.readData()).plans).toMatchObject([{ headCount: 80 }]);
  });

  test('requires a recount when both phones together used more than the line had', async () => {
    const sender = await openPhone();
    const { tankId, lineIds } = await storeTank(sender.database, {}, [{ straws: 10 }]);
    const lineId = lineIds[0]!;
    const { phone, pickFile } = await renderBackupScreen();
    await phone.importFile(await sender.exportFile());
    for (const eachPhone of [phone, sender])
      await eachPhone.commitOperation({ type: 'use', lineId, count: 6 });
    await pickFile(await sender.exportFile({ kind: 'tank', id: tankId }));

    await pressButton('Import tank');
    await screen.findByText('Enter a whole number from 0 to 9,999.');
    await enterText(/^Old Red/, '1');
    await pressButton('Import tank');

    await screen.findByText('Tank imported: Barn tank');
    expect((await phone.readLine(lineId)).straws).toBe(1);
  });
});
