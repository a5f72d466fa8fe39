import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBar } from '@/components/NoticeBar';
import type { ListedBreeding } from '@/src/domain/breeding';
import { useUndoBreeding } from '@/src/hooks/breeding';
import { useFormatter } from '@/src/hooks/formatter';
import { joinDetails } from '@/src/i18n/joinDetails';
import { requestConfirmation } from '@/src/stores/confirmation';

export function BreedingNotice({ breeding }: { breeding: ListedBreeding }): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatter();
  const undoBreeding = useUndoBreeding();
  const summary = joinDetails([
    t('breeding.recordedOn', { date: formatMonthDay(new Date(breeding.occurredAt)) }),
    t('tanks.strawCount', { count: breeding.strawCount }),
  ]);

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('breeding.undo.title'),
      message: t(breeding.isInHistory ? 'breeding.undo.message' : 'breeding.undo.recordOnly'),
      confirmLabel: t('breeding.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) undoBreeding.mutate(breeding.id);
  }

  return (
    <NoticeBar
      icon="check-circle-outline"
      message={breeding.isInHistory ? summary : `${summary}. ${t('breeding.otherPhone')}`}
      action={{ label: t('common.undo'), onPress: confirmUndo }}
    />
  );
}
