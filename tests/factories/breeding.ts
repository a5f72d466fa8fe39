import { randomUUID } from 'node:crypto';

import type { PlanSire } from '@/src/domain/breeding';

export function buildSire(overrides: Partial<PlanSire> = {}): PlanSire {
  return {
    id: randomUUID(),
    planId: randomUUID(),
    bullId: null,
    bullLabel: 'Old Red',
    isSexed: false,
    headCount: 8,
    ...overrides,
  };
}
