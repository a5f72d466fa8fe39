import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import type { CatalogBull, InstalledCatalog } from '@/src/domain/catalog';
import { useBullSort } from '@/src/hooks/bullSearch';
import { useHasLargeText } from '@/src/hooks/fontScale';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

import { SortSheet } from './SortSheet';

interface SortButtonProps {
  catalog: InstalledCatalog;
  /** The listed bulls. The sheet offers the traits that they have. */
  bulls: CatalogBull[];
  /** Omits the words before the trait's name. */
  isCompact?: boolean;
}

export function SortButton({ catalog, bulls, isCompact }: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const { getLabel } = useTraitFormatter();
  const sort = useBullSort(catalog);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const traitDef = catalog.traitDefsByKey.get(sort.sortKey);
  const label = traitDef ? getLabel(traitDef) : t('bulls.sort.name');
  return (
    <>
      <Touchable
        aria-label={t('bulls.sort.button', { label })}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        {!isCompact && !hasLargeText && (
          <AppText variant="detail" color="secondary">
            {t('bulls.sort.title')}
          </AppText>
        )}
        <AppText variant="detailStrong" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <Icon name={sort.sortDir === 'asc' ? 'arrow-up' : 'arrow-down'} size={18} />
      </Touchable>
      {isSheetOpen && (
        <SortSheet catalog={catalog} bulls={bulls} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  label: { flexShrink: 1, textAlign: 'right' },
});
