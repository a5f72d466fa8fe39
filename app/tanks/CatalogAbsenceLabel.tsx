import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { useCatalog } from '@/src/hooks/catalog';

/** Renders nothing for a typed name, or when there is no catalog to compare with. */
export function CatalogAbsenceLabel({ bullId }: { bullId: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const { data: catalog } = useCatalog();
  if (bullId === null || !catalog || catalog.bullsById.has(bullId)) return null;
  return (
    <AppText variant="caption" color="tertiary">
      {t('bulls.notInCatalog')}
    </AppText>
  );
}
