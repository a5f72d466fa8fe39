import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { sumStraws, type TankSummary } from '@/src/domain/tanks/inventory';
import { getRefillStatus } from '@/src/domain/tanks/nitrogen';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { useFormatter } from '@/src/hooks/formatter';
import { createThemedStyles } from '@/src/hooks/theme';

import { useAppNavigation } from '../../navigation/types';
import { getCanisterFrame } from '../canisterLayout';
import { describeRefill, describeTank } from '../descriptions';

const DIAGRAM_SIZE = 50;
const DIAGRAM_RIM_WIDTH = 3;

export function TankCard({ tank }: { tank: TankSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const refillStatus = getRefillStatus(tank, useCurrentTime());
  const refillColor = ({ ok: 'secondary', due: 'primary', overdue: 'error' } as const)[
    refillStatus?.state ?? 'ok'
  ];
  const strawCount = sumStraws(tank.lines);

  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate('TankDetail', { tankId: tank.id })}
    >
      <View style={styles.summary}>
        <View style={styles.diagram}>
          {Array.from({ length: tank.canisterCount }, (_, index) => (
            <View
              key={index}
              style={[
                getCanisterFrame(index + 1, tank.canisterCount, DIAGRAM_SIZE),
                tank.lines.some((line) => line.canister === index + 1 && line.straws > 0)
                  ? styles.stockedCanister
                  : styles.emptyCanister,
              ]}
            />
          ))}
        </View>
        <View style={styles.text}>
          <AppText variant="heading">{tank.name}</AppText>
          <AppText variant="detail" color="secondary">
            {describeTank(tank, t)}
          </AppText>
        </View>
        <View style={styles.total}>
          <AppText variant="title">{formatNumber(strawCount)}</AppText>
          <AppText variant="caption" color="secondary">
            {t('tanks.strawUnit', { count: strawCount })}
          </AppText>
        </View>
      </View>
      <View style={styles.refill}>
        <Icon name="snowflake" size={16} color={refillColor} />
        <AppText
          variant={refillColor === 'secondary' ? 'detail' : 'detailStrong'}
          color={refillColor}
          style={styles.text}
        >
          {describeRefill(refillStatus, t)}
        </AppText>
        <Icon name="chevron-right" size={20} color="secondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    marginBottom: SPACE.md,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER_RADIUS.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  diagram: {
    width: DIAGRAM_SIZE + 2 * DIAGRAM_RIM_WIDTH,
    height: DIAGRAM_SIZE + 2 * DIAGRAM_RIM_WIDTH,
    borderRadius: CORNER_RADIUS.full,
    borderWidth: DIAGRAM_RIM_WIDTH,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  stockedCanister: { backgroundColor: palette.primary },
  emptyCanister: { backgroundColor: palette.outline },
  text: { flex: 1 },
  total: { alignItems: 'flex-end' },
  refill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
