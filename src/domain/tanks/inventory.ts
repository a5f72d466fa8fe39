import type { InventoryLine, LineContents, StrawLocation, Tank } from './entities';
import { normalizeSearchText } from '../searchText';
import { sortByText } from '../textOrder';

export interface TankSummary extends Tank {
  lastFilledOn: string | null;
  /** Without removed lines, in order of creation. */
  lines: InventoryLine[];
}

export interface Inventory {
  /** In order of creation. */
  tanks: TankSummary[];
  /** Has an entry only for a catalog bull with at least one straw. */
  strawsByBullId: Map<string, number>;
}

export function indexInventory(tanks: TankSummary[]): Inventory {
  const strawsByBullId = new Map<string, number>();
  for (const { bullId, straws } of tanks.flatMap((tank) => tank.lines)) {
    if (bullId !== null && straws > 0) {
      strawsByBullId.set(bullId, (strawsByBullId.get(bullId) ?? 0) + straws);
    }
  }
  return { tanks, strawsByBullId };
}

export function sumStraws(lines: InventoryLine[]): number {
  return lines.reduce((total, line) => total + line.straws, 0);
}

/** Identifies a catalog bull by id, and a typed one by its name without case or accents. */
export function getBullKey(line: Pick<InventoryLine, 'bullId' | 'bullLabel'>): string {
  if (line.bullId !== null) return `id:${line.bullId}`;
  return `name:${normalizeSearchText(line.bullLabel) || line.bullLabel}`;
}

export function isSameLocation(left: StrawLocation, right: StrawLocation): boolean {
  return (
    left.tankId === right.tankId &&
    left.canister === right.canister &&
    left.cane.toLowerCase() === right.cane.toLowerCase()
  );
}

/** True when the straws are interchangeable and stored together, so one line can count both. */
export function canShareLine(left: LineContents, right: LineContents): boolean {
  return (
    isSameLocation(left, right) &&
    left.isSexed === right.isSexed &&
    left.lotNumber.toLowerCase() === right.lotNumber.toLowerCase() &&
    getBullKey(left) === getBullKey(right)
  );
}

/** Sets `updatedAt` to `revisedAt` only if one of `details` differs from the line. */
export function reviseLine(
  line: InventoryLine,
  details: Partial<InventoryLine>,
  revisedAt: string,
): InventoryLine {
  const fields = Object.keys(details) as (keyof InventoryLine)[];
  const isChanged = fields.some((field) => details[field] !== line[field]);
  return isChanged ? { ...line, ...details, updatedAt: revisedAt } : line;
}

/** A line with 0 straws still occupies its canister. Returns 1 for no lines. */
export function getHighestCanister(lines: InventoryLine[]): number {
  return lines.reduce((highest, line) => Math.max(highest, line.canister), 1);
}

export interface Canister {
  canister: number;
  lines: InventoryLine[];
  strawCount: number;
}

/** Lists every canister of the tank, empty ones included, with its lines sorted by cane. */
export function groupByCanister(tank: TankSummary): Canister[] {
  return Array.from({ length: tank.canisterCount }, (_, index) => {
    const lines = tank.lines.filter((line) => line.canister === index + 1);
    return {
      canister: index + 1,
      lines: sortByText(lines, (line) => line.cane),
      strawCount: sumStraws(lines),
    };
  });
}

export interface CanisterStock {
  tank: TankSummary;
  canister: number;
  strawCount: number;
}

/** Lists the canisters that hold at least one straw of the bull. */
export function locateBull(tanks: TankSummary[], bullId: string): CanisterStock[] {
  return tanks.flatMap((tank) =>
    groupByCanister({ ...tank, lines: tank.lines.filter((line) => line.bullId === bullId) })
      .filter(({ strawCount }) => strawCount > 0)
      .map(({ canister, strawCount }) => ({ tank, canister, strawCount })),
  );
}

/** Counts the bulls that have at least one straw in `lines`. */
export function countBulls(lines: InventoryLine[]): number {
  return new Set(lines.filter((line) => line.straws > 0).map(getBullKey)).size;
}
