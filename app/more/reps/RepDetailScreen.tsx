import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BorderedGroup } from '@/components/BorderedGroup';
import { EmptyState } from '@/components/EmptyState';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { RoundActions } from '@/components/RoundActions';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ToggleItem } from '@/components/ToggleItem';
import { SPACE } from '@/constants/theme';
import type { Bull } from '@/contract/catalog';
import type { Rep } from '@/contract/reps';
import { formatPhoneNumber } from '@/src/domain/repContact';
import { getServedStates } from '@/src/domain/states';
import { useBull } from '@/src/hooks/catalog';
import { useChooseRep, useChosenRep, useRep } from '@/src/hooks/reps';

import { RepMap } from './RepMap';
import { useContactActions } from './useContactActions';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';

const MAX_LISTED_POSTAL_CODE_COUNT = 30;

export function RepDetailScreen({ route }: ScreenProps<'RepDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rep = useRep(route.params.repId);
  const bull = useBull(route.params.bullId ?? null);
  if (rep) return <RepProfile rep={rep} bull={bull} />;
  return (
    <ScreenFrame title={t('reps.title')}>
      <EmptyState
        icon="account-off-outline"
        title={t('reps.removed.title')}
        message={t('reps.removed.message')}
      >
        <PillButton label={t('reps.title')} onPress={navigation.goBack} />
      </EmptyState>
    </ScreenFrame>
  );
}

function RepProfile({ rep, bull }: { rep: Rep; bull: Bull | undefined }): ReactElement {
  const { t } = useTranslation();
  const chosenRep = useChosenRep();
  const chooseRep = useChooseRep();
  // The first rep whom the user asks about a bull becomes the default for the next bull.
  const actions = useContactActions(rep, bull).map((action) => ({
    ...action,
    onPress: () => {
      if (bull && !chosenRep) chooseRep.mutate(rep.id);
      action.onPress();
    },
  }));
  return (
    <ScreenFrame title={rep.name} subtitle={rep.territory}>
      <RepMap reps={[rep]} />
      <RoundActions actions={actions} />
      {bull && (
        <NoticeBar
          icon="message-text-outline"
          message={t('reps.ask.prefilled', { bull: bull.name })}
        />
      )}
      <BorderedGroup>
        <ToggleItem
          title={t('reps.myRep')}
          subtitle={t('reps.myRepHint')}
          isOn={chosenRep?.id === rep.id}
          onChange={(isOn) => chooseRep.mutate(isOn ? rep.id : null)}
        />
      </BorderedGroup>
      <RepFields rep={rep} />
    </ScreenFrame>
  );
}

function RepFields({ rep }: { rep: Rep }): ReactElement | null {
  const { t } = useTranslation();
  const postalCodes = rep.postalCodes.slice(0, MAX_LISTED_POSTAL_CODE_COUNT).join(', ');
  const omittedCount = rep.postalCodes.length - MAX_LISTED_POSTAL_CODE_COUNT;
  const stateNames = getServedStates(rep).map((state) => state.name);
  const fields = [
    { label: t('reps.fields.phone'), value: formatPhoneNumber(rep.phone) },
    { label: t('reps.fields.email'), value: rep.email },
    { label: t('reps.fields.states'), value: stateNames.join(', ') },
    {
      label: t('reps.fields.postalCodes'),
      value:
        omittedCount > 0 ? t('reps.morePostalCodes', { postalCodes, omittedCount }) : postalCodes,
    },
  ].filter((field) => field.value !== '');
  if (fields.length === 0) return null;
  return (
    <BorderedGroup>
      {fields.map(({ label, value }) => (
        <View key={label} style={styles.field}>
          <AppText variant="detail" color="secondary">
            {label}
          </AppText>
          <AppText selectable variant="bodyMedium">
            {value}
          </AppText>
        </View>
      ))}
    </BorderedGroup>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACE.md },
});
