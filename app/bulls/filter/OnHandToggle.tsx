import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleItem } from '@/components/ToggleItem';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { useBullIdsOnHand } from '@/src/hooks/tanks';

interface OnHandToggleProps {
  catalog: InstalledCatalog;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function OnHandToggle({ catalog, ...toggleProps }: OnHandToggleProps): ReactElement {
  const { t } = useTranslation();
  const bullIdsOnHand = useBullIdsOnHand();
  const count = [...bullIdsOnHand].filter((bullId) => catalog.bullsById.has(bullId)).length;
  return (
    <ToggleItem
      title={t('filters.onHand.title')}
      subtitle={count === 0 ? t('filters.onHand.none') : t('filters.onHand.subtitle', { count })}
      {...toggleProps}
    />
  );
}
