import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useBreedings, useSires } from '@/src/hooks/breeding';
import { usePlan } from '@/src/hooks/plans';
import { useTanks } from '@/src/hooks/tanks';

import { BreedingForm } from './BreedingForm';
import type { ScreenProps } from '../../navigation/types';
import { PlanPlaceholder } from '../PlanPlaceholder';

export function RecordBreedingScreen({ route }: ScreenProps<'RecordBreeding'>): ReactElement {
  const { planId } = route.params;
  const { t } = useTranslation();
  const planQuery = usePlan(planId);
  const siresQuery = useSires(planId);
  const breedingsQuery = useBreedings(planId);
  const tanksQuery = useTanks();

  if (planQuery.data && siresQuery.data && breedingsQuery.data && tanksQuery.data) {
    return (
      <BreedingForm
        plan={planQuery.data}
        sires={siresQuery.data}
        tanks={tanksQuery.data}
        isRepeat={breedingsQuery.data.length > 0}
      />
    );
  }
  if (planQuery.data === null) return <PlanPlaceholder query={planQuery} />;
  const failedQuery = [siresQuery, breedingsQuery, tanksQuery].find((query) => query.isError);
  return (
    <ScreenFrame title={t('breeding.record')}>
      <QueryPlaceholder query={failedQuery ?? planQuery} />
    </ScreenFrame>
  );
}
