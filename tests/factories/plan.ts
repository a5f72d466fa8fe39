import { randomUUID } from 'node:crypto';

import { parseLocalTime } from '@/src/domain/localTime';
import type { Plan } from '@/src/domain/plan';
import { PROTOCOLS } from '@/src/domain/protocols';
import { createSchedule } from '@/src/domain/schedule';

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
