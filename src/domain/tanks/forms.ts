import { z } from 'zod';

import {
  inventoryLineSchema,
  MAX_CANISTER_COUNT,
  MAX_REFILL_INTERVAL_WEEKS,
  MAX_STRAW_COUNT,
  noteSchema,
  tankSchema,
  type TankSettings,
} from './entities';
import { createWholeNumberSchema } from '../wholeNumber';

type TankFormInput = Omit<TankSettings, 'canisterCount' | 'refillIntervalWeeks'> & {
  canisterCount: string;
  refillIntervalWeeks: string;
};

export function createTankFormSchema(
  minCanisterCount: number,
): z.ZodType<TankSettings, TankFormInput> {
  return tankSchema.pick({ name: true, location: true, isReminderOn: true }).extend({
    canisterCount: createWholeNumberSchema(minCanisterCount, MAX_CANISTER_COUNT),
    refillIntervalWeeks: createWholeNumberSchema(1, MAX_REFILL_INTERVAL_WEEKS),
  });
}

export const lineFormSchema = z.object({
  bull: inventoryLineSchema.pick({ bullId: true, bullLabel: true }),
  location: inventoryLineSchema.pick({ tankId: true, canister: true, cane: true }),
  straws: createWholeNumberSchema(0, MAX_STRAW_COUNT),
  isSexed: inventoryLineSchema.shape.isSexed,
  lotNumber: inventoryLineSchema.shape.lotNumber,
  note: noteSchema,
});

export type LineFormOutput = z.output<typeof lineFormSchema>;

const countSchema = createWholeNumberSchema(0, Number.MAX_SAFE_INTEGER);

/** Returns null unless `text` is a whole number. */
export function parseCount(text: string): number | null {
  return countSchema.safeParse(text).data ?? null;
}
