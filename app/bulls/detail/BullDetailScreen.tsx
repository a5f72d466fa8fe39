import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeBull } from '@/components/describeBull';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useCatalog } from '@/src/hooks/catalog';

import { HeadlineTraits } from './HeadlineTraits';
import { Pedigree } from './Pedigree';
import { PhotoCarousel } from './PhotoCarousel';
import { TraitTables } from './TraitTables';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';

export function BullDetailScreen({ route }: ScreenProps<'BullDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: catalog } = useCatalog();
  const bull = catalog?.bullsById.get(route.params.bullId);

  if (!catalog || !bull) {
    return (
      <ScreenFrame title={t('common.tabs.bulls')}>
        <EmptyState
          icon="cow-off"
          title={t('bulls.notInCatalog')}
          message={t('bulls.detail.missingMessage')}
        >
          <PillButton variant="outlined" label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      </ScreenFrame>
    );
  }

  const traitDefs = catalog.traitDefs.filter(({ key }) => bull.values[key] !== undefined);
  return (
    <ScreenFrame title={bull.name} subtitle={describeBull(bull, t)}>
      <PhotoCarousel bull={bull} />
      <HeadlineTraits bull={bull} traitDefs={traitDefs} />
      <TraitTables bull={bull} traitDefs={traitDefs} />
      <Pedigree bull={bull} />
    </ScreenFrame>
  );
}
