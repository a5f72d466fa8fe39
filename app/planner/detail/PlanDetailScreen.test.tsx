import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readPlans } from '@/src/db/plans';
import { buildPlan } from '@/tests/factories/plan';
import {
  getStepTimes,
  pressMenuAction,
  renderPlan,
  renderPlanner,
} from '@/tests/support/planScreens';
import {
  enterText,
  openTab,
  pickDate,
  pressButton,
  pressOption,
  returnToForeground,
} from '@/tests/support/renderApp';

const plan = buildPlan();

async function saveStepTime(stepName: RegExp, time: string) {
  await pressButton(stepName);
  await pickDate('Time', time);
  await pressButton('Save step');
}

async function renderExportedPlan() {
  const app = await renderPlan(plan);
  await pressButton('Add to calendar');
  await screen.findByText('The steps are in your calendar');
  return app;
}

async function renderPlanWithReminders() {
  const app = await renderPlan(plan);
  const getReminders = () => app.services.reminders.getReminders('plan');
  fireEvent.press(screen.getByRole('switch'));
  await waitFor(() => expect(getReminders()).toHaveLength(6));
  return { ...app, getReminders };
}

describe('steps', () => {
  test('editing the AI step changes breedingAt and moves the other steps', async () => {
    const { userDatabase } = await renderPlan(plan);

    await saveStepTime(/Timed AI/, '09:00');

    await waitFor(() => expect(getStepTimes()[0]).toBe('Wed, May 5 · 6:00 PM'));
    expect(await readPlans(userDatabase)).toMatchObject([{ breedingAt: '2100-05-15T09:00' }]);
  });

  test('saves an AI interval outside the window only after confirmation', async () => {
    const { userDatabase } = await renderPlan(plan);
    await saveStepTime(/CIDR out \+ PGF/, '08:00');
    await screen.findByText('Save outside the protocol?');
    expect(await readPlans(userDatabase)).toEqual([plan]);

    await pressButton('Save anyway');

    expect(await screen.findByText('Edited')).toBeOnTheScreen();
    expect(screen.getByText(/^Outside the AI window: 72 h/)).toBeOnTheScreen();
  });

  test('says so when a new AI date puts the first step in the past', async () => {
    await renderPlan(plan);

    await pressButton(/Timed AI/);
    await pickDate('Date', '2020-05-15');

    expect(await screen.findByText(/The first step is already past/)).toBeOnTheScreen();
  });

  test('refuses a step that is out of order', async () => {
    const { userDatabase } = await renderPlan(plan);

    await pressButton(/CIDR out \+ PGF/);
    await pickDate('Date', '2100-05-01');
    await pressButton('Save step');

    expect(await screen.findByText(/must come after “GnRH \+ CIDR in”/)).toBeOnTheScreen();
    expect(await readPlans(userDatabase)).toEqual([plan]);
  });

  test('adds a step, which resetting the steps removes', async () => {
    await renderPlan(plan);
    await pressButton('Add step');
    await pickDate('Date', '2100-06-20');
    await enterText('Other work', 'Ultrasound');
    await pressButton('Save step');
    await screen.findByText('Day 46');

    await pressButton('Reset steps');
    await pressButton('Replace steps');

    await waitFor(() => expect(getStepTimes()).toHaveLength(3));
  });
});

describe('calendar', () => {
  test('updates the events of an exported plan after an edit', async () => {
    const { services } = await renderExportedPlan();

    await saveStepTime(/Timed AI/, '09:00');

    const listHours = () => services.calendar.getEvents().map((event) => event.startsAt.getHours());
    await waitFor(() => expect(listHours()).toEqual([18, 18, 9]));
  });

  test('says that the calendar is out of date when it cannot be updated', async () => {
    const { services } = await renderExportedPlan();
    services.calendar.setPermission('denied');

    await saveStepTime(/Timed AI/, '09:00');

    expect(await screen.findByText(/Your calendar is out of date/)).toBeOnTheScreen();
  });

  test('deletes the events with the plan', async () => {
    const { services } = await renderExportedPlan();

    await pressMenuAction('Delete plan');
    await pressButton('Delete');

    expect(await screen.findByText('Plan your breeding season')).toBeOnTheScreen();
    await waitFor(() => expect(services.calendar.getEvents()).toEqual([]));
  });

  test('deletes the events of a deleted plan on returning with the permission', async () => {
    const { services } = await renderExportedPlan();
    services.calendar.setPermission('denied');
    await pressMenuAction('Delete plan');
    await pressButton('Delete');
    await screen.findByText(/once you allow calendar access/);
    await screen.findByText('Plan your breeding season');

    services.calendar.setPermission('granted');
    returnToForeground();

    await waitFor(() => expect(services.calendar.getEvents()).toEqual([]));
  });
});

describe('reminders', () => {
  test('follow an edit', async () => {
    const { getReminders } = await renderPlanWithReminders();

    await saveStepTime(/Timed AI/, '09:00');

    await waitFor(() => expect(getReminders().at(-1)!.at).toEqual(new Date(2100, 4, 15, 8)));
  });

  test('follow the language', async () => {
    const { getReminders } = await renderPlanWithReminders();
    await pressButton('Back');

    await openTab('more');
    await pressButton(/^Settings/);
    await pressOption('Español');

    await waitFor(() => expect(getReminders()[0]!.title).toBe('Mañana: GnRH + Colocar CIDR'));
  });

  test('stop when the plan is marked as completed', async () => {
    const { getReminders } = await renderPlanWithReminders();

    await pressMenuAction('Mark as completed');

    await waitFor(() => expect(getReminders()).toEqual([]));
  });

  test('stay off when notifications are denied', async () => {
    const { services } = await renderPlan(plan);
    services.reminders.setPermission('denied');

    fireEvent.press(screen.getByRole('switch'));

    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('open their plan when tapped', async () => {
    const { services } = await renderPlanner([plan]);

    act(() => services.reminders.openReminder({ kind: 'plan', id: plan.id }));

    expect(await screen.findByRole('heading', { name: 'Spring cows' })).toBeOnTheScreen();
  });
});

test('shares a text summary', async () => {
  const { services } = await renderPlan(plan);

  await pressButton('Share');
  await pressButton(/^Text summary/);

  await waitFor(() => expect(services.sharing.getSharedTexts()[0]?.message).toContain('Day 7'));
});

test('shares a calendar file', async () => {
  const { services } = await renderPlan(plan);

  await pressButton('Share');
  await pressButton(/^Calendar file/);

  await waitFor(() =>
    expect(services.sharing.getSharedFiles()[0]?.uri).toMatch(/spring-cows\.ics$/),
  );
});

test('turning reminders on keeps updatedAt, so a sent copy does not look newer', async () => {
  const { userDatabase } = await renderPlanWithReminders();

  expect(await readPlans(userDatabase)).toEqual([{ ...plan, hasReminders: true }]);
});

test('a restored scheduled plan warns of its unlinked events until it is exported', async () => {
  await renderPlanner([buildPlan({ status: 'scheduled' })]);
  fireEvent.press(await screen.findByText('Not linked to your calendar'));
  await screen.findByText(/^Since the restore/);

  await pressButton('Add to calendar');

  await screen.findByText('The steps are in your calendar');
  expect(screen.queryByText(/^Since the restore/)).toBeNull();
});
