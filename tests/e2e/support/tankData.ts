import { randomUUID } from 'node:crypto';

import { fillTable, historyTable, lineTable, tankTable } from '@/src/db/tanks/tables';
import type { HistoryEntry, InventoryLine, Tank } from '@/src/domain/tanks/entities';
import type { SqlExecutor } from '@/src/services/database';

import type { AppDriver } from './appDriver';

const STOCKED_AT = '2027-03-02T16:20:00.000Z';

export interface TankInput extends Partial<Tank> {
  name: string;
  fillDates?: string[];
  /** Each line gets an add, then `useCount` uses of one straw that leave `straws`. */
  lines: (Partial<InventoryLine> & { bullLabel: string; straws: number; useCount?: number })[];
}

function buildHistory(line: InventoryLine, useCount: number): HistoryEntry[] {
  return Array.from({ length: useCount + 1 }, (_, index) => ({
    id: randomUUID(),
    changeId: randomUUID(),
    tankId: line.tankId,
    lineId: line.id,
    kind: index === 0 ? 'add' : 'use',
    delta: index === 0 ? line.straws + useCount : -1,
    isLineCreated: index === 0,
    bullLabel: line.bullLabel,
    canister: line.canister,
    cane: line.cane,
    otherTankName: null,
    otherCanister: null,
    otherCane: null,
    note: '',
    planId: null,
    reversedEntryId: null,
    occurredAt: new Date(Date.parse(STOCKED_AT) + index * 3_600_000).toISOString(),
  }));
}

async function writeTank(executor: SqlExecutor, { fillDates = [], lines, ...fields }: TankInput) {
  const tankId = randomUUID();
  const common = { tankId, updatedAt: STOCKED_AT, removedAt: null };
  const tankDefaults = { location: '', canisterCount: 6, refillIntervalWeeks: 8 };
  const lineDefaults = { bullId: null, canister: 1, cane: '', isSexed: false, lotNumber: '' };
  const storedLines = lines.map((line) => ({
    id: randomUUID(),
    ...common,
    ...lineDefaults,
    ...line,
  }));
  await tankTable.write(executor, [
    {
      id: tankId,
      createdAt: STOCKED_AT,
      isReminderOn: false,
      ...common,
      ...tankDefaults,
      ...fields,
    },
  ]);
  await lineTable.write(executor, storedLines);
  await historyTable.write(
    executor,
    storedLines.flatMap((line) => buildHistory(line, line.useCount ?? 0)),
  );
  await fillTable.write(
    executor,
    fillDates.map((filledOn) => ({ id: randomUUID(), ...common, filledOn, note: '' })),
  );
}

/** Writes tanks into the open app's database, then restarts the app so that it reads them. */
export async function storeTanks(app: AppDriver, tanks: TankInput[]) {
  const statements: Parameters<SqlExecutor['run']>[] = [];
  const recorder: Pick<SqlExecutor, 'run'> = {
    run: async (...statement) => statements.push(statement),
  };
  for (const tank of tanks) await writeTank(recorder as SqlExecutor, tank);
  await app.callFakes(async (fakes, recordedStatements) => {
    const connection = await fakes.database.open('user.db');
    for (const statement of recordedStatements) await connection.run(...statement);
    await connection.close();
  }, statements);
  await app.restart();
}
