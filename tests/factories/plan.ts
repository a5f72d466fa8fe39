import { randomUUID } from 'node:crypto';

import { parseLocalTime } from '@/src/domain/localTime';
import type { Plan, PlanStep } from '@/src/domain/plan';
import { PROTOCOLS } from '@/src/domain/protocols';
import { createSchedule } from '@/src/domain/schedule';
import { saveStep } from '@/src/domain/scheduleEdits';
import { createI18n } from '@/src/i18n';
import { createFormatter } from '@/src/i18n/formatter';
import { createPlanText } from '@/src/i18n/planText';

export function getProtocol(protocolId: string) {
  return PROTOCOLS.find((protocol) => protocol.id === protocolId)!;
}

/** By default: GnRH on May 5 at 17:00, PGF on May 12 at 17:00, AI on May 15, 2100 at 08:00. */
export function buildPlan(overrides: Partial<Plan> & { protocolId?: string } = {}): Plan {
  const {
    protocolId = 'co-synch-7-day-cows',
    protocol = getProtocol(protocolId),
    breedingAt = '2100-05-15T08:00',
    ...fields
  } = overrides;
  return {
    id: randomUUID(),
    name: 'Spring cows',
    group: protocol.groups[0]!,
    headCount: 80,
    status: 'draft',
    hasReminders: false,
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...createSchedule(protocol, parseLocalTime(breedingAt), randomUUID),
    ...fields,
  };
}

export function editStep(plan: Plan, index: number, changes: Partial<PlanStep>): Plan {
  return { ...plan, ...saveStep(plan, { ...plan.steps[index]!, ...changes }) };
}

export function createEnglishPlanText() {
  return createPlanText(createI18n('en').t, createFormatter('en', 'en-US'));
}
