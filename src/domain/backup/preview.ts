import { recomputeCounts, type RecountRequest } from './counts';
import { diffUserData, discardsChangesAfter, discardsRecords, type UserDataDiff } from './diff';
import type { BackupFile } from './file';
import type { Proposal } from './proposal';
import type { ImportRecord } from './undo';
import { type DataScope, getScopeName, type UserData } from './userData';

/** Where the changes come from: a file, or the reverse of the latest restore or import. */
export type ImportSource = { file: BackupFile } | { record: ImportRecord };

export interface ImportPreview {
  source: ImportSource;
  scope: DataScope;
  name: string;
  local: UserData;
  /** The count of a line in `recountRequests` is not final here. */
  target: UserData;
  diff: UserDataDiff;
  recountRequests: RecountRequest[];
  /** True when applying loses work that the source does not have. */
  discardsLocalChanges: boolean;
}

export function getSourceScope(source: ImportSource): DataScope {
  return 'file' in source ? source.file.scope : source.record.scope;
}

export function getSourceName(source: ImportSource): string {
  return 'file' in source ? getScopeName(source.file.scope, source.file.data) : source.record.name;
}

function discardsLocalChanges(source: ImportSource, diff: UserDataDiff): boolean {
  if ('record' in source) return discardsChangesAfter(diff, source.record.appliedAt);
  const { scope, data } = source.file;
  // A tank merge keeps the later version of everything.
  if (scope.kind === 'tank') return false;
  const filePlan = scope.kind === 'plan' ? data.plans[0] : undefined;
  // A backup can come from another phone, so `createdAt` does not show which records it lacks.
  return filePlan ? discardsChangesAfter(diff, filePlan.updatedAt) : discardsRecords(diff);
}

export function buildPreview(
  source: ImportSource,
  local: UserData,
  proposal: Proposal,
): ImportPreview {
  const countedData = recomputeCounts(proposal.target);
  const emptiedLines = new Map(proposal.emptiedLines.map(({ line }) => [line.id, line]));
  const lines = countedData.lines.map((line) => emptiedLines.get(line.id) ?? line);
  const target = { ...countedData, lines };
  const diff = diffUserData(local, target);
  return {
    source,
    scope: getSourceScope(source),
    name: getSourceName(source),
    local,
    target,
    diff,
    recountRequests: proposal.recountRequests,
    discardsLocalChanges: discardsLocalChanges(source, diff),
  };
}

/** Names the other tanks that the imported entries moved straws to or from. */
export function listOtherTankNames({ added }: UserDataDiff): string[] {
  return [...new Set(added.history.flatMap((entry) => entry.otherTankName ?? []))];
}
