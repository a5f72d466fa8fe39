import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createRowStyle } from '@/components/rowStyle';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import type { PlanSire, SireSupply } from '@/src/domain/breeding';
import { createThemedStyles } from '@/src/hooks/theme';
import { joinDetails } from '@/src/i18n/joinDetails';

import { BullThumbnail } from '../../tanks/BullThumbnail';
import { CatalogAbsenceLabel } from '../../tanks/CatalogAbsenceLabel';

interface SireRowProps {
  sire: PlanSire;
  supply: SireSupply;
  /** False once the breeding is over, when a shortage no longer matters. */
  needsStraws: boolean;
  onPress: () => void;
}

export function SireRow({ sire, supply, needsStraws, onPress }: SireRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onHandCount, shortCount, otherTypeCount } = supply;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <BullThumbnail bullId={sire.bullId} isDimmed={false} />
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="heading">{sire.bullLabel}</AppText>
          <AppText variant="detail" color="secondary">
            {joinDetails([
              sire.isSexed && t('tanks.line.sexed'),
              t(needsStraws ? 'breeding.needed' : 'breeding.headCount', { count: sire.headCount }),
              t('breeding.onHand', { straws: onHandCount }),
            ])}
          </AppText>
          {otherTypeCount > 0 && (
            <AppText variant="caption" color="tertiary">
              {t(sire.isSexed ? 'breeding.conventionalApart' : 'breeding.sexedApart', {
                straws: otherTypeCount,
              })}
            </AppText>
          )}
          <CatalogAbsenceLabel bullId={sire.bullId} />
        </View>
        {needsStraws && shortCount > 0 && (
          <StatusBadge isError label={t('breeding.short', { count: shortCount })} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { ...createRowStyle(palette), paddingVertical: 10 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  text: { flexGrow: 1, flexBasis: 170 },
}));
