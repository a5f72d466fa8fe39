import type { UserData } from './userData';
import { type HistoryEntry, type InventoryLine, MAX_STRAW_COUNT } from '../tanks/entities';
import { parseCount } from '../tanks/forms';
import { getHighestCanister } from '../tanks/inventory';

export type CountsByLineId = Record<string, number>;

/** A line whose count the combined history cannot give. */
export interface RecountRequest {
  line: InventoryLine;
  /** The sum of the combined history. */
  combinedCount: number;
}

export function sumHistoryByLine(history: HistoryEntry[]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const { lineId, delta } of history) sums.set(lineId, (sums.get(lineId) ?? 0) + delta);
  return sums;
}

/**
 * A recount or a removal starts from what is really in the cane, so it may already include an
 * earlier change that its phone did not know of. Returns the lines where that can have happened.
 */
export function findOverlappingLineIds(
  entries: HistoryEntry[],
  unknownEntries: HistoryEntry[],
): string[] {
  const unknownIds = new Set(unknownEntries.map((entry) => entry.id));
  const firstTimes = new Map<string, string>();
  for (const { lineId, occurredAt, reversedEntryId } of unknownEntries) {
    // Undoing an entry that both sides have corrects an earlier count, so it sorts before any recount.
    const time = reversedEntryId !== null && !unknownIds.has(reversedEntryId) ? '' : occurredAt;
    const firstTime = firstTimes.get(lineId);
    if (firstTime === undefined || time < firstTime) firstTimes.set(lineId, time);
  }
  return entries
    .filter(({ kind }) => kind === 'recount' || kind === 'remove')
    .filter(({ lineId, occurredAt }) => occurredAt > (firstTimes.get(lineId) ?? occurredAt))
    .map((entry) => entry.lineId);
}

/** Lists the lines in `uncertainLineIds` and those whose history sums to an impossible count. */
export function listRecountRequests(data: UserData, uncertainLineIds: string[]): RecountRequest[] {
  const sums = sumHistoryByLine(data.history);
  const uncertainIds = new Set(uncertainLineIds);
  return data.lines
    .map((line) => ({ line, combinedCount: sums.get(line.id) ?? 0 }))
    .filter(
      ({ line, combinedCount }) =>
        combinedCount < 0 || combinedCount > MAX_STRAW_COUNT || uncertainIds.has(line.id),
    );
}

/** Leaves out each text that is not a possible straw count. */
export function parseRecounts(textsByLineId: Record<string, string>): CountsByLineId {
  return Object.fromEntries(
    Object.entries(textsByLineId).flatMap(([lineId, text]) => {
      const count = parseCount(text);
      return count !== null && count <= MAX_STRAW_COUNT ? [[lineId, count]] : [];
    }),
  );
}

export function createRecountEntry(
  { line, combinedCount }: RecountRequest,
  count: number,
  { createId, now }: { createId: () => string; now: string },
): HistoryEntry {
  return {
    id: createId(),
    tankId: line.tankId,
    lineId: line.id,
    changeId: createId(),
    kind: 'recount',
    delta: count - combinedCount,
    isLineCreated: false,
    bullLabel: line.bullLabel,
    canister: line.canister,
    cane: line.cane,
    otherTankName: null,
    otherCanister: null,
    otherCane: null,
    note: '',
    planId: null,
    reversedEntryId: null,
    occurredAt: now,
  };
}

/** Sets each count to the sum of its history. A removed line that has straws again comes back. */
export function recomputeCounts(data: UserData): UserData {
  const sums = sumHistoryByLine(data.history);
  const lines = data.lines.map((line) => {
    const straws = sums.get(line.id) ?? 0;
    return { ...line, straws, removedAt: straws > 0 ? null : line.removedAt };
  });
  const tanks = data.tanks.map((tank) => {
    const tankLines = lines.filter((line) => line.tankId === tank.id && line.removedAt === null);
    return { ...tank, canisterCount: Math.max(tank.canisterCount, getHighestCanister(tankLines)) };
  });
  return { ...data, tanks, lines };
}
