import { randomUUID } from 'node:crypto';

import { addStraws } from '@/src/db/tanks/changes';
import { readTankLines, saveFill, saveTank } from '@/src/db/tanks/tanks';
import type {
  Change,
  InventoryLine,
  LineContents,
  TankSettings,
} from '@/src/domain/tanks/entities';
import type { TankSummary } from '@/src/domain/tanks/inventory';
import type { SqlExecutor } from '@/src/services/database';

const STORED_AT = '2020-01-05T12:00:00.000Z';

export function buildChange(overrides: Partial<Change> = {}): Change {
  return { changeId: randomUUID(), occurredAt: STORED_AT, note: '', planId: null, ...overrides };
}

export function buildTankSettings(overrides: Partial<TankSettings> = {}): TankSettings {
  return {
    name: 'Barn tank',
    location: '',
    canisterCount: 6,
    refillIntervalWeeks: 8,
    isReminderOn: false,
    ...overrides,
  };
}

export function buildLine(overrides: Partial<InventoryLine> = {}): InventoryLine {
  return {
    id: randomUUID(),
    tankId: randomUUID(),
    bullId: null,
    bullLabel: 'Old Red',
    canister: 1,
    cane: 'A',
    straws: 10,
    isSexed: false,
    lotNumber: '',
    updatedAt: STORED_AT,
    removedAt: null,
    ...overrides,
  };
}

export function buildTankSummary(
  overrides: Partial<TankSummary> = {},
  lines: Partial<LineContents>[] = [],
): TankSummary {
  const id = overrides.id ?? randomUUID();
  return {
    ...buildTankSettings(),
    id,
    createdAt: STORED_AT,
    updatedAt: STORED_AT,
    lastFilledOn: null,
    lines: lines.map((line) => buildLine({ ...line, tankId: id })),
    ...overrides,
  };
}

/** Stores a tank and adds each line as its own change. */
export async function storeTank(
  executor: SqlExecutor,
  settings: Partial<TankSettings> = {},
  lines: Partial<LineContents>[] = [],
) {
  const tankId = randomUUID();
  await saveTank(executor, tankId, buildTankSettings(settings), STORED_AT);
  for (const line of lines) {
    await addStraws(executor, buildChange(), buildLine({ ...line, tankId }));
  }
  return { tankId, lineIds: (await readTankLines(executor, tankId)).map((line) => line.id) };
}

export function storeFill(executor: SqlExecutor, tankId: string, filledOn: string) {
  const fill = { id: randomUUID(), tankId, filledOn, note: '' };
  return saveFill(executor, { ...fill, updatedAt: STORED_AT, removedAt: null });
}
