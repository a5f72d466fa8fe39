import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BelowFold } from '@/components/BelowFold';
import { describeBull } from '@/components/describeBull';
import { IconButton } from '@/components/IconButton';
import { NoticeBar } from '@/components/NoticeBar';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { CatalogBull } from '@/src/domain/catalog';
import { getTraitsOfBulls } from '@/src/domain/traits';
import { useCatalog } from '@/src/hooks/catalog';
import { useNetworkState } from '@/src/hooks/network';

import { BullHero } from './BullHero';
import { HeadlineTraits } from './HeadlineTraits';
import { MissingBull } from './MissingBull';
import { Pedigree } from './Pedigree';
import { ProgenyPhotos } from './ProgenyPhotos';
import { TraitTables } from './TraitTables';
import { VideoList } from './VideoList';
import { FavoriteNote } from '../../favorites/FavoriteNote';
import { useFavoriteToggle } from '../../favorites/useFavoriteToggle';
import { AskRepButton } from '../../more/reps/AskRepButton';
import type { ScreenProps } from '../../navigation/types';
import { StrawsOnHandBar } from '../../tanks/StrawsOnHandBar';

export function BullDetailScreen({ route }: ScreenProps<'BullDetail'>): ReactElement {
  const { t } = useTranslation();
  const { data: catalog } = useCatalog();
  const isOffline = useNetworkState() === 'offline';
  const bull = catalog?.bullsById.get(route.params.bullId);
  if (!catalog || !bull) return <MissingBull bullId={route.params.bullId} />;

  const traitDefs = getTraitsOfBulls(catalog.traitDefs, [bull]);
  return (
    <ScreenFrame
      title={bull.name}
      subtitle={describeBull(bull, t)}
      headerActions={<FavoriteButton bull={bull} />}
    >
      <BullHero bull={bull} traitDefs={traitDefs} />
      {isOffline && bull.photoUrls.length + bull.progenyPhotoUrls.length > 0 && (
        <NoticeBar icon="cloud-off-outline" message={t('media.offlineNotice')} />
      )}
      <HeadlineTraits bull={bull} traitDefs={traitDefs} />
      <StrawsOnHandBar bullId={bull.id} />
      <FavoriteNote bullId={bull.id} />
      <AskRepButton bull={bull} />
      <BelowFold>
        <TraitTables bull={bull} traitDefs={traitDefs} />
        <Pedigree bull={bull} />
        <VideoList bull={bull} />
        <ProgenyPhotos bull={bull} />
      </BelowFold>
    </ScreenFrame>
  );
}

/** Stays visible after `RoundActions` has scrolled out of view. */
function FavoriteButton({ bull }: { bull: CatalogBull }): ReactElement {
  const { t } = useTranslation();
  const { isFavorite, toggleFavorite } = useFavoriteToggle(bull.id);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      onPress={toggleFavorite}
    />
  );
}
