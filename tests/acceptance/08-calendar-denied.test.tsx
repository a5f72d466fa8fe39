import { screen } from '@testing-library/react-native';

import { readPlans } from '@/src/db/plans';

import { buildPlan } from '../factories/plan';
import { renderPlan } from '../support/planScreens';
import { pressButton } from '../support/renderApp';

test('check 8: a denied calendar shows a message, and the plan remains a draft', async () => {
  const plan = buildPlan({ status: 'draft' });
  const { services, userDatabase } = await renderPlan(plan);
  const openSystemSettings = jest.spyOn(services.links, 'openSystemSettings');
  services.calendar.setPermission('denied');

  await pressButton('Add to calendar');

  expect(await screen.findByText(/not allowed to use your calendar/)).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
  expect(await readPlans(userDatabase)).toEqual([plan]);
  expect(services.calendar.getEvents()).toEqual([]);
  await pressButton('Open settings');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});
