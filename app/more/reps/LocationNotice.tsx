import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBar } from '@/components/NoticeBar';
import { useServices } from '@/src/services';
import type { LocationResult } from '@/src/services/location';

interface LocationNoticeProps {
  status: LocationResult['status'] | undefined;
  /** Called when the user leaves for the system settings, where the permission can change. */
  onOpenSettings: () => void;
}

export function LocationNotice(props: LocationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useServices();
  if (props.status === 'unavailable') {
    return <NoticeBar icon="crosshairs-question" message={t('reps.location.unavailable')} />;
  }
  if (props.status !== 'denied') return null;
  return (
    <NoticeBar
      icon="crosshairs-off"
      message={t('reps.location.denied')}
      action={{
        label: t('common.openSettings'),
        onPress: () => links.openSystemSettings().then(props.onOpenSettings),
      }}
    />
  );
}
