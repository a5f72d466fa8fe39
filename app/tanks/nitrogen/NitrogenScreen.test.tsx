import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { storeFill, storeTank } from '@/tests/factories/tanks';
import { openTab, pickDate, pressButton, renderApp } from '@/tests/support/renderApp';

async function openOverdueTank() {
  const app = await renderApp({
    state: 'skipped',
    prepare: async ({ userDatabase }) => {
      const { tankId } = await storeTank(userDatabase);
      await storeFill(userDatabase, tankId, '2020-01-05');
    },
  });
  await openTab('tanks');
  await pressButton(/Barn tank/);
  await pressButton(/days overdue/);
  return app;
}

async function logFillToday() {
  await pressButton('Log a fill');
  await pressButton('Save fill');
  await screen.findByText('Nitrogen due in 56 days');
}

test('with the reminder on, a fill schedules it for the due date', async () => {
  const { services } = await openOverdueTank();
  fireEvent.press(await screen.findByRole('switch'));
  await screen.findByRole('switch', { checked: true });
  await logFillToday();

  await waitFor(() => expect(services.reminders.getReminders('tank')).toHaveLength(2));
  const [reminder] = services.reminders.getReminders('tank');
  expect(reminder?.title).toBe('Barn tank');
  expect(differenceInCalendarDays(reminder!.at, new Date())).toBe(56);
});

test('a denied permission is explained and leaves the reminder off', async () => {
  const { services } = await openOverdueTank();
  services.reminders.setPermission('denied');
  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText(/Allow notifications/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a reminder that is on without permission shows a warning', async () => {
  await renderApp({
    state: 'skipped',
    prepare: ({ userDatabase }) => storeTank(userDatabase, { isReminderOn: true }),
  });
  await openTab('tanks');
  await pressButton(/Barn tank/);
  await pressButton(/No nitrogen fill logged/);

  expect(await screen.findByText(/Allow notifications/)).toBeOnTheScreen();
});

test('a fill in the future is refused', async () => {
  await openOverdueTank();
  await pressButton('Log a fill');
  await pickDate('Filled on', '2999-01-01');

  expect(await screen.findByText('Choose today or an earlier date.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save fill' })).toBeDisabled();
});

test('a deleted fill can be restored', async () => {
  await openOverdueTank();
  await pressButton('Delete the fill of Jan 5, 2020');
  await screen.findByText('No nitrogen fill logged');
  await pressButton('Undo');

  expect(await screen.findByText('Jan 5, 2020')).toBeOnTheScreen();
});

test('a tapped reminder launches the app on its tank', async () => {
  await renderApp({
    state: 'skipped',
    prepare: async ({ userDatabase, services }) => {
      const { tankId } = await storeTank(userDatabase);
      services.reminders.openReminder({ kind: 'tank', id: tankId });
    },
  });

  expect(await screen.findByRole('button', { name: 'Log a fill' })).toBeOnTheScreen();
});
