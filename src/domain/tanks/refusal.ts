import { type InventoryLine, MAX_STRAW_COUNT } from './entities';

export type Refusal =
  | { reason: 'tooFewStraws' | 'tooManyStraws'; strawCount: number }
  | { reason: 'canisterInUse'; canister: number }
  | { reason: 'notFound' | 'sameLocation' | 'otherTankMissing' };

/** A change that breaks an inventory rule, as opposed to a storage failure. */
export class InventoryRefusalError extends Error {
  constructor(
    readonly refusal: Refusal,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the line's count after `delta`, or throws if that is outside the allowed range. */
export function calculateStrawCount(line: InventoryLine, delta: number): number {
  const strawCount = line.straws + delta;
  if (strawCount >= 0 && strawCount <= MAX_STRAW_COUNT) return strawCount;
  throw new InventoryRefusalError(
    { reason: strawCount < 0 ? 'tooFewStraws' : 'tooManyStraws', strawCount: line.straws },
    `delta ${delta} takes strawCount ${line.straws} out of range for lineId ${line.id}`,
  );
}
