import ICAL from 'ical.js';

import { parseLocalTime, toLocalDateTime } from '@/src/domain/localTime';
import type { Plan } from '@/src/domain/plan';
import { moveBreedingAt } from '@/src/domain/scheduleEdits';
import { buildPlan, createEnglishPlanText, editStep } from '@/tests/factories/plan';

import { buildIcsFile, buildReminders } from './planEvents';

const text = createEnglishPlanText();

function parseEvents(plan: Plan) {
  const calendar = ICAL.Component.fromString(buildIcsFile(plan, text));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

test('writes floating times and an alarm for each step', () => {
  const file = buildIcsFile(buildPlan(), text);

  expect(file.match(/^DTSTART.*/gm)).toEqual([
    'DTSTART:21000505T170000',
    'DTSTART:21000512T170000',
    'DTSTART:21000515T080000',
  ]);
  expect(file.match(/^TRIGGER:-PT1H$/gm)).toHaveLength(3);
});

test('keeps event ids and raises the sequence when a plan moves', () => {
  const plan = buildPlan();
  const schedule = moveBreedingAt(plan, '2100-06-01T08:00');

  const events = parseEvents(plan);
  const movedEvents = parseEvents({ ...plan, ...schedule, updatedAt: '2027-01-02T12:00:00.000Z' });

  expect(movedEvents.map(({ uid }) => uid)).toEqual(events.map(({ uid }) => uid));
  expect(movedEvents[0]!.sequence).toBeGreaterThan(events[0]!.sequence);
});

test('escapes calendar syntax in names and notes', () => {
  const plan = editStep(buildPlan({ name: 'Año; 1, \\n 🐄' }), 0, {
    note: 'a\r\nEND:VEVENT\rBEGIN:VEVENT',
  });

  const events = parseEvents(plan);

  expect(buildIcsFile(plan, text)).toContain('Año\\; 1\\, \\\\n 🐄');
  expect(events).toHaveLength(3);
  expect(events[0]!.description).toContain('a\nEND:VEVENT\nBEGIN:VEVENT');
});

test('reminds the evening before and an hour before each upcoming step', () => {
  const plans = [buildPlan({ hasReminders: true }), buildPlan({ hasReminders: false })];

  const reminders = buildReminders(plans, parseLocalTime('2100-05-10'), text);

  expect(reminders.map(({ at, title }) => `${toLocalDateTime(at)} ${title}`)).toEqual([
    '2100-05-11T19:00 Tomorrow: CIDR out + PGF',
    '2100-05-12T16:00 In 1 hour: CIDR out + PGF',
    '2100-05-14T19:00 Tomorrow: Timed AI + GnRH',
    '2100-05-15T07:00 In 1 hour: Timed AI + GnRH',
  ]);
});
