import type { ReactElement } from 'react';

import { StatCards } from '@/components/StatCards';
import type { TraitDef } from '@/contract/catalog';
import type { CatalogBull } from '@/src/domain/catalog';
import { getTraitAbbreviation } from '@/src/domain/traits';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

const HEADLINE_COUNT = 3;

interface HeadlineTraitsProps {
  bull: CatalogBull;
  /** The traits for which `bull` has a value. */
  traitDefs: TraitDef[];
}

/** Tiles for the bull's first indexes, filled up with EPDs when the breed has fewer. */
export function HeadlineTraits({ bull, traitDefs }: HeadlineTraitsProps): ReactElement | null {
  const { formatValue, getUnit, formatRank } = useTraitFormatter();
  const stats = [
    ...traitDefs.filter((traitDef) => traitDef.kind === 'index'),
    ...traitDefs.filter((traitDef) => traitDef.kind !== 'index'),
  ]
    .slice(0, HEADLINE_COUNT)
    .map((traitDef) => {
      const percentile = bull.percentiles[traitDef.key];
      return {
        label: [getTraitAbbreviation(traitDef), traitDef.kind !== 'index' && getUnit(traitDef)]
          .filter(Boolean)
          .join(', '),
        value: formatValue(bull.values[traitDef.key] ?? 0, traitDef),
        detail: percentile === undefined ? undefined : formatRank(percentile),
      };
    });
  return stats.length > 0 ? <StatCards stats={stats} /> : null;
}
