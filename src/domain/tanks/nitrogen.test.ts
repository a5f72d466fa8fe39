import { getRefillStatus, getReminderTimes } from './nitrogen';
import { parseLocalTime, toLocalDateTime } from '../localTime';

// The eight weeks span the start of daylight saving time in the US and in Europe.
const SCHEDULE = { lastFilledOn: '2027-03-01', refillIntervalWeeks: 8 };

test.each([
  ['2027-04-18T23:59', 'ok', 8],
  ['2027-04-19T00:00', 'due', 7],
  ['2027-04-26T23:59', 'due', 0],
  ['2027-04-27T00:00', 'overdue', -1],
])('at %s the refill is %s with %d days remaining', (now, state, remainingDays) => {
  expect(getRefillStatus(SCHEDULE, parseLocalTime(now))).toMatchObject({ state, remainingDays });
});

test('a tank with a one-week interval is not due on the day of its fill', () => {
  const schedule = { ...SCHEDULE, refillIntervalWeeks: 1 };
  expect(getRefillStatus(schedule, parseLocalTime('2027-03-01'))?.state).toBe('ok');
});

test('a tank with no fill has no status and no reminders', () => {
  const schedule = { ...SCHEDULE, lastFilledOn: null };
  expect([getRefillStatus(schedule, new Date(0)), getReminderTimes(schedule)]).toEqual([null, []]);
});

test('reminders are at 8:00 on the due date and three days later', () => {
  expect(getReminderTimes(SCHEDULE).map(({ at }) => toLocalDateTime(at))).toEqual([
    '2027-04-26T08:00',
    '2027-04-29T08:00',
  ]);
});
