import { z } from 'zod';

import { MAX_HEAD_COUNT, MIN_HEAD_COUNT } from './plan';
import type { InventoryLine } from './tanks/entities';
import { parseCount } from './tanks/forms';
import { getBullKey, sumStraws } from './tanks/inventory';
import { createWholeNumberSchema } from './wholeNumber';

export const planSireSchema = z.object({
  id: z.uuid(),
  planId: z.uuid(),
  /** Null for a typed name. */
  bullId: z.string().min(1).nullable(),
  bullLabel: z.string().trim().min(1),
  isSexed: z.boolean(),
  headCount: z.int().min(MIN_HEAD_COUNT).max(MAX_HEAD_COUNT),
});

export const sireFormSchema = z.object({
  bull: planSireSchema.pick({ bullId: true, bullLabel: true }),
  headCount: createWholeNumberSchema(MIN_HEAD_COUNT, MAX_HEAD_COUNT),
  isSexed: planSireSchema.shape.isSexed,
});

/** Exported with its plan, so a phone without the tank's history also lists the breeding. */
export const breedingSchema = z.object({
  /** The `changeId` of the history entries that subtracted the straws. */
  id: z.uuid(),
  planId: z.uuid(),
  strawCount: z.int().min(1),
  occurredAt: z.iso.datetime(),
});

export type PlanSire = z.infer<typeof planSireSchema>;
export type Breeding = z.infer<typeof breedingSchema>;
export type SireBull = Pick<PlanSire, 'bullId' | 'bullLabel'>;

export interface ListedBreeding extends Breeding {
  /** False when no tank on this phone has the breeding in its history. */
  isInHistory: boolean;
}

export interface StrawUse {
  lineId: string;
  count: number;
}

type Semen = SireBull & { isSexed: boolean };

export function isSameSemen(left: Semen, right: Semen): boolean {
  return left.isSexed === right.isSexed && getBullKey(left) === getBullKey(right);
}

export function sumHeadCounts(sires: PlanSire[]): number {
  return sires.reduce((total, sire) => total + sire.headCount, 0);
}

/** Returns the bull's lines that hold at least one straw, sexed or not. */
export function filterStockedLines(lines: InventoryLine[], bull: SireBull): InventoryLine[] {
  const bullKey = getBullKey(bull);
  return lines.filter((line) => line.straws > 0 && getBullKey(line) === bullKey);
}

export interface SireSupply {
  onHandCount: number;
  shortCount: number;
  /** The bull's sexed straws for a conventional sire, and the reverse. */
  otherTypeCount: number;
}

/** One head needs one straw. */
export function calculateSireSupply(sire: PlanSire, lines: InventoryLine[]): SireSupply {
  const bullLines = filterStockedLines(lines, sire);
  const onHandCount = sumStraws(bullLines.filter((line) => line.isSexed === sire.isSexed));
  return {
    onHandCount,
    shortCount: Math.max(sire.headCount - onHandCount, 0),
    otherTypeCount: sumStraws(bullLines) - onHandCount,
  };
}

/** Takes each sire's head count from its lines, smallest first, so open canes are emptied. */
export function suggestStrawUses(sires: PlanSire[], lines: InventoryLine[]): StrawUse[] {
  return sires.flatMap((sire) => {
    let remainingCount = sire.headCount;
    return lines
      .filter((line) => isSameSemen(line, sire))
      .sort((left, right) => left.straws - right.straws)
      .flatMap((line) => {
        const count = Math.min(line.straws, remainingCount);
        remainingCount -= count;
        return count > 0 ? { lineId: line.id, count } : [];
      });
  });
}

/** Returns null unless `countText` is a count that `line` can supply. Blank text means 0. */
export function parseStrawUse(line: InventoryLine, countText: string): StrawUse | null {
  const count = countText.trim() === '' ? 0 : parseCount(countText);
  return count !== null && count <= line.straws ? { lineId: line.id, count } : null;
}

/** Keeps the first item of each bull. */
export function listDistinctBulls(bulls: SireBull[]): SireBull[] {
  const bullsByKey = new Map<string, SireBull>();
  for (const { bullId, bullLabel } of bulls) {
    const bullKey = getBullKey({ bullId, bullLabel });
    if (!bullsByKey.has(bullKey)) bullsByKey.set(bullKey, { bullId, bullLabel });
  }
  return [...bullsByKey.values()];
}
