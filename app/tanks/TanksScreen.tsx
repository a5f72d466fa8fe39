import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';

export function TanksScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScreenFrame title={t('common.tabs.tanks')}>{null}</ScreenFrame>;
}
