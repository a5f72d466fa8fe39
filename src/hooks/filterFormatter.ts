import { useTranslation } from 'react-i18next';

import type { TraitDef } from '@/contract/catalog';
import type { BullFilter } from '@/src/domain/bullFilter';
import type { InstalledCatalog } from '@/src/domain/catalog';
import type { TraitRange } from '@/src/domain/traitRange';
import { getTraitAbbreviation } from '@/src/domain/traits';
import { joinDetails } from '@/src/i18n/joinDetails';

import { useTraitFormatter } from './traitFormatter';

const NO_BREAK_SPACE = '\u00a0';

function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Returns a function that writes a filter as `“cedar” · Angus · CED ≥ 10% · BW ≤ 1 lb`. */
export function useDescribeFilter(
  catalog: InstalledCatalog | null,
): (filter: BullFilter) => string {
  const { t } = useTranslation();
  const { formatBound } = useTraitFormatter();

  const describeBounds = ({ min, max }: TraitRange, traitDef: TraitDef): string => {
    if (min === null) return max === null ? '' : `≤ ${formatBound(max, traitDef)}`;
    if (max === null) return `≥ ${formatBound(min, traitDef)}`;
    return t('filters.between', {
      min: formatBound(min, traitDef),
      max: formatBound(max, traitDef),
    });
  };
  const describeRange = (range: TraitRange): string => {
    const traitDef = catalog?.traitDefsByKey.get(range.traitKey);
    if (!traitDef) return '';
    const percentile = range.maxPercentile;
    const limits = [
      describeBounds(range, traitDef),
      percentile === null ? '' : t('filters.inTopPercent', { percentile }),
    ];
    const limitText = limits.filter(Boolean).map(preventWrapping).join(', ');
    return `${getTraitAbbreviation(traitDef)}${NO_BREAK_SPACE}${limitText}`;
  };

  return ({ query, breeds, ranges, isOnHandOnly }) =>
    joinDetails([
      query.trim() && `“${query.trim()}”`,
      breeds.map((breed) => t(`bulls.breeds.${breed}`)).join(', '),
      isOnHandOnly && t('filters.onHand.summary'),
      ...ranges.map(describeRange),
    ]);
}
