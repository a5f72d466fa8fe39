import { buildPlan, getProtocol } from '@/tests/factories/plan';

import { parseLocalTime, toLocalDateTime } from './localTime';
import { countChuteTrips, countProtocolDays, protocolSchema } from './protocol';
import { PROTOCOLS } from './protocols';
import { applyDefaultTime, buildSchedule, findEarliestBreedingAt, getDayNumber } from './schedule';

function listSteps(protocolId: string, breedingAt: string) {
  return buildSchedule(getProtocol(protocolId), parseLocalTime(breedingAt)).map(
    (step) => `${step.dayOffset} ${toLocalDateTime(step.at)}`,
  );
}

// id, day and hour of each step at the default time, chute trips, length in days
const EXPECTED_PROTOCOLS = [
  ['co-synch-7-day-cows', '-10 17, -3 17, 0 8', 3, 10],
  ['co-synch-7-day-heifers', '-9 8, -2 8, 0 14', 3, 9],
  ['co-synch-5-day-cows', '-8 8, -3 8, -3 16, 0 8', 4, 8],
  ['co-synch-5-day-heifers', '-7 6, -2 6, -2 14, 0 18', 4, 7],
  ['synch-7-and-7-cows', '-17 16, -10 16, -3 16, 0 10', 4, 17],
  ['synch-7-and-7-heifers', '-16 8, -9 8, -2 8, 0 14', 4, 16],
  ['cidr-pg-14-day-heifers', '-33 16, -19 16, -3 16, 0 10', 4, 33],
  ['mga-pg-heifers', '-35 8, -22 8, -3 8, 0 8', 2, 35],
  ['bos-indicus-5-day-cows', '-8 16, -3 16, 0 10', 3, 8],
  ['split-time-14-day-heifers', '-33 16, -19 16, -3 16, 0 10, 1 10', 4, 34],
  ['select-synch-cidr-tai', '-10 8, -3 8, 0 14', 3, 10],
  ['select-synch-cows', '-6 8, 0 8, 1 8, 7 8', 3, 13],
  ['select-synch-cidr-cows', '-7 8, 0 8, 6 8', 3, 13],
  ['cidr-pg-7-day-heifers', '-7 8, 0 8, 6 8', 3, 13],
  ['estradiol-8-day-heifers', '-10 8, -2 8, 0 12', 3, 10],
] as const;

test('bundles exactly the expected protocols, each valid', () => {
  const ids = PROTOCOLS.map((protocol) => protocolSchema.parse(protocol).id);

  expect(ids).toEqual(EXPECTED_PROTOCOLS.map(([id]) => id));
});

describe.each(EXPECTED_PROTOCOLS)('%s', (id, expectedTimes, tripCount, dayCount) => {
  const protocol = getProtocol(id);

  test('puts each step at its dayOffset and hour at the default time', () => {
    const steps = buildSchedule(protocol, applyDefaultTime(protocol, new Date(2027, 5, 20)));

    expect(steps.map(({ dayOffset, at }) => `${dayOffset} ${at.getHours()}`).join(', ')).toBe(
      expectedTimes,
    );
  });

  test('counts its chute trips and days', () => {
    expect([countChuteTrips(protocol), countProtocolDays(protocol)]).toEqual([tripCount, dayCount]);
  });
});

test('moves every step by the change in breeding time', () => {
  expect(listSteps('co-synch-7-day-cows', '2027-05-15T10:30')).toEqual([
    '-10 2027-05-05T19:30',
    '-3 2027-05-12T19:30',
    '0 2027-05-15T10:30',
  ]);
});

test('gives a step that crosses midnight the dayOffset of its new date', () => {
  expect(listSteps('co-synch-7-day-cows', '2027-05-15T16:00')).toEqual([
    '-9 2027-05-06T01:00',
    '-2 2027-05-13T01:00',
    '0 2027-05-15T16:00',
  ]);
});

test('numbers days from the first treatment', () => {
  const plan = buildPlan();

  expect(plan.steps.map((step) => getDayNumber(plan, step))).toEqual([0, 7, 10]);
});

test.each([
  ['2027-05-10T16:59', '2027-05-20T08:00'],
  ['2027-05-10T17:01', '2027-05-21T08:00'],
])('at %s the earliest breeding time is %s', (now, expectedTime) => {
  const plan = buildPlan({ breedingAt: '2027-05-15T08:00' });

  expect(toLocalDateTime(findEarliestBreedingAt(plan, parseLocalTime(now)))).toBe(expectedTime);
});
