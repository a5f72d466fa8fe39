import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import ICAL from 'ical.js';

import { parseLocalTime } from '@/src/domain/localTime';
import type { Plan, PlanStep } from '@/src/domain/plan';
import { listUpcomingSteps } from '@/src/domain/planProgress';
import type { CalendarEvent } from '@/src/services/calendar';
import type { Reminder } from '@/src/services/notifications';

import { describePlan, listStepDetails } from './planSummary';
import type { PlanText } from './planText';

const EVENT_DURATION_HOURS = 1;
const ALARM_MINUTES_BEFORE = 60;
const EVENING_REMINDER_HOUR = 19;
/** More steps than the system keeps pending notifications for. */
const MAX_REMINDED_STEP_COUNT = 64;
/** SEQUENCE is a 32-bit integer, so it counts seconds from this instant instead of from 1970. */
const SEQUENCE_EPOCH = new Date('2020-01-01T00:00:00Z');

/** The notes end with the plan's id, which marks the event as this app's. */
export function buildCalendarEvent(plan: Plan, step: PlanStep, text: PlanText): CalendarEvent {
  const startsAt = parseLocalTime(step.at);
  return {
    title: `${text.describeStep(step)} · ${plan.name} (${text.describeHerd(plan)})`,
    notes: [
      describePlan(plan, text),
      ...listStepDetails(plan, step, text),
      '',
      text.t('planner.calendar.eventSource', { planId: plan.id }),
    ].join('\n'),
    startsAt,
    endsAt: addHours(startsAt, EVENT_DURATION_HOURS),
    alarmMinutesBefore: ALARM_MINUTES_BEFORE,
  };
}

/** ical.js escapes line feeds but not carriage returns. */
function normalizeLineBreaks(value: string): string {
  return value.replace(/\r\n?/g, '\n');
}

function buildIcsEvent(plan: Plan, step: PlanStep, text: PlanText): ICAL.Component {
  const { title, notes } = buildCalendarEvent(plan, step, text);
  const updatedAt = new Date(plan.updatedAt);

  const alarm = new ICAL.Component('valarm');
  alarm.addPropertyWithValue('action', 'DISPLAY');
  alarm.addPropertyWithValue('description', normalizeLineBreaks(title));
  alarm.addPropertyWithValue('trigger', ICAL.Duration.fromSeconds(-ALARM_MINUTES_BEFORE * 60));

  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', step.id);
  event.addPropertyWithValue('sequence', differenceInSeconds(updatedAt, SEQUENCE_EPOCH));
  event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(updatedAt, true));
  event.addPropertyWithValue('dtstart', ICAL.Time.fromDateTimeString(`${step.at}:00`));
  event.addPropertyWithValue('duration', new ICAL.Duration({ hours: EVENT_DURATION_HOURS }));
  event.addPropertyWithValue('summary', normalizeLineBreaks(title));
  event.addPropertyWithValue('description', normalizeLineBreaks(notes));
  event.addSubcomponent(alarm);
  return event;
}

/** Times are floating, so every recipient sees the same clock times. */
export function buildIcsFile(plan: Plan, text: PlanText): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Sirebook//Planner//EN');
  for (const step of plan.steps) calendar.addSubcomponent(buildIcsEvent(plan, step, text));
  return `${calendar.toString()}\r\n`;
}

/** One reminder the evening before each upcoming step, and one an hour before it. */
export function buildReminders(plans: Plan[], now: Date, text: PlanText): Reminder[] {
  const { t, formatter } = text;
  const remindedPlans = plans.filter((plan) => plan.hasReminders);
  return listUpcomingSteps(remindedPlans, now)
    .slice(0, MAX_REMINDED_STEP_COUNT)
    .flatMap(({ plan, step }) => {
      const stepTime = parseLocalTime(step.at);
      const action = text.describeStep(step);
      const body = `${formatter.formatDateTime(stepTime)} · ${plan.name} (${text.describeHerd(plan)})`;
      return [
        {
          targetId: plan.id,
          title: t('planner.reminders.eveningTitle', { action }),
          body,
          at: set(subDays(stepTime, 1), { hours: EVENING_REMINDER_HOUR, minutes: 0 }),
        },
        {
          targetId: plan.id,
          title: t('planner.reminders.hourTitle', { action }),
          body,
          at: subMinutes(stepTime, ALARM_MINUTES_BEFORE),
        },
      ];
    });
}
