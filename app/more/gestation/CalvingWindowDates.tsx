import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatCards } from '@/components/StatCards';
import { CALVING_MARGIN_DAYS, calculateCalvingWindow } from '@/src/domain/gestation';
import type { Pregnancy } from '@/src/domain/gestationForm';
import { parseLocalTime } from '@/src/domain/localTime';
import { useFormatter } from '@/src/hooks/formatter';

export function CalvingWindowDates({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMonthDay, formatSignedNumber } = useFormatter();
  const { breedingDate, secondBreedingDate, gestationDays } = pregnancy;
  const firstWindow = calculateCalvingWindow(breedingDate, gestationDays);
  const secondWindow =
    secondBreedingDate && calculateCalvingWindow(secondBreedingDate, gestationDays);
  return (
    <>
      <StatCards
        stats={[
          {
            label: t('gestation.windowStart'),
            value: formatMonthDay(parseLocalTime(firstWindow.startDate)),
            detail: t('gestation.margin', { days: formatSignedNumber(-CALVING_MARGIN_DAYS) }),
          },
          {
            label: t('gestation.windowEnd'),
            value: formatMonthDay(parseLocalTime(firstWindow.endDate)),
            detail: t('gestation.margin', { days: formatSignedNumber(CALVING_MARGIN_DAYS) }),
          },
        ]}
      />
      {secondWindow ? (
        <StatCards
          valueVariant="heading"
          stats={[
            {
              label: t('gestation.secondCalving'),
              value: formatDate(parseLocalTime(secondWindow.expectedDate)),
            },
            {
              label: t('gestation.season'),
              value: t('gestation.dateRange', {
                start: formatMonthDay(parseLocalTime(firstWindow.startDate)),
                end: formatMonthDay(parseLocalTime(secondWindow.endDate)),
              }),
            },
          ]}
        />
      ) : null}
    </>
  );
}
