import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { MenuButton } from '@/components/MenuButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Section } from '@/components/Section';
import { StatCards } from '@/components/StatCards';
import type { Plan } from '@/src/domain/plan';
import { getPlanStatus } from '@/src/domain/planProgress';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { usePlan } from '@/src/hooks/plans';
import { usePlanText } from '@/src/hooks/planText';
import { describePlan, describeSupplies, listPlanCautions } from '@/src/i18n/planSummary';

import { OutlookSection } from './OutlookSection';
import { PlanFooter } from './PlanFooter';
import { PlanMenu } from './PlanMenu';
import { ReminderToggle } from './ReminderToggle';
import { useCalendarActions } from './useCalendarActions';
import type { ScreenProps } from '../../navigation/types';
import { PlanSires } from '../breeding/PlanSires';
import { PlanPlaceholder } from '../PlanPlaceholder';
import { ScheduleSection } from '../schedule/ScheduleSection';
import { useCommitPlan } from '../useCommitPlan';

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>): ReactElement {
  const planQuery = usePlan(route.params.planId);
  if (!planQuery.data) return <PlanPlaceholder query={planQuery} />;
  return <PlanDetail key={planQuery.data.id} plan={planQuery.data} />;
}

function PlanDetail({ plan }: { plan: Plan }): ReactElement {
  const text = usePlanText();
  const { t } = text;
  const status = getPlanStatus(plan, useCurrentTime());
  const commitPlan = useCommitPlan(plan);
  const calendar = useCalendarActions(plan);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const supplies = describeSupplies(plan, text);

  return (
    <ScreenFrame
      title={plan.name}
      subtitle={describePlan(plan, text)}
      headerActions={<MenuButton onPress={() => setIsMenuOpen(true)} />}
      footer={<PlanFooter plan={plan} calendar={calendar} />}
    >
      <ScheduleSection
        detail={t(`planner.status.${status}`)}
        schedule={plan}
        savedSchedule={plan}
        onChange={({ protocol, breedingAt, steps }) =>
          commitPlan({ id: plan.id, protocol, breedingAt, steps })
        }
      />
      {status !== 'completed' && <ReminderToggle plan={plan} />}
      {supplies.length > 0 && (
        <Section title={t('planner.supplies.title')}>
          <StatCards stats={supplies} />
        </Section>
      )}
      <PlanSires plan={plan} />
      <OutlookSection plan={plan} />
      <AppText variant="detail" color="secondary">
        {listPlanCautions(plan, text).join(' ')}
      </AppText>
      <PlanMenu
        plan={plan}
        calendar={calendar}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </ScreenFrame>
  );
}
