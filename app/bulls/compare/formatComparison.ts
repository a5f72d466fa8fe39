import type { TFunction } from 'i18next';

import { describeBull } from '@/components/describeBull';
import type { TraitDef } from '@/contract/catalog';
import type { UnitSystem } from '@/contract/units';
import type { CatalogBull } from '@/src/domain/catalog';
import { findBestBulls, isOneKnownBreed } from '@/src/domain/comparison';
import { getTraitAbbreviation, type TraitSection } from '@/src/domain/traits';
import type { TraitFormatter } from '@/src/hooks/traitFormatter';

export const MISSING_VALUE_MARK = '–';

interface ComparisonContent {
  bulls: CatalogBull[];
  sections: TraitSection[];
  units: UnitSystem;
  formatter: TraitFormatter;
  t: TFunction;
}

/** Letters stand for the bulls, because a text message cannot align columns. */
function getColumnLetter(index: number): string {
  return 'ABCD'.charAt(index);
}

function formatTrait(traitDef: TraitDef, { bulls, units, formatter }: ComparisonContent): string {
  const bestBulls = findBestBulls(bulls, traitDef, units);
  const cells = bulls.map((bull, index) => {
    const value = bull.values[traitDef.key];
    const percentile = bull.percentiles[traitDef.key];
    return [
      `${getColumnLetter(index)}:`,
      value === undefined ? MISSING_VALUE_MARK : formatter.formatValueWithUnit(value, traitDef),
      percentile !== undefined && `(${formatter.formatPercentile(percentile)})`,
      bestBulls.includes(bull) && '★',
    ]
      .filter(Boolean)
      .join(' ');
  });
  return `${formatter.getLabel(traitDef)} (${getTraitAbbreviation(traitDef)})\n${cells.join(' | ')}`;
}

export function formatComparison(content: ComparisonContent): string {
  const { bulls, sections, t } = content;
  const paragraphs = [
    bulls.map((bull, index) => `${getColumnLetter(index)}: ${bull.name}, ${describeBull(bull, t)}`),
    ...sections.map(({ group, traitDefs }) => [
      t(`bulls.groups.${group}`).toUpperCase(),
      ...traitDefs.map((traitDef) => formatTrait(traitDef, content)),
    ]),
    [
      t('compare.sharedRankLegend'),
      t(isOneKnownBreed(bulls) ? 'compare.sharedBestLegend' : 'compare.mixedBreeds'),
      t('bulls.detail.catalogVersion', { version: bulls[0]?.catalogVersion ?? '' }),
    ],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
