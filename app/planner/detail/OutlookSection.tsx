import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { parseLocalTime, toLocalDate } from '@/src/domain/localTime';
import type { Plan } from '@/src/domain/plan';
import { usePlanText } from '@/src/hooks/planText';
import { describeOutlook } from '@/src/i18n/planSummary';

import { useAppNavigation } from '../../navigation/types';

export function OutlookSection({ plan }: { plan: Plan }): ReactElement {
  const text = usePlanText();
  const navigation = useAppNavigation();
  const breedingDate = toLocalDate(parseLocalTime(plan.breedingAt));
  return (
    <Section title={text.t('planner.outlook.title')} style={styles.section}>
      {describeOutlook(plan, text).map(({ label, value, detail }) => (
        <ListItem
          key={label}
          title={label}
          subtitle={detail}
          trailing={
            <AppText variant="heading" style={styles.value}>
              {value}
            </AppText>
          }
          hasDivider
        />
      ))}
      <ListItem
        icon="calculator-variant-outline"
        title={text.t('more.gestation')}
        onPress={() => navigation.navigate('Gestation', { breedingDate })}
        hasDivider
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: 0 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
