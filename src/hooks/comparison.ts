import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogBull } from '@/src/domain/catalog';
import { MAX_COMPARED_COUNT } from '@/src/domain/comparison';
import { useComparisonStore } from '@/src/stores/comparison';

import { useCatalog } from './catalog';
import { showNotice } from './notices';

/** Omits the bulls that have left the catalog. */
export function useComparedBulls(): CatalogBull[] {
  const { data: catalog } = useCatalog();
  const bullIds = useComparisonStore((state) => state.bullIds);
  return bullIds.flatMap((bullId) => catalog?.bullsById.get(bullId) ?? []);
}

/** Returns a stable function that adds or removes a bull. A full comparison refuses with a notice. */
export function useToggleComparedBull(): (bull: CatalogBull) => void {
  const { t } = useTranslation();
  const { data: catalog } = useCatalog();
  return useCallback(
    (bull) => {
      const state = useComparisonStore.getState();
      const bullIds = state.bullIds.filter((bullId) => catalog?.bullsById.has(bullId));
      if (bullIds.includes(bull.id)) state.setBullIds(bullIds.filter((id) => id !== bull.id));
      else if (bullIds.length < MAX_COMPARED_COUNT) state.setBullIds([...bullIds, bull.id]);
      else showNotice(t('compare.full'));
    },
    [catalog, t],
  );
}
