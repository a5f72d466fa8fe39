import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { PillButton } from '@/components/PillButton';
import type { Bull } from '@/contract/catalog';
import type { Rep } from '@/contract/reps';
import { useChosenRep } from '@/src/hooks/reps';

import { useContactActions } from './useContactActions';
import { useAppNavigation } from '../../navigation/types';

/** Offers the ways to reach the user's rep about `bull`, or opens the locator when there is none. */
export function AskRepButton({ bull }: { bull: Bull }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rep = useChosenRep();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openLocator = (): void => navigation.navigate('RepLocator', { bullId: bull.id });
  return (
    <>
      <PillButton
        variant="outlined"
        icon="message-text-outline"
        label={t(rep ? 'reps.ask.myRep' : 'reps.ask.anyRep')}
        onPress={rep ? () => setIsSheetOpen(true) : openLocator}
      />
      {isSheetOpen && rep && (
        <AskRepSheet
          rep={rep}
          bull={bull}
          onChangeRep={openLocator}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface AskRepSheetProps {
  rep: Rep;
  bull: Bull;
  onChangeRep: () => void;
  onClose: () => void;
}

function AskRepSheet({ rep, bull, onChangeRep, onClose }: AskRepSheetProps): ReactElement {
  const { t } = useTranslation();
  const contactActions = useContactActions(rep, bull);
  return (
    <ActionSheet
      title={rep.name}
      subtitle={t('reps.ask.topic', { bull: bull.name })}
      actions={[
        ...contactActions.map(({ icon, label, address, onPress }) => ({
          icon,
          title: label,
          subtitle: address,
          onPress,
        })),
        { icon: 'account-switch-outline', title: t('reps.ask.otherRep'), onPress: onChangeRep },
      ]}
      onClose={onClose}
    />
  );
}
