import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScreenFrame title={t('common.tabs.favorites')}>{null}</ScreenFrame>;
}
