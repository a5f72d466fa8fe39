import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { describeBull } from '@/components/describeBull';
import { RoundActions } from '@/components/RoundActions';
import { useMediaSharing } from '@/components/useMediaSharing';
import type { TraitDef } from '@/contract/catalog';
import type { CatalogBull } from '@/src/domain/catalog';
import { MAX_COMPARED_COUNT } from '@/src/domain/comparison';
import { useComparedBulls, useToggleComparedBull } from '@/src/hooks/comparison';
import { useNetworkState } from '@/src/hooks/network';
import { useShareText } from '@/src/hooks/sharing';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

import { formatBullSummary } from './formatBullSummary';
import { useFavoriteToggle } from '../../favorites/useFavoriteToggle';
import { useAppNavigation } from '../../navigation/types';

interface BullActionsProps {
  bull: CatalogBull;
  /** The traits for which `bull` has a value. */
  traitDefs: TraitDef[];
  /** The picture that the carousel shows. */
  photoUrl: string | undefined;
}

export function BullActions({ bull, traitDefs, photoUrl }: BullActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useTraitFormatter();
  const isOffline = useNetworkState() === 'offline';
  const { isFavorite, toggleFavorite } = useFavoriteToggle(bull.id);
  const comparedBulls = useComparedBulls();
  const toggleComparedBull = useToggleComparedBull();
  const shareText = useShareText();
  const { shareMedia, sharingSheet } = useMediaSharing();
  const [openSheet, setOpenSheet] = useState<'share' | 'replace'>();

  const title = bull.name;
  const isCompared = comparedBulls.includes(bull);
  const closeSheet = (): void => setOpenSheet(undefined);

  const openComparison = (): void => {
    if (!isCompared) toggleComparedBull(bull);
    navigation.navigate('Compare', undefined, { pop: true });
  };
  const replaceActions = comparedBulls.map((comparedBull): SheetAction => ({
    icon: 'swap-horizontal',
    title: comparedBull.name,
    subtitle: describeBull(comparedBull, t),
    onPress: () => {
      toggleComparedBull(comparedBull);
      openComparison();
    },
  }));
  const shareActions: SheetAction[] = [
    {
      icon: 'text-box-outline',
      title: t('media.share.summary'),
      subtitle: t('media.share.summaryHint'),
      onPress: () =>
        shareText.mutate({ title, message: formatBullSummary({ bull, traitDefs, formatter, t }) }),
    },
    ...(photoUrl ? [photoUrl] : []).map((url): SheetAction => ({
      icon: 'image-outline',
      title: t('media.share.picture'),
      onPress: () => shareMedia({ url, kind: 'picture', title }),
    })),
    ...bull.videoUrls.map((url, index): SheetAction => ({
      icon: 'video-outline',
      title: t('media.video', { position: index + 1 }),
      subtitle: isOffline ? t('media.availableOnline') : undefined,
      onPress: () => shareMedia({ url, kind: 'video', title }),
    })),
  ];

  return (
    <>
      <RoundActions
        actions={[
          {
            icon: isFavorite ? 'heart' : 'heart-outline',
            label: t('favorites.favorite'),
            isActive: isFavorite,
            onPress: toggleFavorite,
          },
          {
            icon: 'compare-horizontal',
            label: t('compare.title'),
            onPress: () =>
              isCompared || comparedBulls.length < MAX_COMPARED_COUNT
                ? openComparison()
                : setOpenSheet('replace'),
          },
          {
            icon: 'propane-tank-outline',
            label: t('bulls.detail.addToTank'),
            onPress: () => navigation.navigate('LineForm', { bullId: bull.id }),
          },
          {
            icon: 'share-variant-outline',
            label: t('bulls.detail.share'),
            onPress: () => setOpenSheet('share'),
          },
        ]}
      />
      {openSheet === 'share' && (
        <ActionSheet
          title={t('common.share')}
          subtitle={title}
          actions={shareActions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'replace' && (
        <ActionSheet
          title={t('compare.replaceTitle')}
          subtitle={t('compare.replaceSubtitle')}
          actions={replaceActions}
          onClose={closeSheet}
        />
      )}
      {sharingSheet}
    </>
  );
}
