import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguagePicker } from '@/components/LanguagePicker';
import { ScreenFrame } from '@/components/ScreenFrame';

import { BackupSettings } from './BackupSettings';
import { CatalogSettings } from './CatalogSettings';
import { NotificationSettings } from './NotificationSettings';
import { PictureSettings } from './PictureSettings';
import { ThemeSettings } from './ThemeSettings';
import { UnitSettings } from './UnitSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('settings.title')}>
      <LanguagePicker />
      <UnitSettings />
      <ThemeSettings />
      <NotificationSettings />
      <BackupSettings />
      <CatalogSettings />
      <PictureSettings />
    </ScreenFrame>
  );
}
