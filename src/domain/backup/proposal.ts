import {
  type CountsByLineId,
  createRecountEntry,
  recomputeCounts,
  type RecountRequest,
} from './counts';
import type { UserData } from './userData';

/** The data that a restore, an import or an undo would leave within its scope. */
export interface Proposal {
  /** Its counts are not final until `resolveProposal` has run. */
  target: UserData;
  /** The lines that the user must count. */
  recountRequests: RecountRequest[];
  /** Lines that both phones removed: they are empty, whatever the combined history sums to. */
  emptiedLines: RecountRequest[];
}

/** A proposal that stores `target` as it is. */
export function proposeReplacement(target: UserData): Proposal {
  return { target, recountRequests: [], emptiedLines: [] };
}

/** Records each of `counts` as a recount. Throws if a recount request has no count. */
export function resolveProposal(
  { target, recountRequests, emptiedLines }: Proposal,
  counts: CountsByLineId,
  context: { createId: () => string; now: string },
): UserData {
  const recountEntries = recountRequests.map((request) => {
    const count = counts[request.line.id];
    if (count === undefined) throw new Error(`counts has no value for lineId ${request.line.id}`);
    return createRecountEntry(request, count, context);
  });
  const emptyingEntries = emptiedLines.map((request) => createRecountEntry(request, 0, context));
  return recomputeCounts({
    ...target,
    history: [...target.history, ...recountEntries, ...emptyingEntries],
  });
}
