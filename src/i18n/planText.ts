import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';

import { parseLocalTime } from '@/src/domain/localTime';
import type { Plan, PlanStep, StepPair } from '@/src/domain/plan';
import type { Protocol } from '@/src/domain/protocol';
import type { IntervalCheck, TimingCheck } from '@/src/domain/scheduleChecks';
import type { StepAction, StepContent } from '@/src/domain/stepActions';

import type { Formatter } from './formatter';

/** Protocols state intervals in hours up to this length, and in days above it. */
const MAX_HOURS_SHOWN = 96;

const ACTIONS_WITH_GUIDANCE = ['heatDetectionStart', 'mgaStart', 'mgaEnd'] as const;

/** The wording that the screens, calendar events, reminders and shared text have in common. */
export interface PlanText {
  t: TFunction;
  formatter: Formatter;
  describeProtocol(protocol: Protocol): string;
  /** `80 cows` */
  describeHerd(plan: Plan): string;
  /** `CIDR out + PGF` */
  describeStep(step: StepContent): string;
  /** `Wed, May 12 · 5:00 PM` */
  describeStepTime(step: PlanStep): string;
  /** Null for a valid interval that has no published window. */
  describeTiming(check: TimingCheck | null): string | null;
  describeOrderViolation(violation: StepPair): string;
  listGuidance(actions: StepAction[]): string[];
}

export function createPlanText(t: TFunction, formatter: Formatter): PlanText {
  function describeStep({ actions, customAction }: StepContent): string {
    const labels = actions.map((action) => t(`planner.actions.${action}`));
    return [...labels, customAction].filter(Boolean).join(' + ');
  }

  function describeStepTime(step: PlanStep): string {
    return formatter.formatDateTime(parseLocalTime(step.at));
  }

  function describeDuration(hourCount: number): string {
    if (hourCount > MAX_HOURS_SHOWN) {
      const days = formatter.formatNumber(hourCount / 24, { maxDecimals: 1 });
      return t('planner.timing.days', { days });
    }
    const minuteCount = Math.round(hourCount * 60);
    const parts = { hours: Math.trunc(minuteCount / 60), minutes: Math.abs(minuteCount % 60) };
    return t(parts.minutes ? 'planner.timing.hoursMinutes' : 'planner.timing.hours', parts);
  }

  function describeWindow({ step, referenceStep, window }: IntervalCheck): {
    start: string;
    end: string;
  } {
    const start = addHours(parseLocalTime(referenceStep.at), window.minHours);
    const end = addHours(parseLocalTime(referenceStep.at), window.maxHours);
    const isOnStepDate = isSameDay(start, end) && isSameDay(start, parseLocalTime(step.at));
    const formatWithDate = (date: Date): string =>
      `${formatter.formatMonthDay(date)}, ${formatter.formatTime(date)}`;
    return {
      start: isOnStepDate ? formatter.formatTime(start) : formatWithDate(start),
      end: isSameDay(start, end) ? formatter.formatTime(end) : formatWithDate(end),
    };
  }

  function describeTiming(check: TimingCheck | null): string | null {
    if (!check) return null;
    if (check.kind === 'missingReference') return t('planner.timing.missingReference');
    const { kind, referenceStep, window, isValid } = check;
    const elapsed = describeDuration(check.elapsedHours);
    if (kind === 'treatment') {
      if (isValid) return null;
      return t('planner.timing.treatmentInvalid', {
        elapsed,
        reference: describeStep(referenceStep),
        expected: describeDuration((window.minHours + window.maxHours) / 2),
      });
    }
    const reference = referenceStep.actions.includes('pgf')
      ? t('planner.actions.pgf')
      : describeStep(referenceStep);
    const values = { elapsed, reference, ...window, ...describeWindow(check) };
    return t(`planner.timing.${kind}${isValid ? 'Valid' : 'Invalid'}`, values);
  }

  return {
    t,
    formatter,
    describeStep,
    describeTiming,
    describeProtocol: ({ id, name, source }) =>
      source === 'user' ? name : t(`planner.protocolNames.${id}`, { defaultValue: name }),
    describeHerd: ({ group, headCount }) =>
      t(`planner.herd.${group}`, { count: headCount, total: formatter.formatNumber(headCount) }),
    describeStepTime,
    describeOrderViolation: ({ step, previousStep }) =>
      t('planner.timing.outOfOrder', {
        step: describeStep(step),
        previousStep: describeStep(previousStep),
        previousTime: describeStepTime(previousStep),
      }),
    listGuidance: (actions) =>
      ACTIONS_WITH_GUIDANCE.filter((action) => actions.includes(action)).map((action) =>
        t(`planner.guidance.${action}`),
      ),
  };
}
