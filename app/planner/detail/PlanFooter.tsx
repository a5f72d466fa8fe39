import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ButtonRow } from '@/components/ButtonRow';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import type { Plan } from '@/src/domain/plan';
import { useIsRecordingDue } from '@/src/hooks/breeding';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { useIsCalendarUnlinked } from '@/src/hooks/planCalendar';
import { useServices } from '@/src/services';

import { ShareSheet } from './ShareSheet';
import type { CalendarActions } from './useCalendarActions';
import { useAppNavigation } from '../../navigation/types';

/** Below this width the two buttons fit on one line only without the icon. */
const MIN_WIDTH_FOR_SHARE_ICON = 375;

interface PlanFooterProps {
  plan: Plan;
  calendar: CalendarActions;
}

export function PlanFooter({ plan, calendar }: PlanFooterProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const navigation = useAppNavigation();
  const isRecordingDue = useIsRecordingDue(plan);
  const isUnlinked = useIsCalendarUnlinked(plan, useCurrentTime());
  const [isShareOpen, setIsShareOpen] = useState(false);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_SHARE_ICON;
  const isCurrent = calendar.state === 'current';
  const problems = [
    calendar.state === 'outOfDate' && !calendar.isBusy && t('planner.calendar.outOfDate'),
    isUnlinked && !calendar.isBusy && t('backup.calendarUnlinked'),
    calendar.isDenied && t('planner.calendar.denied'),
  ].filter(Boolean);
  const settingsLink = {
    label: t('common.openSettings'),
    onPress: () => links.openSystemSettings(),
  };

  return (
    <>
      {problems.length > 0 && (
        <NoticeBar
          isError
          icon="calendar-alert"
          message={problems.join(' ')}
          action={calendar.isDenied ? settingsLink : undefined}
        />
      )}
      {isRecordingDue && (
        <PillButton
          icon="check"
          label={t('breeding.record')}
          onPress={() => navigation.navigate('RecordBreeding', { planId: plan.id })}
        />
      )}
      <ButtonRow>
        <PillButton
          variant="outlined"
          icon={isNarrow ? undefined : 'share-variant-outline'}
          label={t('common.share')}
          onPress={() => setIsShareOpen(true)}
        />
        <PillButton
          variant={isCurrent || isRecordingDue ? 'outlined' : 'filled'}
          icon={isCurrent ? 'calendar-check-outline' : 'calendar-plus'}
          label={t(`planner.calendar.${calendar.state === 'notExported' ? 'add' : 'update'}`)}
          isBusy={calendar.isBusy}
          onPress={() => calendar.applyChange('export')}
        />
      </ButtonRow>
      <ShareSheet plan={plan} isOpen={isShareOpen} onClose={() => setIsShareOpen(false)} />
    </>
  );
}
