import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BullPickerSheet } from '@/components/BullPickerSheet';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { CatalogBull } from '@/src/domain/catalog';
import { isOneKnownBreed, MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/src/domain/comparison';
import { getTraitsOfBulls, groupTraits } from '@/src/domain/traits';
import { useCatalog } from '@/src/hooks/catalog';
import { useComparedBulls, useToggleComparedBull } from '@/src/hooks/comparison';
import { useSettings } from '@/src/hooks/settings';
import { useShareText } from '@/src/hooks/sharing';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

import { ComparisonTable } from './ComparisonTable';
import { formatComparison } from './formatComparison';

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useTraitFormatter();
  const { units } = useSettings();
  const { data: catalog } = useCatalog();
  const bulls = useComparedBulls();
  const toggleBull = useToggleComparedBull();
  const shareText = useShareText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const [firstBull] = bulls;
  const count = bulls.length;
  const isComplete = count >= MIN_COMPARED_COUNT;
  const sections = groupTraits(getTraitsOfBulls(catalog?.traitDefs ?? [], bulls));
  const subtitle =
    firstBull && isOneKnownBreed(bulls)
      ? t('compare.breedSubtitle', { count, breed: t(`bulls.breeds.${firstBull.breed}`) })
      : t('catalog.bullCount', { count });

  const shareComparison = (): void =>
    shareText.mutate({
      title: bulls.map((bull) => bull.name).join(' / '),
      message: formatComparison({ bulls, sections, units, formatter, t }),
    });
  const addBull = (bull: CatalogBull): void => {
    if (!bulls.includes(bull)) toggleBull(bull);
    setIsPickerOpen(false);
  };

  return (
    <ScreenFrame
      title={t('compare.title')}
      subtitle={firstBull && subtitle}
      isScrollable={!firstBull}
      headerActions={
        isComplete && (
          <>
            {count < MAX_COMPARED_COUNT && (
              <IconButton
                icon="plus"
                size={28}
                label={t('compare.add')}
                onPress={() => setIsPickerOpen(true)}
              />
            )}
            <IconButton
              icon="share-variant-outline"
              label={t('compare.share')}
              onPress={shareComparison}
            />
          </>
        )
      }
      footer={
        !isComplete && (
          <PillButton icon="plus" label={t('compare.add')} onPress={() => setIsPickerOpen(true)} />
        )
      }
    >
      {firstBull ? (
        <ComparisonTable bulls={bulls} sections={sections} onRemove={toggleBull} />
      ) : (
        <EmptyState
          icon="compare-horizontal"
          title={t('compare.empty.title')}
          message={t('compare.empty.message')}
        />
      )}
      {isPickerOpen && (
        <BullPickerSheet
          title={t('compare.add')}
          onSelect={addBull}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
