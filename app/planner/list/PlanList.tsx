import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppList } from '@/components/AppList';
import { Section } from '@/components/Section';
import { SPACE } from '@/constants/theme';
import type { Plan } from '@/src/domain/plan';
import { listUpcomingSteps, partitionPlans } from '@/src/domain/planProgress';
import { useCurrentTime } from '@/src/hooks/currentTime';

import { NextStepCard } from './NextStepCard';
import { PlanRow } from './PlanRow';

type SectionName = 'upcoming' | 'completed';
type ListEntry = SectionName | Plan;

export function PlanList({ plans }: { plans: Plan[] }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const sections = partitionPlans(plans, now);
  const [nextStep] = listUpcomingSteps(sections.upcoming, now);
  const listSectionEntries = (name: SectionName): ListEntry[] =>
    sections[name].length > 0 ? [name, ...sections[name]] : [];

  return (
    <AppList
      data={[...listSectionEntries('upcoming'), ...listSectionEntries('completed')]}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={(entry) => typeof entry}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Section title={t(`planner.list.${item}`)} style={styles.section} />
        ) : (
          <PlanRow plan={item} now={now} />
        )
      }
      ListHeaderComponent={nextStep && <NextStepCard {...nextStep} now={now} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  section: { paddingTop: SPACE.lg },
});
