import { useTranslation } from 'react-i18next';

import type { Favorite } from '@/src/domain/favorites';
import { useBull } from '@/src/hooks/catalog';
import { useAddFavorite, useDeleteFavorite, useFavorite } from '@/src/hooks/favorites';
import { playHaptic } from '@/src/hooks/haptics';
import { requestConfirmation } from '@/src/stores/confirmation';

interface FavoriteToggle {
  isFavorite: boolean;
  toggleFavorite: () => Promise<void>;
}

/** Asks before a removal that a second tap could not reverse. */
export function useFavoriteToggle(bullId: string, onRemoved?: () => void): FavoriteToggle {
  const { t } = useTranslation();
  const bull = useBull(bullId);
  const favorite = useFavorite(bullId);
  const addFavorite = useAddFavorite();
  const deleteFavorite = useDeleteFavorite();

  async function confirmRemoval({ bullLabel, note }: Favorite): Promise<boolean> {
    if (bull && note === '') return true;
    return requestConfirmation({
      title: t('favorites.removal.title', { name: bull?.name ?? bullLabel }),
      message: t(note ? 'favorites.removal.noteMessage' : 'favorites.removal.missingMessage'),
      confirmLabel: t('favorites.removal.confirm'),
      isDestructive: true,
    });
  }

  async function toggleFavorite(): Promise<void> {
    playHaptic('selection');
    if (favorite) {
      if (await confirmRemoval(favorite)) deleteFavorite.mutate(bullId, { onSuccess: onRemoved });
    } else if (bull) {
      addFavorite.mutate(bull);
    }
  }

  return { isFavorite: favorite !== undefined, toggleFavorite };
}
