// Runs as a child process with TZ set, because Jest's sandbox ignores a changed process.env.TZ.
// It throws on a counterexample, and otherwise prints a JSON report.
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { parseLocalTime, toLocalDateTime } from '@/src/domain/localTime';
import { findOrderViolation } from '@/src/domain/plan';
import { PROTOCOLS } from '@/src/domain/protocols';
import { buildSchedule, createSchedule } from '@/src/domain/schedule';
import { listTimingViolations } from '@/src/domain/scheduleChecks';
import { moveBreedingAt } from '@/src/domain/scheduleEdits';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MINUTES = 24 * 60;
// The range starts before Brazil abolished daylight saving time in 2019.
const START_MS = Date.UTC(2015, 0, 1);
const END_MS = Date.UTC(2035, 0, 1);

function listTransitionTimes() {
  const getOffset = (time: number) => new Date(time).getTimezoneOffset();
  const times = [];
  for (let time = START_MS; time < END_MS; time += HOUR_MS) {
    if (getOffset(time) !== getOffset(time - HOUR_MS)) times.push(time);
  }
  return times;
}

const transitionTimes = listTransitionTimes();

function generateTimesAfterTransition(minMinutes: number, maxMinutes: number) {
  return fc
    .tuple(fc.constantFrom(...transitionTimes), fc.integer({ min: minMinutes, max: maxMinutes }))
    .map(([time, minuteCount]) => new Date(time + minuteCount * MINUTE_MS));
}

const breedingTimes = fc.oneof(
  fc
    .integer({ min: START_MS / MINUTE_MS, max: END_MS / MINUTE_MS })
    .map((minuteCount) => new Date(minuteCount * MINUTE_MS)),
  generateTimesAfterTransition(-8 * DAY_MINUTES, 36 * DAY_MINUTES),
  generateTimesAfterTransition(0, 4 * DAY_MINUTES),
  generateTimesAfterTransition(-120, 120),
);

let crossingCount = 0;

for (const protocol of PROTOCOLS) {
  const property = fc.property(breedingTimes, breedingTimes, (breedingAt, otherBreedingAt) => {
    const steps = buildSchedule(protocol, breedingAt);
    steps.slice(1).forEach((step, index) => assert.ok(step.at > steps[index]!.at, protocol.id));

    if (protocol.aiWindow) {
      const pgfStep = steps.findLast((step) => step.actions.includes('pgf'))!;
      const elapsedHours = (breedingAt.getTime() - pgfStep.at.getTime()) / HOUR_MS;
      const { minHours, maxHours } = protocol.aiWindow;
      assert.ok(elapsedHours >= minHours && elapsedHours <= maxHours, protocol.id);
      if (pgfStep.at.getTimezoneOffset() !== breedingAt.getTimezoneOffset()) crossingCount += 1;
    }

    const storedBreedingAt = toLocalDateTime(breedingAt);
    const otherSchedule = createSchedule(protocol, otherBreedingAt, randomUUID);
    const movedSchedule = moveBreedingAt(otherSchedule, storedBreedingAt);
    assert.deepEqual(
      movedSchedule,
      createSchedule(protocol, parseLocalTime(storedBreedingAt), randomUUID, otherSchedule.steps),
    );
    assert.equal(findOrderViolation(movedSchedule), undefined);
    assert.deepEqual(listTimingViolations(movedSchedule), []);
  });
  fc.assert(property, { seed: 20270515, numRuns: 200 });
}

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
console.log(JSON.stringify({ timeZone, crossingCount }));
