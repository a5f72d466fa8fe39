import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppSheet } from '@/components/AppSheet';
import { PillButton } from '@/components/PillButton';
import type { InventoryLine } from '@/src/domain/tanks/entities';
import { playHaptic } from '@/src/hooks/haptics';
import { type InventoryOperation, useApplyChange } from '@/src/hooks/tankChanges';

import { describeLine } from '../descriptions';
import { NoteField } from '../NoteField';

interface ChangeSheetProps {
  title: string;
  line: InventoryLine;
  /** Null while the input is invalid; submitting is then refused. */
  operation: InventoryOperation | null;
  noteLabel?: string;
  submitLabel: string;
  successMessage: string;
  onRefused?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Adds the note and the submit button to a change's inputs. It stays open if saving fails. */
export function ChangeSheet(props: ChangeSheetProps): ReactElement {
  const { title, line, operation, submitLabel, successMessage, onRefused, onClose } = props;
  const { t } = useTranslation();
  const [note, setNote] = useState('');
  const applyChange = useApplyChange();

  function submitChange(): void {
    if (!operation) {
      playHaptic('error');
      onRefused?.();
      return;
    }
    Keyboard.dismiss();
    applyChange.mutate({ operation, note, successMessage }, { onSuccess: onClose });
  }

  return (
    <AppSheet
      title={title}
      subtitle={describeLine(line, t)}
      hasUnsavedInput={note.trim() !== ''}
      onClose={onClose}
      footer={
        <PillButton
          variant={operation?.type === 'remove' ? 'destructive' : 'filled'}
          label={submitLabel}
          isBusy={applyChange.isPending}
          onPress={submitChange}
        />
      }
    >
      {props.children}
      <NoteField value={note} onChangeText={setNote} label={props.noteLabel ?? t('tanks.note')} />
    </AppSheet>
  );
}
