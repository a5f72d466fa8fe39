import { buildPlan } from '@/tests/factories/plan';

import { parseLocalTime } from './localTime';
import { getPlanStatus, listUpcomingSteps } from './planProgress';
import { moveBreedingAt } from './scheduleEdits';

const plan = buildPlan({ status: 'scheduled' });

test.each([
  ['2100-05-15T23:59', 'scheduled'],
  ['2100-05-16T00:00', 'completed'],
])('at %s the status is %s', (now, expectedStatus) => {
  expect(getPlanStatus(plan, parseLocalTime(now))).toBe(expectedStatus);
});

test('reopens a plan completed by date when it moves into the future', () => {
  const movedPlan = { ...plan, ...moveBreedingAt(plan, '2100-07-01T08:00') };

  expect(getPlanStatus(movedPlan, parseLocalTime('2100-06-01'))).toBe('scheduled');
});

test('finds the next step across plans, skipping those the user completed', () => {
  const laterPlan = buildPlan({ breedingAt: '2100-05-21T08:00' });
  const completedPlan = buildPlan({ breedingAt: '2100-05-20T08:00', status: 'completed' });

  const [nextStep] = listUpcomingSteps(
    [plan, completedPlan, laterPlan],
    parseLocalTime('2100-05-10'),
  );

  expect(nextStep).toEqual({ plan: laterPlan, step: laterPlan.steps[0] });
});
