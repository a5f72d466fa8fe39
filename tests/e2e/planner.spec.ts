import { expect, test } from './support/fixtures';
import { PlannerDriver } from './support/plannerDriver';

test('plans across the daylight saving change offline, and keeps the plan after a restart', async ({
  app,
  page,
  server,
  t,
}) => {
  const planner = new PlannerDriver(page, t);
  await app.openWithCatalog({ now: '2027-03-01T09:00:00-06:00' });
  await app.setNetworkState('offline');
  await server.stop();
  await planner.openTab();
  await planner.pressButton('Create a plan');
  await planner.submitPlan({
    group: 'cows',
    protocolId: 'co-synch-7-day-cows',
    name: 'Spring cows',
    headCount: '80',
    date: '2027-03-15',
  });

  await expect(page.getByText('62 h after PGF · breed 6:00 AM to 12:00 PM')).toBeVisible();
  await planner.pressButton('Add to calendar');
  await expect(page.getByText('The steps are in your calendar')).toBeVisible();
  const eventTimes = await app.callFakes((fakes) =>
    fakes.calendar.getEvents().map((event) => event.startsAt.toISOString()),
  );
  expect(eventTimes).toEqual([
    '2027-03-05T23:00:00.000Z',
    '2027-03-12T23:00:00.000Z',
    '2027-03-15T13:00:00.000Z',
  ]);

  await app.restart();
  await planner.openTab();
  await expect(page.getByRole('button', { name: /in 4 days.*GnRH \+ CIDR in/i })).toBeVisible();
  await expect(page.getByText('Scheduled')).toBeVisible();
});

test('keeps an injection that was given when the AI moves', async ({ app, page, t }) => {
  const planner = new PlannerDriver(page, t);
  await app.openWithCatalog({ now: '2027-05-13T09:00:00-05:00' });
  await planner.openTab();
  await planner.pressButton('Create a plan');
  await planner.submitPlan({
    group: 'cows',
    protocolId: 'co-synch-7-day-cows',
    name: 'Spring cows',
    headCount: '80',
    date: '2027-05-15',
  });

  await planner.pressButton('Timed AI + GnRH');
  await planner.pickDate('Time', '14:00');
  await planner.pressButton('Save step');
  await planner.pressButton('Keep those done');
  await planner.pressButton('Save anyway');

  await expect(page.getByTestId('step-time')).toHaveText([
    'Wed, May 5 · 5:00 PM',
    'Wed, May 12 · 5:00 PM',
    'Sat, May 15 · 2:00 PM',
  ]);
  await expect(page.getByText('Outside the AI window: 69 h after PGF')).toBeVisible();
});
