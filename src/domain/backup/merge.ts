import {
  findOverlappingLineIds,
  listRecountRequests,
  type RecountRequest,
  sumHistoryByLine,
} from './counts';
import type { BackupFile } from './file';
import { type Proposal, proposeReplacement } from './proposal';
import { indexByKey, subtractRecords, type UserData } from './userData';
import type { Plan } from '../plan';
import type { HistoryEntry, InventoryLine, NitrogenFill, Tank } from '../tanks/entities';

/** `scheduled` and the reminders describe one phone's calendar and notifications, so they stay. */
function keepLocalPlanState(filePlan: Plan, localPlan: Plan | undefined): Plan {
  const openStatus = localPlan?.status === 'scheduled' ? 'scheduled' : 'draft';
  return {
    ...filePlan,
    status: filePlan.status === 'completed' ? 'completed' : openStatus,
    hasReminders: (localPlan ?? filePlan).hasReminders,
  };
}

function proposePlanImport(local: UserData, file: UserData): Proposal {
  const plans = file.plans.map((plan) => keepLocalPlanState(plan, local.plans[0]));
  // A breeding that the sender did not know of has still happened.
  const breedings = [...local.breedings, ...subtractRecords(file.breedings, local.breedings)];
  return proposeReplacement({ ...file, plans, breedings });
}

/** Returns the records of both lists. Of two with one id, it keeps the one edited later. */
function mergeByUpdateTime<Item extends Tank | InventoryLine | NitrogenFill>(
  localRecords: Item[],
  fileRecords: Item[],
): Item[] {
  const recordsById = indexByKey(localRecords);
  for (const record of fileRecords) {
    const localTime = recordsById.get(record.id)?.updatedAt ?? '';
    if (record.updatedAt > localTime) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/** Leaves out each undo and the entry that it reverses. */
function listEntriesInEffect(entries: HistoryEntry[]): HistoryEntry[] {
  const undoneIds = new Set(entries.map((entry) => entry.reversedEntryId));
  return entries.filter(({ id, reversedEntryId }) => !reversedEntryId && !undoneIds.has(id));
}

/**
 * A move that leaves its source below 0 included straws that the other phone had used. Returns the
 * lines that received such a move among `newEntries`, the entries that only one phone has.
 */
function findOverfilledLineIds(history: HistoryEntry[], newEntries: HistoryEntry[]): string[] {
  const sums = sumHistoryByLine(history);
  const entries = listEntriesInEffect(newEntries);
  const overdrawnChangeIds = new Set(
    entries
      .filter(({ kind, lineId }) => kind === 'moveOut' && (sums.get(lineId) ?? 0) < 0)
      .map((entry) => entry.changeId),
  );
  return entries
    .filter(({ kind, changeId }) => kind === 'moveIn' && overdrawnChangeIds.has(changeId))
    .map((entry) => entry.lineId);
}

/** Returns the lines used for a plan whose breeding both phones recorded, perhaps the same one. */
function findRepeatedBreedingLineIds(left: HistoryEntry[], right: HistoryEntry[]): string[] {
  const leftEntries = listEntriesInEffect(left).filter((entry) => entry.planId);
  const rightEntries = listEntriesInEffect(right).filter((entry) => entry.planId);
  const leftPlanIds = new Set(leftEntries.map((entry) => entry.planId));
  const rightPlanIds = new Set(rightEntries.map((entry) => entry.planId));
  return [...leftEntries, ...rightEntries]
    .filter(({ planId }) => leftPlanIds.has(planId) && rightPlanIds.has(planId))
    .map((entry) => entry.lineId);
}

function proposeTankMerge(local: UserData, file: UserData): Proposal {
  const localEntries = subtractRecords(local.history, file.history);
  const fileEntries = subtractRecords(file.history, local.history);
  const target = {
    ...file,
    tanks: mergeByUpdateTime(local.tanks, file.tanks).map((tank) => ({
      ...tank,
      isReminderOn: (local.tanks[0] ?? tank).isReminderOn,
    })),
    lines: mergeByUpdateTime(local.lines, file.lines),
    history: [...local.history, ...fileEntries],
    fills: mergeByUpdateTime(local.fills, file.fills),
  };
  const requests = listRecountRequests(target, [
    ...findOverlappingLineIds(localEntries, fileEntries),
    ...findOverlappingLineIds(fileEntries, localEntries),
    ...findRepeatedBreedingLineIds(localEntries, fileEntries),
    ...findOverfilledLineIds(target.history, [...localEntries, ...fileEntries]),
  ]);
  const lineIndexes = [indexByKey(local.lines), indexByKey(file.lines)];
  const isRemovedOnBoth = ({ line }: RecountRequest): boolean =>
    lineIndexes.every((linesById) => linesById.get(line.id)?.removedAt);
  return {
    target,
    recountRequests: requests.filter((request) => !isRemovedOnBoth(request)),
    emptiedLines: requests.filter(isRemovedOnBoth),
  };
}

/** `local` is this phone's data within the file's scope. */
export function proposeImport(local: UserData, { scope, data }: BackupFile): Proposal {
  if (scope.kind === 'plan') return proposePlanImport(local, data);
  if (scope.kind === 'tank') return proposeTankMerge(local, data);
  return proposeReplacement(data);
}
