import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { Section } from '@/components/Section';
import { calculateSireSupply, type PlanSire, sumHeadCounts } from '@/src/domain/breeding';
import type { Plan } from '@/src/domain/plan';
import { getPlanStatus } from '@/src/domain/planProgress';
import { useBreedings, useIsRecordingDue, useSires } from '@/src/hooks/breeding';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { useTanks } from '@/src/hooks/tanks';
import { requestConfirmation } from '@/src/stores/confirmation';

import { BreedingNotice } from './BreedingNotice';
import { SireRow } from './SireRow';
import { SireSheet } from './SireSheet';
import { useAppNavigation } from '../../navigation/types';

/** A plan's sires with the straws needed and on hand, and its recorded breedings. */
export function PlanSires({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const siresQuery = useSires(plan.id);
  const breedingsQuery = useBreedings(plan.id);
  const tanksQuery = useTanks();
  // While recording is due, the plan's footer has the button.
  const isRecordingDue = useIsRecordingDue(plan);
  const [editedSire, setEditedSire] = useState<PlanSire | 'new' | null>(null);

  const { data: sires } = siresQuery;
  const { data: breedings } = breedingsQuery;
  const { data: tanks } = tanksQuery;
  if (!sires || !breedings || !tanks) {
    const failedQuery = [siresQuery, breedingsQuery, tanksQuery].find((query) => query.isError);
    return (
      <Section title={t('breeding.sires')}>
        {failedQuery && <QueryPlaceholder query={failedQuery} />}
      </Section>
    );
  }

  const lines = tanks.flatMap((tank) => tank.lines);
  const isRecorded = breedings.length > 0;
  const needsStraws = !isRecorded && getPlanStatus(plan, now) !== 'completed';
  const headCounts = { assigned: sumHeadCounts(sires), total: plan.headCount };

  async function openRecordScreen(): Promise<void> {
    const isConfirmed =
      !isRecorded ||
      (await requestConfirmation({
        title: t('breeding.repeat.title'),
        message: t('breeding.repeat.message'),
        confirmLabel: t('breeding.repeat.confirm'),
      }));
    if (isConfirmed) navigation.navigate('RecordBreeding', { planId: plan.id });
  }

  return (
    <Section
      title={t('breeding.sires')}
      detail={sires.length > 0 ? t('breeding.assigned', headCounts) : undefined}
    >
      {sires.length === 0 ? (
        <AppText variant="detail" color="secondary">
          {t('breeding.noSires')}
        </AppText>
      ) : (
        <View>
          {sires.map((sire) => (
            <SireRow
              key={sire.id}
              sire={sire}
              supply={calculateSireSupply(sire, lines)}
              needsStraws={needsStraws}
              onPress={() => setEditedSire(sire)}
            />
          ))}
        </View>
      )}
      {headCounts.assigned > headCounts.total && (
        <NoticeBar icon="information-outline" message={t('breeding.overAssigned', headCounts)} />
      )}
      {needsStraws && sires.some((sire) => sire.isSexed) && (
        <NoticeBar icon="clock-outline" message={t('breeding.sexedTiming')} />
      )}
      {breedings.map((breeding) => (
        <BreedingNotice key={breeding.id} breeding={breeding} />
      ))}
      <ButtonRow>
        <PillButton
          variant="outlined"
          icon="plus"
          label={t('breeding.addSire')}
          onPress={() => setEditedSire('new')}
        />
        {sires.length > 0 && !isRecordingDue && (
          <PillButton
            variant="outlined"
            label={t(isRecorded ? 'breeding.repeat.confirm' : 'breeding.record')}
            onPress={openRecordScreen}
          />
        )}
      </ButtonRow>
      {editedSire && (
        <SireSheet
          plan={plan}
          sire={editedSire === 'new' ? null : editedSire}
          sires={sires}
          lines={lines}
          onClose={() => setEditedSire(null)}
        />
      )}
    </Section>
  );
}
