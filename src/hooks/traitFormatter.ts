import { useTranslation } from 'react-i18next';

import type { TraitDef } from '@/contract/catalog';
import { getLocalizedText } from '@/contract/languages';
import { getDisplayValue } from '@/src/domain/traits';

import { useFormatter } from './formatter';

interface TraitFormatter {
  getLabel(traitDef: TraitDef): string;
  /** `+94` */
  formatValue(value: number, traitDef: TraitDef): string;
  /** `.82` */
  formatAccuracy(accuracy: number): string;
  /** `8%` */
  formatPercentile(percentile: number): string;
  /** `Top 8%` */
  formatRank(percentile: number): string;
}

export function useTraitFormatter(): TraitFormatter {
  const { t } = useTranslation();
  const { language, formatNumber, formatSignedNumber } = useFormatter();
  const formatPercentileNumber = (percentile: number): string =>
    formatNumber(percentile, { maxDecimals: 1 });
  return {
    getLabel: (traitDef) => getLocalizedText(traitDef.labels, language),
    formatValue: (value, traitDef) => {
      const displayValue = getDisplayValue(value, traitDef);
      return formatSignedNumber(displayValue.value, displayValue);
    },
    formatAccuracy: (accuracy) => formatNumber(accuracy, { minDecimals: 2 }).replace(/^0\./, '.'),
    formatPercentile: (percentile) => `${formatPercentileNumber(percentile)}%`,
    formatRank: (percentile) =>
      t('bulls.topPercent', { percentile: formatPercentileNumber(percentile) }),
  };
}
