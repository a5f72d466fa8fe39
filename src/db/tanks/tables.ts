import {
  historyEntrySchema,
  inventoryLineSchema,
  nitrogenFillSchema,
  tankSchema,
} from '@/src/domain/tanks/entities';

import { defineTable } from '../defineTable';

export const tankTable = defineTable('tanks', tankSchema, 'update');
export const lineTable = defineTable('inventory_lines', inventoryLineSchema, 'update');
export const historyTable = defineTable('inventory_history', historyEntrySchema, 'ignore');
export const fillTable = defineTable('nitrogen_fills', nitrogenFillSchema, 'update');
