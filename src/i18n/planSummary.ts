import { parseLocalTime } from '@/src/domain/localTime';
import type { Plan, PlanStep } from '@/src/domain/plan';
import { calculateOutlook, CLEAN_UP_BULL_DAYS } from '@/src/domain/planOutlook';
import { calculateSupplies } from '@/src/domain/planSupplies';
import {
  countChuteTrips,
  countProtocolDays,
  includesEstradiol,
  needsHeatDetection,
  type Protocol,
} from '@/src/domain/protocol';
import { getDayNumber } from '@/src/domain/schedule';
import { checkStepTiming } from '@/src/domain/scheduleChecks';

import type { PlanText } from './planText';

interface LabelledValue {
  label: string;
  value: string;
  detail: string;
}

/** `7-day CO-Synch + CIDR · 80 cows` */
export function describePlan(plan: Plan, text: PlanText): string {
  return `${text.describeProtocol(plan.protocol)} · ${text.describeHerd(plan)}`;
}

/** `10 days · 3 chute trips · no heat detection` */
export function describeProtocolFacts(protocol: Protocol, { t }: PlanText): string {
  return [
    t('planner.protocols.days', { count: countProtocolDays(protocol) }),
    t('planner.protocols.trips', { count: countChuteTrips(protocol) }),
    t(`planner.protocols.${needsHeatDetection(protocol) ? 'needs' : 'no'}HeatDetection`),
  ].join(' · ');
}

/** The step's timing, guidance and note. */
export function listStepDetails(plan: Plan, step: PlanStep, text: PlanText): string[] {
  const timing = text.describeTiming(checkStepTiming(plan, step)) ?? '';
  return [timing, ...text.listGuidance(step.actions), step.note].filter(Boolean);
}

export function describeSupplies(plan: Plan, { t, formatter }: PlanText): LabelledValue[] {
  return calculateSupplies(plan).map(({ product, unit, quantity, isUpperBound }) => {
    const value = formatter.formatNumber(quantity);
    return {
      label: t(`planner.supplies.products.${product}`),
      value: isUpperBound ? t('planner.supplies.upTo', { quantity: value }) : value,
      detail: t(`planner.supplies.${unit}`, { count: quantity }),
    };
  });
}

export function describeOutlook(plan: Plan, { t, formatter }: PlanText): LabelledValue[] {
  const { returnHeatStart, returnHeatEnd, cleanUpBullDate, calving } = calculateOutlook(plan);
  const describeRange = (start: Date, end: Date): string =>
    t('planner.outlook.range', {
      start: formatter.formatMonthDay(start),
      end: formatter.formatMonthDay(end),
    });
  return [
    {
      label: t('planner.outlook.cleanUpBull'),
      value: formatter.formatMonthDay(cleanUpBullDate),
      detail: t('planner.outlook.cleanUpBullDetail', { days: CLEAN_UP_BULL_DAYS }),
    },
    {
      label: t('planner.outlook.returnHeats'),
      value: describeRange(returnHeatStart, returnHeatEnd),
      detail: t('planner.outlook.returnHeatsDetail'),
    },
    {
      label: t('planner.outlook.calving'),
      value: formatter.formatDate(parseLocalTime(calving.expectedDate)),
      detail: describeRange(parseLocalTime(calving.startDate), parseLocalTime(calving.endDate)),
    },
  ];
}

export function listPlanCautions(plan: Plan, { t }: PlanText): string[] {
  return [
    t('planner.cautions.conventionalSemen'),
    plan.group === 'cows' ? t('planner.cautions.postpartum') : '',
    includesEstradiol(plan.protocol) ? t('planner.cautions.estradiol') : '',
    t('planner.cautions.doses'),
  ].filter(Boolean);
}

/** Plain text that reads well in a text message. */
export function buildPlanSummary(plan: Plan, text: PlanText): string {
  const { t, formatter } = text;
  const breedingDate = formatter.formatDate(parseLocalTime(plan.breedingAt));
  const paragraphs = [
    [plan.name, describePlan(plan, text), t('planner.share.breedingDate', { date: breedingDate })],
    ...plan.steps.map((step) => [
      `${t('planner.day', { day: getDayNumber(plan, step) })} · ${text.describeStepTime(step)}`,
      text.describeStep(step),
      ...listStepDetails(plan, step, text),
    ]),
    [
      t('planner.supplies.title'),
      ...describeSupplies(plan, text).map((item) => `${item.label}: ${item.value} ${item.detail}`),
    ],
    [
      t('planner.outlook.title'),
      ...describeOutlook(plan, text).map((item) => `${item.label}: ${item.value} (${item.detail})`),
    ],
    listPlanCautions(plan, text),
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
