import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createPlanText, type PlanText } from '@/src/i18n/planText';

import { useFormatter } from './formatter';

/** The result changes only with the language, so effects can depend on it. */
export function usePlanText(): PlanText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createPlanText(t, formatter), [t, formatter]);
}
