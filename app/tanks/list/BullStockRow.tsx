import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import type { BullStock } from '@/src/domain/tanks/bullStock';
import { createThemedStyles } from '@/src/hooks/theme';
import { joinDetails } from '@/src/i18n/joinDetails';

import { BullThumbnail } from '../BullThumbnail';
import { CatalogAbsenceLabel } from '../CatalogAbsenceLabel';

interface BullStockRowProps {
  stock: BullStock;
  isExpanded: boolean;
  /** Left out when the bull's lines always show. */
  onToggle?: () => void;
}

/** A bull's total over all tanks. */
export function BullStockRow({ stock, isExpanded, onToggle }: BullStockRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = (
    <>
      <BullThumbnail bullId={stock.bullId} isDimmed={stock.strawCount === 0} />
      <View style={styles.text}>
        <AppText variant="heading">{stock.bullLabel}</AppText>
        <AppText variant="detail" color="secondary">
          {joinDetails([
            t('tanks.strawCount', { count: stock.strawCount }),
            stock.sexedCount > 0 && t('tanks.search.sexedCount', { count: stock.sexedCount }),
          ])}
        </AppText>
        <CatalogAbsenceLabel bullId={stock.bullId} />
      </View>
    </>
  );
  const style = [styles.row, isExpanded ? styles.expanded : styles.collapsed];
  if (!onToggle) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={style}>
      {content}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="secondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  collapsed: {
    marginHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  expanded: { paddingHorizontal: SPACE.lg, backgroundColor: palette.surface },
  text: { flex: 1 },
}));
