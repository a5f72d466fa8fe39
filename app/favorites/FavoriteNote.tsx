import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppSheet } from '@/components/AppSheet';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { TextField } from '@/components/TextField';
import { type Favorite, MAX_FAVORITE_NOTE_LENGTH } from '@/src/domain/favorites';
import { useFavorite, useSaveFavoriteNote } from '@/src/hooks/favorites';

/** Shows and edits the private note. Renders nothing for a bull that is not a favorite. */
export function FavoriteNote({ bullId }: { bullId: string }): ReactElement | null {
  const { t } = useTranslation();
  const favorite = useFavorite(bullId);
  const [isEditing, setIsEditing] = useState(false);
  if (!favorite) return null;
  return (
    <>
      <NoticeBar
        icon={favorite.note ? 'note-text-outline' : 'note-plus-outline'}
        message={favorite.note || t('favorites.note.add')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NoteSheet favorite={favorite} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function NoteSheet(props: { favorite: Favorite; onClose: () => void }): ReactElement {
  const { favorite, onClose } = props;
  const { t } = useTranslation();
  const saveNote = useSaveFavoriteNote();
  const [text, setText] = useState(favorite.note);
  const note = text.trim();
  return (
    <AppSheet
      title={t('favorites.note.title')}
      subtitle={favorite.bullLabel}
      hasUnsavedInput={note !== favorite.note}
      onClose={onClose}
      footer={
        <PillButton
          label={t('common.save')}
          isBusy={saveNote.isPending}
          onPress={() => saveNote.mutate({ bullId: favorite.bullId, note }, { onSuccess: onClose })}
        />
      }
    >
      <TextField
        label={t('favorites.note.label')}
        placeholder={t('favorites.note.placeholder')}
        hint={t('favorites.note.hint')}
        multiline
        maxLength={MAX_FAVORITE_NOTE_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </AppSheet>
  );
}
