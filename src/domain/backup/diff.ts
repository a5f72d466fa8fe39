import isEqual from 'fast-deep-equal';

import {
  buildUserData,
  COLLECTIONS,
  countRecords,
  getRecordKey,
  indexByKey,
  type UserData,
  type UserRecord,
} from './userData';

export interface UserDataDiff {
  added: UserData;
  removed: UserData;
  /** The earlier and the later version of each changed record, at the same index. */
  changedFrom: UserData;
  changedTo: UserData;
}

/** Compares copies, because `isEqual` also compares constructors and a driver's rows have their own. */
function hasSameFields(left: UserRecord, right: UserRecord): boolean {
  return isEqual({ ...left }, { ...right });
}

export function diffUserData(before: UserData, after: UserData): UserDataDiff {
  const createData = (): UserData => buildUserData(() => []);
  const diff = {
    added: createData(),
    removed: createData(),
    changedFrom: createData(),
    changedTo: createData(),
  };
  for (const name of COLLECTIONS) {
    const appendRecord = (part: keyof UserDataDiff, record: UserRecord): number =>
      (diff[part][name] as UserRecord[]).push(record);
    const unmatchedRecords = indexByKey<UserRecord>(before[name]);
    for (const record of after[name]) {
      const key = getRecordKey(record);
      const earlierRecord = unmatchedRecords.get(key);
      unmatchedRecords.delete(key);
      if (!earlierRecord) {
        appendRecord('added', record);
      } else if (!hasSameFields(earlierRecord, record)) {
        appendRecord('changedFrom', earlierRecord);
        appendRecord('changedTo', record);
      }
    }
    for (const record of unmatchedRecords.values()) appendRecord('removed', record);
  }
  return diff;
}

export function isEmptyDiff({ added, removed, changedTo }: UserDataDiff): boolean {
  return countRecords(added) + countRecords(removed) + countRecords(changedTo) === 0;
}

function getRecordTime(record: UserRecord): string {
  if ('updatedAt' in record) return record.updatedAt;
  if ('occurredAt' in record) return record.occurredAt;
  if ('addedAt' in record) return record.addedAt;
  return 'createdAt' in record ? record.createdAt : '';
}

/** True when `diff` removes or overwrites a record that was written after `instant`. */
export function discardsChangesAfter(diff: UserDataDiff, instant: string): boolean {
  return COLLECTIONS.some((name) =>
    [...diff.removed[name], ...diff.changedFrom[name]].some(
      (record) => getRecordTime(record) > instant,
    ),
  );
}

/** True when `diff` removes or overwrites any record other than a setting. */
export function discardsRecords({ removed, changedFrom }: UserDataDiff): boolean {
  return COLLECTIONS.some(
    (name) => name !== 'settings' && removed[name].length + changedFrom[name].length > 0,
  );
}
