import type { HistoryEntry } from './entities';

export interface ListedHistoryEntry extends HistoryEntry {
  isUndone: boolean;
}

const NODE_FIELD_LENGTH = 12;

/** Inverts the UUID's last field, so that the same undo on two phones gets the same id. */
export function deriveReversalId(id: string): string {
  const invertedField = id
    .slice(-NODE_FIELD_LENGTH)
    .replace(/./g, (digit) => (15 - parseInt(digit, 16)).toString(16));
  return id.slice(0, -NODE_FIELD_LENGTH) + invertedField;
}

export function createReversal(entry: HistoryEntry, occurredAt: string): HistoryEntry {
  return {
    ...entry,
    id: deriveReversalId(entry.id),
    changeId: deriveReversalId(entry.changeId),
    delta: 0 - entry.delta,
    isLineCreated: false,
    note: '',
    reversedEntryId: entry.id,
    occurredAt,
  };
}

/** True when one end of a move is in a tank that was deleted or is on another phone. */
export function hasUnpairedMove(entries: HistoryEntry[]): boolean {
  const countEntries = (kind: HistoryEntry['kind']): number =>
    entries.filter((entry) => entry.kind === kind).length;
  return countEntries('moveOut') !== countEntries('moveIn');
}
