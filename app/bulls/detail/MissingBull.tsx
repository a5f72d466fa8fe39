import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useCatalog } from '@/src/hooks/catalog';
import { useFavorite } from '@/src/hooks/favorites';

import { FavoriteNote } from '../../favorites/FavoriteNote';
import { useFavoriteToggle } from '../../favorites/useFavoriteToggle';
import { useAppNavigation } from '../../navigation/types';
import { StrawsOnHandBar } from '../../tanks/StrawsOnHandBar';

/** Bull detail for a bull that the installed catalog lacks: only the user's own records. */
export function MissingBull({ bullId }: { bullId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: catalog } = useCatalog();
  const favorite = useFavorite(bullId);
  const { toggleFavorite } = useFavoriteToggle(bullId, navigation.goBack);
  return (
    <ScreenFrame
      title={favorite?.bullLabel ?? t('common.tabs.bulls')}
      subtitle={favorite?.bullCode}
      footer={
        favorite && (
          <PillButton variant="outlined" label={t('favorites.remove')} onPress={toggleFavorite} />
        )
      }
    >
      <StrawsOnHandBar bullId={bullId} />
      <FavoriteNote bullId={bullId} />
      <EmptyState
        icon="cow-off"
        title={t(catalog ? 'bulls.notInCatalog' : 'catalog.missing.title')}
        message={t(catalog ? 'bulls.detail.missingMessage' : 'favorites.catalogMissing')}
      />
    </ScreenFrame>
  );
}
