import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { useComparisonStore } from '@/src/stores/comparison';

/** The header button that turns the rows of a `BullList` into checkboxes. */
export function CompareButton(): ReactElement {
  const { t } = useTranslation();
  const { isSelecting, setIsSelecting } = useComparisonStore();
  return (
    <PillButton
      variant="compact"
      icon={isSelecting ? 'check' : 'compare-horizontal'}
      label={t(isSelecting ? 'common.done' : 'compare.title')}
      onPress={() => setIsSelecting(!isSelecting)}
    />
  );
}
