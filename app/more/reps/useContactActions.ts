import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { describeBull } from '@/components/describeBull';
import type { IconName } from '@/components/Icon';
import type { Bull } from '@/contract/catalog';
import type { Rep } from '@/contract/reps';
import {
  buildContactUrl,
  type ContactMethod,
  getContactAddress,
  getContactMethods,
} from '@/src/domain/repContact';
import { showErrorNotice } from '@/src/hooks/notices';
import { useServices } from '@/src/services';

const CONTACT_ICONS: Record<ContactMethod, IconName> = {
  call: 'phone-outline',
  text: 'message-text-outline',
  email: 'email-outline',
};

interface ContactAction {
  icon: IconName;
  label: string;
  address: string;
  onPress: () => void;
}

/** Returns an action per way to reach `rep`. With a `bull`, texts and emails ask about it. */
export function useContactActions(rep: Rep, bull: Bull | undefined): ContactAction[] {
  const { t } = useTranslation();
  const { links } = useServices();
  const message = bull && {
    subject: t('reps.ask.subject', { bull: bull.name }),
    body: t('reps.ask.body', { rep: rep.name, bull: bull.name, details: describeBull(bull, t) }),
  };
  return getContactMethods(rep).map((method) => {
    const address = getContactAddress(rep, method);
    return {
      icon: CONTACT_ICONS[method],
      label: t(`reps.contact.${method}`),
      address,
      onPress: () =>
        links
          .openUrl(buildContactUrl(rep, method, { message, platform: Platform.OS }))
          .catch(() => showErrorNotice(t(`reps.contactFailures.${method}`, { address }))),
    };
  });
}
