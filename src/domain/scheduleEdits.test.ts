import { randomUUID } from 'node:crypto';

import { buildPlan, editStep } from '@/tests/factories/plan';

import { parseLocalTime } from './localTime';
import { findOrderViolation, planSchema, type Schedule } from './plan';
import {
  checkStepTiming,
  isNightStep,
  listNewTimingViolations,
  listTimingViolations,
} from './scheduleChecks';
import {
  copySchedule,
  listEditableActions,
  listMovablePastSteps,
  moveBreedingAt,
  removeStep,
  resetStep,
  saveStep,
  shiftWholeSchedule,
  toUserProtocol,
} from './scheduleEdits';

const plan = buildPlan();
const listTimes = ({ steps }: Schedule) => steps.map((step) => step.at.slice(5));
const listViolationKinds = (schedule: Schedule) =>
  listTimingViolations(schedule).map((check) => check.kind);

describe('edits', () => {
  test('keeps the time of an edited step when breedingAt changes', () => {
    const editedPlan = editStep(plan, 1, { at: '2100-05-12T18:00' });

    const schedule = moveBreedingAt(editedPlan, '2100-05-15T10:00');

    expect(listTimes(schedule)).toEqual(['05-05T19:00', '05-12T18:00', '05-15T10:00']);
  });

  test('moves a step that only has a note, and keeps the note', () => {
    const schedule = moveBreedingAt(editStep(plan, 1, { note: 'Pen 2' }), '2100-05-16T08:00');

    expect(schedule.steps[1]).toMatchObject({ at: '2100-05-13T17:00', note: 'Pen 2' });
  });

  test('marks done steps as edited and keeps their times', () => {
    const schedule = moveBreedingAt(plan, '2100-05-15T09:00', [plan.steps[0]!.id]);

    expect(schedule.steps[0]).toEqual({ ...plan.steps[0], isEdited: true });
  });

  test('asks only about past steps that are saved and unedited', () => {
    const editedPlan = editStep(plan, 0, { at: '2100-05-05T16:00' });
    const now = parseLocalTime('2100-05-20T00:00');

    expect(listMovablePastSteps(editedPlan, editedPlan, now)).toEqual([plan.steps[1]]);
    expect(listMovablePastSteps(moveBreedingAt(plan, '2100-05-16T08:00'), plan, now)).toEqual([]);
  });

  test('resets a step to the protocol time for the current breedingAt', () => {
    const editedPlan = editStep(plan, 1, { at: '2100-05-12T18:00', actions: ['pgf'] });
    const schedule = moveBreedingAt(editedPlan, '2100-05-16T08:00');

    expect(resetStep(schedule, schedule.steps[1]!).steps[1]).toEqual({
      ...plan.steps[1],
      at: '2100-05-13T17:00',
    });
  });

  test('inserts an added step by its time', () => {
    const step = { ...plan.steps[0]!, id: randomUUID(), protocolStepIndex: null };

    expect(saveStep(plan, { ...step, at: '2100-05-08T09:00' }).steps[1]!.id).toBe(step.id);
  });

  test('refuses to remove the breeding step or its AI', () => {
    expect(() => removeStep(plan, plan.steps[2]!)).toThrow('is the breeding step');
    expect(listEditableActions(plan, plan.steps[2]!)).not.toContain('timedAi');
  });

  test('moves the edited steps of a copy with its date', () => {
    const copy = copySchedule(editStep(plan, 1, { at: '2100-05-12T18:00' }), randomUUID);

    const schedule = shiftWholeSchedule(copy, '2100-06-15T08:00');

    expect(listTimes(schedule)).toEqual(['06-05T17:00', '06-12T18:00', '06-15T08:00']);
    expect(schedule.steps[0]!.id).not.toBe(plan.steps[0]!.id);
  });

  test('reproduces edited intervals from a user protocol', () => {
    const editedPlan = editStep(plan, 1, { at: '2100-05-12T18:30' });
    const protocol = toUserProtocol(editedPlan, { id: 'own', name: 'Ours', groups: ['cows'] });

    const newPlan = planSchema.parse(buildPlan({ protocol, breedingAt: '2100-06-15T09:00' }));

    expect(listTimes(newPlan)).toEqual(['06-05T18:00', '06-12T19:30', '06-15T09:00']);
  });
});

describe('checks', () => {
  test.each(['2100-05-04T17:00', '2100-05-05T17:00', '2100-05-16T08:00'])(
    'rejects a plan whose PGF is out of order at %s',
    (at) => {
      const editedPlan = editStep(plan, 1, { at });

      expect(findOrderViolation(editedPlan)).toBeDefined();
      expect(planSchema.safeParse(editedPlan).success).toBe(false);
    },
  );

  test('rejects a plan whose AI step differs from breedingAt', () => {
    expect(planSchema.safeParse({ ...plan, breedingAt: '2100-05-15T09:00' }).success).toBe(false);
  });

  test.each([
    ['2100-05-12T13:59', ['ai']],
    ['2100-05-12T14:00', []],
    ['2100-05-12T20:00', []],
    ['2100-05-12T20:01', ['ai']],
  ])('with PGF at %s reports %j', (at, expectedKinds) => {
    expect(listViolationKinds(editStep(plan, 1, { at }))).toEqual(expectedKinds);
  });

  test('measures the AI interval from the first of two PGF doses', () => {
    const fiveDayPlan = buildPlan({ protocolId: 'co-synch-5-day-cows' });

    expect(checkStepTiming(fiveDayPlan, fiveDayPlan.steps[3]!)).toMatchObject({ elapsedHours: 72 });
  });

  test('reports a second PGF more than 10 hours after the first', () => {
    const fiveDayPlan = buildPlan({ protocolId: 'co-synch-5-day-cows' });

    const editedPlan = editStep(fiveDayPlan, 2, { at: '2100-05-12T19:00' });

    expect(listViolationKinds(editedPlan)).toEqual(['secondPgf']);
  });

  test('reports a CIDR left in longer because the AI moved after it went in', () => {
    const schedule = moveBreedingAt(plan, '2100-05-18T08:00', [plan.steps[0]!.id]);

    expect(listViolationKinds(schedule)).toEqual(['treatment']);
  });

  test('reports an AI whose PGF step was removed', () => {
    expect(listViolationKinds(removeStep(plan, plan.steps[1]!))).toEqual(['missingReference']);
  });

  test('asks again about a confirmed violation only when its interval changes', () => {
    const savedPlan = editStep(plan, 1, { at: '2100-05-12T08:00' });

    expect(listNewTimingViolations(editStep(savedPlan, 0, { note: 'a' }), savedPlan)).toEqual([]);
    expect(
      listNewTimingViolations(moveBreedingAt(savedPlan, '2100-05-15T09:00'), savedPlan),
    ).toHaveLength(1);
  });

  test.each([
    ['20:59', false],
    ['21:00', true],
    ['04:59', true],
    ['05:00', false],
  ])('isNightStep at %s is %s', (time, expected) => {
    expect(isNightStep({ ...plan.steps[0]!, at: `2100-05-05T${time}` })).toBe(expected);
  });
});
