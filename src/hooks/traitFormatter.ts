import { useTranslation } from 'react-i18next';

import type { TraitDef } from '@/contract/catalog';
import { getLocalizedText } from '@/contract/languages';
import { getDisplayUnit, getDisplayValue } from '@/src/domain/traits';

import { useFormatter } from './formatter';
import { useSettings } from './settings';

// Any other unit is a symbol that reads the same in every language.
const TRANSLATED_UNITS = ['lb/day', 'kg/day', 'in', 'sq in', 'Mcal/month'] as const;

export interface TraitFormatter {
  getLabel(traitDef: TraitDef): string;
  /** `lb` or `kg`, by the units setting. Empty for a trait without a unit. */
  getUnit(traitDef: TraitDef): string;
  /** `+94`, converted by the units setting. The caller shows `getUnit` beside it. */
  formatValue(value: number, traitDef: TraitDef): string;
  /** `+94 lb`, `+13%`, `+$204` */
  formatValueWithUnit(value: number, traitDef: TraitDef): string;
  /** `94 lb`, `−0.9 lb`: a filter bound, which has no plus sign. */
  formatBound(bound: number, traitDef: TraitDef): string;
  /** `.82` */
  formatAccuracy(accuracy: number): string;
  /** `8%` */
  formatPercentile(percentile: number): string;
  /** `Top 8%` */
  formatRank(percentile: number): string;
}

function attachUnit(numberText: string, unit: string): string {
  if (unit === '$') return numberText.replace(/\d/, (firstDigit) => unit + firstDigit);
  return unit === '' || unit === '%' ? numberText + unit : `${numberText} ${unit}`;
}

export function useTraitFormatter(): TraitFormatter {
  const { t } = useTranslation();
  const { language, formatNumber, formatSignedNumber } = useFormatter();
  const { units } = useSettings();

  const getUnit = (traitDef: TraitDef): string => {
    const { unit } = getDisplayUnit(traitDef, units);
    const translatedUnit = TRANSLATED_UNITS.find((candidate) => candidate === unit);
    return translatedUnit ? t(`filters.unitSymbols.${translatedUnit}`) : unit;
  };
  const formatValue = (value: number, traitDef: TraitDef): string => {
    const displayValue = getDisplayValue(value, traitDef, units);
    return formatSignedNumber(displayValue.value, displayValue);
  };
  const formatValueWithUnit = (value: number, traitDef: TraitDef): string =>
    attachUnit(formatValue(value, traitDef), getUnit(traitDef));
  const formatPercentileNumber = (percentile: number): string =>
    formatNumber(percentile, { maxDecimals: 1 });

  return {
    getLabel: (traitDef) => getLocalizedText(traitDef.labels, language),
    getUnit,
    formatValue,
    formatValueWithUnit,
    formatBound: (bound, traitDef) => formatValueWithUnit(bound, traitDef).replace(/^\+/, ''),
    formatAccuracy: (accuracy) => formatNumber(accuracy, { minDecimals: 2 }).replace(/^0\./, '.'),
    formatPercentile: (percentile) => `${formatPercentileNumber(percentile)}%`,
    formatRank: (percentile) =>
      t('bulls.topPercent', { percentile: formatPercentileNumber(percentile) }),
  };
}
