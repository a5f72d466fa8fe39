import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BorderedGroup } from '@/components/BorderedGroup';
import { NoticeBar } from '@/components/NoticeBar';
import { Section } from '@/components/Section';
import { ToggleItem } from '@/components/ToggleItem';
import { useCatalog } from '@/src/hooks/catalog';
import { useNetworkState } from '@/src/hooks/network';
import { useEnablePush, usePushRegistration } from '@/src/hooks/push';
import { useSettings, useUpdateSettings } from '@/src/hooks/settings';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.notifications.title')}>
      <BorderedGroup>
        <ToggleItem
          title={t('settings.notifications.news')}
          subtitle={t('settings.notifications.newsHint')}
          isOn={settings.notifyNews}
          onChange={(notifyNews) => updateSettings.mutate({ notifyNews })}
        />
        <ToggleItem
          title={t('settings.notifications.data')}
          subtitle={t('settings.notifications.dataHint')}
          isOn={settings.notifyData}
          onChange={(notifyData) => updateSettings.mutate({ notifyData })}
        />
      </BorderedGroup>
      <PushStatusNotice hasOptIn={settings.notifyNews || settings.notifyData} />
    </Section>
  );
}

function PushStatusNotice({ hasOptIn }: { hasOptIn: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { data: catalog } = useCatalog();
  const status = usePushRegistration();
  const enablePush = useEnablePush();
  const isOnline = useNetworkState() !== 'offline';

  if (status === 'failed') {
    return <NoticeBar icon="cloud-off-outline" message={t('settings.notifications.failed')} />;
  }
  if (!hasOptIn) return null;
  if (!catalog) {
    return <NoticeBar icon="bell-outline" message={t('settings.notifications.awaitingCatalog')} />;
  }
  // Offline, iOS returns no token even with permission.
  if (status !== 'noToken' || !isOnline) return null;
  return (
    <NoticeBar
      icon="bell-off-outline"
      message={t('settings.notifications.noToken')}
      action={{ label: t('settings.notifications.enable'), onPress: () => enablePush.mutate() }}
    />
  );
}
