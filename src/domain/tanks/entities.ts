import { z } from 'zod';

import { localDateSchema } from '../localTime';

export const MAX_STRAW_COUNT = 9999;
export const MAX_CANISTER_COUNT = 10;
export const DEFAULT_CANISTER_COUNT = 6;
export const MAX_REFILL_INTERVAL_WEEKS = 52;
export const DEFAULT_REFILL_INTERVAL_WEEKS = 8;
export const MAX_TANK_LABEL_LENGTH = 40;
export const MAX_CANE_LENGTH = 20;
export const MAX_LOT_NUMBER_LENGTH = 30;
export const MAX_NOTE_LENGTH = 500;

const instantSchema = z.iso.datetime();
const canisterSchema = z.int().min(1).max(MAX_CANISTER_COUNT);
const caneSchema = z.string().trim().max(MAX_CANE_LENGTH);
export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);

export const tankSchema = z.object({
  id: z.uuid(),
  name: z.string().trim().min(1).max(MAX_TANK_LABEL_LENGTH),
  location: z.string().trim().max(MAX_TANK_LABEL_LENGTH),
  canisterCount: canisterSchema,
  refillIntervalWeeks: z.int().min(1).max(MAX_REFILL_INTERVAL_WEEKS),
  isReminderOn: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const inventoryLineSchema = z.object({
  id: z.uuid(),
  tankId: z.uuid(),
  /** Null for a typed name. */
  bullId: z.string().min(1).nullable(),
  bullLabel: z.string().trim().min(1),
  canister: canisterSchema,
  cane: caneSchema,
  /** Always the sum of `delta` over the line's history entries. */
  straws: z.int().min(0).max(MAX_STRAW_COUNT),
  isSexed: z.boolean(),
  lotNumber: z.string().trim().max(MAX_LOT_NUMBER_LENGTH),
  /** When a field other than `straws` last changed; a merge keeps the later copy's details. */
  updatedAt: instantSchema,
  /** A removed line stays as a tombstone with 0 straws, so its removal can be merged and undone. */
  removedAt: instantSchema.nullable(),
});

/** Append-only. It copies the labels it displays, so it stays readable after edits and deletions. */
export const historyEntrySchema = z.object({
  id: z.uuid(),
  tankId: z.uuid(),
  lineId: z.uuid(),
  /** Shared by the entries that are written, and undone, together. */
  changeId: z.uuid(),
  kind: z.enum(['add', 'use', 'moveOut', 'moveIn', 'recount', 'remove']),
  delta: z.int(),
  isLineCreated: z.boolean(),
  bullLabel: z.string().min(1),
  canister: canisterSchema,
  cane: caneSchema,
  /** The other end of a move. `otherTankName` is null within one tank. */
  otherTankName: z.string().nullable(),
  otherCanister: canisterSchema.nullable(),
  otherCane: caneSchema.nullable(),
  note: noteSchema,
  planId: z.uuid().nullable(),
  /** Set on an undo, which repeats the reversed entry with the opposite `delta`. */
  reversedEntryId: z.uuid().nullable(),
  occurredAt: instantSchema,
});

export const nitrogenFillSchema = z.object({
  id: z.uuid(),
  tankId: z.uuid(),
  filledOn: localDateSchema,
  note: noteSchema,
  updatedAt: instantSchema,
  removedAt: instantSchema.nullable(),
});

export type Tank = z.infer<typeof tankSchema>;
export type InventoryLine = z.infer<typeof inventoryLineSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type NitrogenFill = z.infer<typeof nitrogenFillSchema>;

export type TankSettings = Omit<Tank, 'id' | 'createdAt' | 'updatedAt'>;
export type StrawLocation = Pick<InventoryLine, 'tankId' | 'canister' | 'cane'>;
export type LineContents = Omit<InventoryLine, 'id' | 'updatedAt' | 'removedAt'>;

/** What the entries of one change have in common. */
export type Change = Pick<HistoryEntry, 'changeId' | 'occurredAt' | 'note' | 'planId'>;
