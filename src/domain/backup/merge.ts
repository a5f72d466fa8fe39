import { findOverlappingLineIds, listRecountRequests, type RecountRequest } from './counts';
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

/** Returns the lines used for a plan whose breeding both phones recorded, perhaps the same one. */
function findRepeatedBreedingLineIds(left: HistoryEntry[], right: HistoryEntry[]): string[] {
  const listBreedingEntries = (entries: HistoryEntry[]): HistoryEntry[] => {
    const undoneIds = new Set(entries.map((entry) => entry.reversedEntryId));
    return entries.filter(
      ({ id, planId, reversedEntryId }) => planId && !reversedEntryId && !undoneIds.has(id),
    );
  };
  const leftEntries = listBreedingEntries(left);
  const rightEntries = listBreedingEntries(right);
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
