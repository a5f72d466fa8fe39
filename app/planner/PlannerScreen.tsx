import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';

export function PlannerScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScreenFrame title={t('common.tabs.planner')}>{null}</ScreenFrame>;
}
