import { randomUUID } from 'expo-crypto';

import type { Change, LineContents, StrawLocation } from '@/src/domain/tanks/entities';
import { createReversal, deriveReversalId, hasUnpairedMove } from '@/src/domain/tanks/history';
import { canShareLine, isSameLocation, reviseLine } from '@/src/domain/tanks/inventory';
import { InventoryRefusalError } from '@/src/domain/tanks/refusal';
import type { SqlExecutor } from '@/src/services/database';

import { applyEntry, type EntryDetails, getLine, recordEntry } from './entries';
import { hasLaterRecount, readChange } from './history';
import { lineTable } from './tables';
import { getTank } from './tanks';

// Every function here must run in a transaction. Calls that share a `Change` are undone together.

/** Adds to the line that already holds such straws in that cane, or to a new one. */
async function depositStraws(
  transaction: SqlExecutor,
  change: Change,
  contents: LineContents,
  details: EntryDetails,
): Promise<void> {
  const canisterLines = await lineTable.read(
    transaction,
    'WHERE tank_id = ? AND canister = ? AND removed_at IS NULL',
    [contents.tankId, contents.canister],
  );
  const matchingLine = canisterLines.find((line) => canShareLine(line, contents));
  const line = matchingLine ?? {
    ...contents,
    id: randomUUID(),
    straws: 0,
    updatedAt: change.occurredAt,
    removedAt: null,
  };
  await recordEntry(transaction, change, line, { ...details, isLineCreated: !matchingLine });
}

function assertPositiveCount(count: number): void {
  if (!Number.isInteger(count) || count < 1) {
    throw new RangeError(`count ${count} is not a positive integer`);
  }
}

export function addStraws(
  transaction: SqlExecutor,
  change: Change,
  contents: LineContents,
): Promise<void> {
  return depositStraws(transaction, change, contents, { kind: 'add', delta: contents.straws });
}

export async function restockLine(
  transaction: SqlExecutor,
  change: Change,
  { lineId, count }: { lineId: string; count: number },
): Promise<void> {
  assertPositiveCount(count);
  const line = await getLine(transaction, lineId);
  await recordEntry(transaction, change, line, { kind: 'add', delta: count });
}

export async function consumeStraws(
  transaction: SqlExecutor,
  change: Change,
  { lineId, count }: { lineId: string; count: number },
): Promise<void> {
  assertPositiveCount(count);
  const line = await getLine(transaction, lineId);
  await recordEntry(transaction, change, line, { kind: 'use', delta: -count });
}

export async function recountStraws(
  transaction: SqlExecutor,
  change: Change,
  { lineId, count }: { lineId: string; count: number },
): Promise<void> {
  const line = await getLine(transaction, lineId);
  await recordEntry(transaction, change, line, { kind: 'recount', delta: count - line.straws });
}

/** Keeps the source line, even with 0 straws. */
export async function moveStraws(
  transaction: SqlExecutor,
  change: Change,
  { lineId, count, target }: { lineId: string; count: number; target: StrawLocation },
): Promise<void> {
  assertPositiveCount(count);
  const line = await getLine(transaction, lineId);
  if (isSameLocation(line, target)) {
    throw new InventoryRefusalError(
      { reason: 'sameLocation' },
      `target equals the location of lineId ${lineId}`,
    );
  }
  const getCounterpartDetails = async (
    location: StrawLocation,
  ): Promise<Partial<EntryDetails>> => ({
    otherTankName:
      line.tankId === target.tankId ? null : (await getTank(transaction, location.tankId)).name,
    otherCanister: location.canister,
    otherCane: location.cane,
  });
  await recordEntry(transaction, change, line, {
    ...(await getCounterpartDetails(target)),
    kind: 'moveOut',
    delta: -count,
  });
  await depositStraws(
    transaction,
    change,
    { ...line, ...target },
    { ...(await getCounterpartDetails(line)), kind: 'moveIn', delta: count },
  );
}

/** Records a new canister or cane as a move of the whole line, and a new count as a recount. */
export async function editLine(
  transaction: SqlExecutor,
  change: Change,
  { lineId, contents }: { lineId: string; contents: Omit<LineContents, 'tankId'> },
): Promise<void> {
  const { canister, cane, straws, bullId, bullLabel, isSexed, lotNumber } = contents;
  const storedLine = await getLine(transaction, lineId);
  const details = { bullId, bullLabel, isSexed, lotNumber };
  const { updatedAt } = reviseLine(storedLine, { ...details, canister, cane }, change.occurredAt);
  let line = { ...storedLine, ...details, updatedAt };
  await lineTable.write(transaction, [line]);

  if (canister !== storedLine.canister || cane !== storedLine.cane) {
    const emptiedLine = await recordEntry(transaction, change, line, {
      kind: 'moveOut',
      delta: 0 - storedLine.straws,
      otherCanister: canister,
      otherCane: cane,
    });
    const relocatedLine = { ...emptiedLine, canister, cane };
    line = await recordEntry(transaction, change, relocatedLine, {
      kind: 'moveIn',
      delta: storedLine.straws,
      otherCanister: storedLine.canister,
      otherCane: storedLine.cane,
    });
  }
  if (straws !== line.straws) {
    await recordEntry(transaction, change, line, { kind: 'recount', delta: straws - line.straws });
  }
}

export async function removeLine(
  transaction: SqlExecutor,
  change: Change,
  { lineId }: { lineId: string },
): Promise<void> {
  const { occurredAt } = change;
  const line = reviseLine(
    await getLine(transaction, lineId),
    { removedAt: occurredAt },
    occurredAt,
  );
  await recordEntry(transaction, change, line, { kind: 'remove', delta: 0 - line.straws });
}

/** Appends the reverse of each entry of a change. Does nothing if the change is already undone. */
export async function undoChange(
  transaction: SqlExecutor,
  changeId: string,
  occurredAt: string,
): Promise<void> {
  const reversals = await readChange(transaction, deriveReversalId(changeId));
  const entries = (await readChange(transaction, changeId)).filter(
    (entry) => !reversals.some((reversal) => reversal.reversedEntryId === entry.id),
  );
  if (hasUnpairedMove(entries)) {
    throw new InventoryRefusalError(
      { reason: 'otherTankMissing' },
      `changeId ${changeId} has only one end of a move`,
    );
  }
  const movedInLineIds = entries.flatMap((entry) => (entry.kind === 'moveIn' ? entry.lineId : []));

  for (const entry of entries.reverse()) {
    const [line] = await lineTable.read(transaction, 'WHERE id = ?', [entry.lineId]);
    if (!line) throw new Error(`entryId ${entry.id} refers to unknown lineId ${entry.lineId}`);
    const isRelocation = entry.kind === 'moveOut' && movedInLineIds.includes(line.id);
    const { canister, cane } = isRelocation ? entry : line;
    const removedAt = entry.isLineCreated && line.straws === entry.delta ? occurredAt : null;
    const restoredLine = reviseLine(line, { canister, cane, removedAt }, occurredAt);
    await applyEntry(transaction, restoredLine, createReversal(entry, occurredAt));
    // A recount has already corrected a wrong use, so returning its straws would count them twice.
    if (entry.kind === 'use' && (await hasLaterRecount(transaction, entry))) {
      const change = { changeId: randomUUID(), occurredAt, note: '', planId: null };
      await recountStraws(transaction, change, { lineId: line.id, count: line.straws });
    }
  }
}
