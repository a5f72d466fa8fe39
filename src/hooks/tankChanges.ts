import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { undoChange } from '@/src/db/tanks/changes';
import { applyOperation, type InventoryOperation } from '@/src/db/tanks/operations';
import { deleteTank, saveFill, saveTank } from '@/src/db/tanks/tanks';
import type { NitrogenFill, TankSettings } from '@/src/domain/tanks/entities';
import { InventoryRefusalError, type Refusal } from '@/src/domain/tanks/refusal';
import type { SqlExecutor } from '@/src/services/database';

import { useDatabases } from './databases';
import { playHaptic } from './haptics';
import { showErrorNotice, showNotice } from './notices';
import { TANKS_KEY } from './tanks';

export type { InventoryOperation };

type Mutation<Variables, Result = void> = UseMutationResult<Result, Error, Variables>;

export function describeRefusal(refusal: Refusal, t: TFunction): string {
  switch (refusal.reason) {
    case 'tooFewStraws':
    case 'tooManyStraws':
      return t(`tanks.refusals.${refusal.reason}`, { count: refusal.strawCount });
    case 'canisterInUse':
      return t('tanks.refusals.canisterInUse', { canister: refusal.canister });
    default:
      return t(`tanks.refusals.${refusal.reason}`);
  }
}

/** Runs `write` in one transaction, refreshes every tank query, and explains a refusal. */
export function useTankMutation<Variables, Result = void>(
  write: (transaction: SqlExecutor, variables: Variables, now: string) => Promise<Result>,
  onSaved?: (result: Result, variables: Variables) => void,
): Mutation<Variables, Result> {
  const { t } = useTranslation();
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) =>
      userDatabase.runTransaction((transaction) =>
        write(transaction, variables, new Date().toISOString()),
      ),
    meta: { isErrorHandled: (error) => error instanceof InventoryRefusalError },
    onSuccess: async (result, variables) => {
      playHaptic('success');
      onSaved?.(result, variables);
      await queryClient.invalidateQueries({ queryKey: TANKS_KEY });
    },
    onError: (error) => {
      playHaptic('error');
      if (error instanceof InventoryRefusalError)
        showErrorNotice(describeRefusal(error.refusal, t));
    },
  });
}

/** Takes a `changeId`. */
export function useUndoChange(): Mutation<string> {
  const { t } = useTranslation();
  return useTankMutation(undoChange, () => showNotice(t('tanks.history.undoneNotice')));
}

interface ChangeRequest {
  operation: InventoryOperation;
  note: string;
  successMessage: string;
}

/** Applies at most one change per mounted form, so a double tap counts once. */
export function useApplyChange(): Mutation<ChangeRequest> {
  const { t } = useTranslation();
  const [changeId] = useState(() => randomUUID());
  const undo = useUndoChange();
  const undoAction = { label: t('common.undo'), onPress: () => undo.mutate(changeId) };
  return useTankMutation(
    (transaction, { operation, note }: ChangeRequest, occurredAt) =>
      applyOperation(
        transaction,
        { changeId, occurredAt, note: note.trim(), planId: null },
        operation,
      ),
    // An undo reverses history entries, which leave out an edit's bull, lot number and sexed mark.
    (_result, { operation, successMessage }) =>
      showNotice(successMessage, operation.type === 'edit' ? undefined : undoAction),
  );
}

/** Without `tankId`, saves one new tank per mounted form. */
export function useSaveTank(tankId: string | undefined): Mutation<TankSettings> {
  const [newTankId] = useState(() => randomUUID());
  return useTankMutation((transaction, settings, now) =>
    saveTank(transaction, tankId ?? newTankId, settings, now),
  );
}

/** Takes a `tankId`. */
export function useDeleteTank(onDeleted: () => void): Mutation<string> {
  return useTankMutation(deleteTank, () => onDeleted());
}

type FillInput = Omit<NitrogenFill, 'updatedAt' | 'removedAt'> & { isRemoved?: boolean };

export function useSaveFill(): Mutation<FillInput> {
  return useTankMutation((transaction, { isRemoved, ...fill }, now) =>
    saveFill(transaction, { ...fill, updatedAt: now, removedAt: isRemoved ? now : null }),
  );
}
