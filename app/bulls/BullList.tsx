import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppList, useScrollResetRef } from '@/components/AppList';
import { AppText } from '@/components/AppText';
import { BullRow } from '@/components/BullRow';
import { Icon } from '@/components/Icon';
import { SPACE } from '@/constants/theme';
import type { TraitDef } from '@/contract/catalog';
import { hasMixedBreeds } from '@/src/domain/bullSearch';
import type { CatalogBull } from '@/src/domain/catalog';
import { useToggleComparedBull } from '@/src/hooks/comparison';
import { useComparisonStore } from '@/src/stores/comparison';

import { ComparisonTray } from './compare/ComparisonTray';
import { useAppNavigation } from '../navigation/types';

interface BullListProps {
  bulls: CatalogBull[];
  /** The trait whose value each row shows. */
  traitDef: TraitDef | undefined;
  hasTraitLabel?: boolean;
  /** The list scrolls to the top when this changes. */
  scrollResetKey: string;
  emptyState?: ReactElement;
  /** Scrolls with the list, below its last row. */
  footer?: ReactElement;
}

export function BullList(props: BullListProps): ReactElement {
  const { bulls, traitDef, hasTraitLabel, scrollResetKey, emptyState, footer } = props;
  const navigation = useAppNavigation();
  const { isSelecting, bullIds: comparedIds } = useComparisonStore();
  const toggleComparedBull = useToggleComparedBull();

  const listRef = useScrollResetRef<CatalogBull>(scrollResetKey);

  const openBull = useCallback(
    (bull: CatalogBull) => navigation.navigate('BullDetail', { bullId: bull.id }),
    [navigation],
  );

  return (
    <>
      <AppList
        ref={listRef}
        data={bulls}
        keyExtractor={(bull) => bull.id}
        renderItem={({ item }) => (
          <BullRow
            bull={item}
            traitDef={traitDef}
            hasTraitLabel={hasTraitLabel}
            isChecked={isSelecting ? comparedIds.includes(item.id) : undefined}
            onPress={isSelecting ? toggleComparedBull : openBull}
          />
        )}
        ListHeaderComponent={
          traitDef?.kind === 'epd' && hasMixedBreeds(bulls) ? <MixedBreedsNote /> : null
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <ComparisonTray />
    </>
  );
}

function MixedBreedsNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon name="information-outline" size={16} color="tertiary" />
      <AppText variant="caption" color="tertiary" style={styles.noteText}>
        {t('bulls.mixedBreeds')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  noteText: { flex: 1 },
});
