import { sumHistoryByLine } from './counts';
import {
  type Collection,
  COLLECTIONS,
  type DataScope,
  indexByKey,
  type UserData,
  type UserRecord,
} from './userData';

const SCOPE_COLLECTIONS: Record<'plan' | 'tank', Collection[]> = {
  plan: ['plans', 'sires', 'breedings'],
  tank: ['tanks', 'lines', 'history', 'fills'],
};

/** Drops each record whose plan, tank, line or reversed entry is not in `data`. */
export function removeOrphans(data: UserData): UserData {
  const plansById = indexByKey(data.plans);
  const tanksById = indexByKey(data.tanks);
  const lines = data.lines.filter((line) => tanksById.has(line.tankId));
  const linesById = indexByKey(lines);
  const entryIds = new Set(data.history.map((entry) => entry.id));
  return {
    ...data,
    sires: data.sires.filter((sire) => plansById.has(sire.planId)),
    breedings: data.breedings.filter((breeding) => plansById.has(breeding.planId)),
    lines,
    fills: data.fills.filter((fill) => tanksById.has(fill.tankId)),
    history: data.history.filter(
      ({ tankId, lineId, reversedEntryId }) =>
        linesById.get(lineId)?.tankId === tankId &&
        (reversedEntryId === null || entryIds.has(reversedEntryId)),
    ),
  };
}

function assertWithinScope(data: UserData, scope: DataScope): void {
  if (scope.kind === 'all') return;
  const owners = scope.kind === 'plan' ? data.plans : data.tanks;
  if (owners.length !== 1 || owners[0]?.id !== scope.id) {
    throw new Error(`data must hold exactly one ${scope.kind}, with id ${scope.id}`);
  }
  const outOfScopeCollection = COLLECTIONS.find(
    (name) => data[name].length > 0 && !SCOPE_COLLECTIONS[scope.kind].includes(name),
  );
  if (outOfScopeCollection)
    throw new Error(`${outOfScopeCollection} is outside scope ${scope.kind}`);
}

function assertConsistentLines({ tanks, lines, history }: UserData): void {
  const tanksById = indexByKey(tanks);
  const sums = sumHistoryByLine(history);
  for (const { id, tankId, straws, canister, removedAt } of lines) {
    if (straws !== (sums.get(id) ?? 0)) {
      throw new Error(`straws ${straws} differs from the history sum of lineId ${id}`);
    }
    if (removedAt !== null && straws > 0) throw new Error(`removed lineId ${id} has straws`);
    if (removedAt === null && canister > (tanksById.get(tankId)?.canisterCount ?? 0)) {
      throw new Error(`canister ${canister} of lineId ${id} exceeds canisterCount`);
    }
  }
}

/** Throws unless the records, each valid by itself, also agree with each other and with `scope`. */
export function assertIntegrity(data: UserData, scope: DataScope): void {
  assertWithinScope(data, scope);
  const linkedData = removeOrphans(data);
  for (const name of COLLECTIONS) {
    if (indexByKey<UserRecord>(linkedData[name]).size !== data[name].length) {
      throw new Error(`${name} has a duplicate id or refers to a missing record`);
    }
  }
  assertConsistentLines(data);
}
