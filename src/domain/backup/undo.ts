import isEqual from 'fast-deep-equal';

import { findOverlappingLineIds, listRecountRequests } from './counts';
import type { UserDataDiff } from './diff';
import { removeOrphans } from './integrity';
import type { Proposal } from './proposal';
import {
  buildUserData,
  type Collection,
  COLLECTIONS,
  type DataScope,
  getRecordKey,
  indexByKey,
  subtractRecords,
  type UserData,
  type UserRecord,
} from './userData';

/** Describes the latest restore or import. */
export interface ImportRecord {
  scope: DataScope;
  /** The name of the plan or tank; '' for a restore. */
  name: string;
  /** When it was applied, undone or redone. */
  appliedAt: string;
  isUndone: boolean;
}

/** What reverses a diff. It holds no unchanged record, so it adds little to `user.db`. */
export interface UndoPatch {
  addedKeys: Record<Collection, string[]>;
  removed: UserData;
  changedFrom: UserData;
}

export function createUndoPatch(diff: UserDataDiff): UndoPatch {
  const { added, removed, changedFrom, changedTo } = diff;
  const addedKeys = COLLECTIONS.map((name) => [name, added[name].map(getRecordKey)]);
  // A count follows its history, so a line that differs only in its count needs no reverting.
  const editedLines = changedFrom.lines.filter(
    (line, index) => !isEqual({ ...line, straws: 0 }, { ...changedTo.lines[index], straws: 0 }),
  );
  return {
    addedKeys: Object.fromEntries(addedKeys),
    removed,
    changedFrom: { ...changedFrom, lines: editedLines },
  };
}

function revertCollection(local: UserData, patch: UndoPatch, name: Collection): UserRecord[] {
  const recordsByKey = indexByKey<UserRecord>(local[name]);
  for (const key of patch.addedKeys[name]) recordsByKey.delete(key);
  for (const record of patch.changedFrom[name]) {
    const key = getRecordKey(record);
    if (recordsByKey.has(key)) recordsByKey.set(key, record);
  }
  for (const record of patch.removed[name]) recordsByKey.set(getRecordKey(record), record);
  return [...recordsByKey.values()];
}

/** Reverts only the records in `patch`. Later work, such as straws used since, stays. */
export function proposeUndo(local: UserData, patch: UndoPatch, appliedAt: string): Proposal {
  const target = removeOrphans(buildUserData((name) => revertCollection(local, patch, name)));
  const laterEntries = local.history.filter((entry) => entry.occurredAt > appliedAt);
  const revertedEntries = [
    ...subtractRecords(local.history, target.history),
    ...subtractRecords(target.history, local.history),
  ];
  const keptLaterEntries = subtractRecords(laterEntries, revertedEntries);
  const uncertainLineIds = findOverlappingLineIds(keptLaterEntries, revertedEntries);
  return {
    target,
    recountRequests: listRecountRequests(target, uncertainLineIds),
    emptiedLines: [],
  };
}
