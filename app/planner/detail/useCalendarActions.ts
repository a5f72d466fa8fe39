import { useTranslation } from 'react-i18next';

import type { CalendarState } from '@/src/domain/calendarExport';
import type { Plan } from '@/src/domain/plan';
import { showErrorNotice, showNotice } from '@/src/hooks/notices';
import {
  type CalendarChange,
  useCalendarState,
  useChangeCalendar,
  useIsWritingCalendar,
} from '@/src/hooks/planCalendar';

export interface CalendarActions {
  state: CalendarState;
  isBusy: boolean;
  /** The last change was refused for lack of the calendar permission. */
  isDenied: boolean;
  applyChange(change: CalendarChange): void;
}

export function useCalendarActions(plan: Plan): CalendarActions {
  const { t } = useTranslation();
  const changeCalendar = useChangeCalendar();

  function applyChange(change: CalendarChange): void {
    const successMessage = t(`planner.calendar.${change === 'export' ? 'exported' : 'removed'}`);
    changeCalendar.mutate(
      { planId: plan.id, change },
      {
        onSuccess: (outcome) => outcome === 'done' && showNotice(successMessage),
        onError: () => showErrorNotice(t('planner.calendar.failed')),
      },
    );
  }

  return {
    state: useCalendarState(plan),
    isBusy: useIsWritingCalendar(),
    isDenied: changeCalendar.data === 'denied',
    applyChange,
  };
}
