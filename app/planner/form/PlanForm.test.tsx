import { act, screen, waitFor } from '@testing-library/react-native';

import { readPlans } from '@/src/db/plans';
import { buildPlan, editStep } from '@/tests/factories/plan';
import {
  getStepTimes,
  pressMenuAction,
  renderPlan,
  renderPlanner,
} from '@/tests/support/planScreens';
import { enterText, pickDate, pressButton, pressOption } from '@/tests/support/renderApp';

async function startCowPlan() {
  const app = await renderPlanner();
  await pressButton('Create a plan');
  await pressOption('Cows');
  await pressOption(/^7-day CO-Synch/);
  return app;
}

test('lists no protocol until cows or heifers is chosen, then only theirs', async () => {
  await renderPlanner();
  await pressButton('Create a plan');
  expect(screen.queryByText(/CO-Synch/)).toBeNull();

  await pressOption('Cows');

  expect(screen.getByText('7-day CO-Synch + CIDR')).toBeOnTheScreen();
  expect(screen.queryByText(/MGA|Estradiol/)).toBeNull();
});

test('asks for a protocol again when the group changes, and keeps the date', async () => {
  await startCowPlan();
  await pickDate('Timed AI date', '2100-05-15');

  await pressOption('Heifers');
  expect(screen.queryByRole('button', { name: 'Save plan' })).toBeNull();
  await pressOption(/^7-day CO-Synch/);

  await waitFor(() => expect(getStepTimes().at(-1)).toBe('Sat, May 15 · 2:00 PM'));
});

test('names each invalid field and saves nothing', async () => {
  const { userDatabase } = await startCowPlan();
  await enterText('Head count', '10000');

  await pressButton('Save plan');

  expect(await screen.findByText('Enter a whole number from 1 to 9,999.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a name of up to 60 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
  expect(await readPlans(userDatabase)).toEqual([]);
});

test('marks night steps and returns to the protocol time with one tap', async () => {
  await startCowPlan();
  await pickDate('Timed AI date', '2100-05-15');
  await pickDate('Timed AI time', '14:00');
  expect(await screen.findAllByText('At night')).toHaveLength(2);

  await pressButton('Use the protocol’s time');

  await waitFor(() => expect(getStepTimes()[0]).toBe('Wed, May 5 · 5:00 PM'));
});

test('offers the earliest date when the first step is past', async () => {
  await startCowPlan();
  await pickDate('Timed AI date', '2020-05-15');
  await screen.findByText(/The first step is already past/);

  await pressButton(/^Use \w{3} \d/);

  await waitFor(() => expect(screen.queryByText(/already past/)).not.toBeOnTheScreen());
});

test('moves nothing when the question about past steps is closed', async () => {
  await renderPlan(buildPlan({ breedingAt: '2020-05-15T08:00' }));
  await pressMenuAction('Edit plan');
  await pickDate('Timed AI date', '2100-05-15');

  await pressButton('Close');

  await waitFor(() => expect(screen.queryByText('Were these steps done?')).not.toBeOnTheScreen());
  expect(screen.getByText('May 15, 2020')).toBeOnTheScreen();
});

test('reopens a completed plan that moves into the future with no step done', async () => {
  await renderPlan(buildPlan({ breedingAt: '2020-05-15T08:00' }));
  expect(screen.getByText('Completed')).toBeOnTheScreen();
  await pressMenuAction('Edit plan');

  await pickDate('Timed AI date', '2100-05-15');
  await pressButton('None were done');
  await screen.findByText('May 15, 2100');
  await pressButton('Save plan');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
  expect(getStepTimes()[0]).toBe('Wed, May 5 · 5:00 PM');
});

test('refuses to save when the AI moves before an edited step', async () => {
  const plan = editStep(buildPlan(), 1, { at: '2100-05-12T18:00' });
  const { userDatabase } = await renderPlan(plan);
  await pressMenuAction('Edit plan');
  await pickDate('Timed AI date', '2100-05-11');
  await screen.findByText(/must come after/);

  await pressButton('Save plan');

  await waitFor(() => expect(screen.getAllByText(/must come after/)).toHaveLength(2));
  expect(await readPlans(userDatabase)).toEqual([plan]);
});

test('duplicates a plan as a draft on a new date, and leaves the original', async () => {
  const plan = editStep(buildPlan({ status: 'scheduled' }), 1, { at: '2100-05-12T18:00' });
  const { userDatabase } = await renderPlan(plan);

  await pressMenuAction('Duplicate');
  await pickDate('Timed AI date', '2100-06-15');
  await pressButton('Save plan');

  await screen.findByRole('heading', { name: 'Spring cows (copy)' });
  expect(await readPlans(userDatabase)).toMatchObject([
    plan,
    { status: 'draft', steps: [{}, { at: '2100-06-12T18:00' }, {}] },
  ]);
});

test('offers a saved protocol in a new plan', async () => {
  await renderPlan(editStep(buildPlan(), 1, { at: '2100-05-12T18:00' }));
  await pressMenuAction('Save as my protocol');
  await enterText('Protocol name', 'Late PGF');
  await pressButton('Save');
  await screen.findByText('Protocol saved');
  await pressButton('Back');

  await pressButton('New plan');
  await pressOption('Cows');
  await pressOption(/^Late PGF/);
  await pickDate('Timed AI date', '2100-06-15');

  expect(getStepTimes()[1]).toBe('Sat, Jun 12 · 6:00 PM');
});

test('keeps a step that was edited from a reminder while the form was open', async () => {
  const plan = buildPlan();
  const { services, userDatabase } = await renderPlan(plan);
  await pressMenuAction('Edit plan');
  await enterText('Head count', '75');
  act(() => services.reminders.openReminder({ kind: 'plan', id: plan.id }));
  await pressButton(/CIDR out \+ PGF/);
  await pickDate('Time', '18:00');
  await pressButton('Save step');
  await screen.findByText('Edited');
  await pressButton('Back');

  await pressButton('Save plan');

  await screen.findByText(/75 cows/);
  expect((await readPlans(userDatabase))[0]!.steps[1]!.at).toBe('2100-05-12T18:00');
});
