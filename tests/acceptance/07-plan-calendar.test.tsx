import { screen } from '@testing-library/react-native';

import { getStepTimes, renderPlanner } from '../support/planScreens';
import { enterText, pickDate, pressButton, pressOption } from '../support/renderApp';

test('check 7: step dates equal start plus offsets, and appear in the calendar', async () => {
  const { services } = await renderPlanner();

  await pressButton('Create a plan');
  await pressOption('Cows');
  await pressOption(/^7-day CO-Synch/);
  await enterText('Project name', 'Spring cows');
  await enterText('Head count', '80');
  await pickDate('Timed AI date', '2100-05-15');
  await pressButton('Save plan');
  await pressButton('Add to calendar');

  expect(await screen.findByRole('button', { name: 'Update calendar' })).toBeOnTheScreen();
  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  expect(getStepTimes()).toEqual([
    'Wed, May 5 · 5:00 PM',
    'Wed, May 12 · 5:00 PM',
    'Sat, May 15 · 8:00 AM',
  ]);
  expect(
    services.calendar
      .getEvents()
      .map((event) => [event.title, event.startsAt, event.alarmMinutesBefore]),
  ).toEqual([
    ['GnRH + CIDR in · Spring cows (80 cows)', new Date(2100, 4, 5, 17), 60],
    ['CIDR out + PGF · Spring cows (80 cows)', new Date(2100, 4, 12, 17), 60],
    ['Timed AI + GnRH · Spring cows (80 cows)', new Date(2100, 4, 15, 8), 60],
  ]);
});
