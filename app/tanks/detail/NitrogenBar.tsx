import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBar } from '@/components/NoticeBar';
import type { TankSummary } from '@/src/domain/tanks/inventory';
import { getRefillStatus } from '@/src/domain/tanks/nitrogen';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { useFormatter } from '@/src/hooks/formatter';

import { useAppNavigation } from '../../navigation/types';
import { describeRefill } from '../descriptions';

export function NitrogenBar({ tank }: { tank: TankSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatter();
  const navigation = useAppNavigation();
  const status = getRefillStatus(tank, useCurrentTime());
  const message =
    status?.state === 'ok'
      ? t('tanks.nitrogen.filledAndDue', {
          filledDate: formatMonthDay(status.filledDate),
          dueDate: formatMonthDay(status.dueDate),
        })
      : describeRefill(status, t);

  return (
    <NoticeBar
      icon={status && status.state !== 'ok' ? 'snowflake-alert' : 'snowflake'}
      message={message}
      isError={status?.state === 'overdue'}
      onPress={() => navigation.navigate('TankNitrogen', { tankId: tank.id })}
    />
  );
}
