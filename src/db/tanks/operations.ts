import type { Change, LineContents, StrawLocation } from '@/src/domain/tanks/entities';
import type { SqlExecutor } from '@/src/services/database';

import {
  addStraws,
  consumeStraws,
  editLine,
  moveStraws,
  recountStraws,
  removeLine,
  restockLine,
} from './changes';
import { readChange } from './history';

export type InventoryOperation =
  | { type: 'add'; contents: LineContents }
  | { type: 'use' | 'restock' | 'recount'; lineId: string; count: number }
  | { type: 'move'; lineId: string; count: number; target: StrawLocation }
  | { type: 'edit'; lineId: string; contents: Omit<LineContents, 'tankId'> }
  | { type: 'remove'; lineId: string };

function writeOperation(
  transaction: SqlExecutor,
  change: Change,
  operation: InventoryOperation,
): Promise<void> {
  switch (operation.type) {
    case 'add':
      return addStraws(transaction, change, operation.contents);
    case 'use':
      return consumeStraws(transaction, change, operation);
    case 'restock':
      return restockLine(transaction, change, operation);
    case 'recount':
      return recountStraws(transaction, change, operation);
    case 'move':
      return moveStraws(transaction, change, operation);
    case 'edit':
      return editLine(transaction, change, operation);
    case 'remove':
      return removeLine(transaction, change, operation);
  }
}

/** Does nothing if `change` is already in the history. */
export async function applyOperation(
  transaction: SqlExecutor,
  change: Change,
  operation: InventoryOperation,
): Promise<void> {
  const recordedEntries = await readChange(transaction, change.changeId);
  if (recordedEntries.length === 0) await writeOperation(transaction, change, operation);
}
