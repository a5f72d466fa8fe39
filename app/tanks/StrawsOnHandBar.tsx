import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { NoticeBar } from '@/components/NoticeBar';
import { type CanisterStock, locateBull } from '@/src/domain/tanks/inventory';
import { useTanks } from '@/src/hooks/tanks';

import { useAppNavigation } from '../navigation/types';

interface StrawsOnHandBarProps {
  bullId: string;
  style?: StyleProp<ViewStyle>;
}

/** Says how many straws of a bull are on hand and where, and opens that canister. */
export function StrawsOnHandBar({ bullId, style }: StrawsOnHandBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: tanks = [] } = useTanks();
  const [isChoosing, setIsChoosing] = useState(false);
  const stocks = locateBull(tanks, bullId);
  const [firstStock] = stocks;
  if (!firstStock) return null;

  const count = stocks.reduce((total, stock) => total + stock.strawCount, 0);
  const total = t('tanks.strawsOnHand', { count });
  const describeStock = ({ tank, canister }: CanisterStock): string =>
    t('tanks.location.tankCanister', { tank: tank.name, canister });
  const openStock = ({ tank, canister }: CanisterStock): void =>
    navigation.navigate('TankDetail', { tankId: tank.id, canister });
  const tankNames = new Set(stocks.map((stock) => stock.tank.name));
  const locationText = stocks.length === 1 ? describeStock(firstStock) : [...tankNames].join(', ');

  return (
    <>
      <NoticeBar
        icon="propane-tank-outline"
        message={
          <>
            <AppText variant="detailStrong">{total}</AppText>
            {` · ${locationText}`}
          </>
        }
        onPress={() => (stocks.length === 1 ? openStock(firstStock) : setIsChoosing(true))}
        style={style}
      />
      {isChoosing && (
        <ActionSheet
          title={total}
          actions={stocks.map((stock) => ({
            icon: 'propane-tank-outline',
            title: describeStock(stock),
            subtitle: t('tanks.strawCount', { count: stock.strawCount }),
            onPress: () => openStock(stock),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
