import type { TFunction } from 'i18next';

import { describeBull } from '@/components/describeBull';
import type { TraitDef } from '@/contract/catalog';
import type { CatalogBull } from '@/src/domain/catalog';
import { getTraitAbbreviation, groupTraits } from '@/src/domain/traits';
import type { TraitFormatter } from '@/src/hooks/traitFormatter';

import { getPedigreeStats } from './Pedigree';

interface SummaryContent {
  bull: CatalogBull;
  /** The traits for which `bull` has a value. */
  traitDefs: TraitDef[];
  formatter: TraitFormatter;
  t: TFunction;
}

/** `Weaning weight (WW): +94 lb · Acc .88 · Top 3%` */
function formatTrait(traitDef: TraitDef, { bull, formatter, t }: SummaryContent): string {
  const accuracy = bull.accuracies[traitDef.key];
  const percentile = bull.percentiles[traitDef.key];
  const figures = [
    formatter.formatValueWithUnit(bull.values[traitDef.key] ?? 0, traitDef),
    accuracy !== undefined && `${t('bulls.detail.accuracy')} ${formatter.formatAccuracy(accuracy)}`,
    percentile !== undefined && formatter.formatRank(percentile),
  ].filter(Boolean);
  return `${formatter.getLabel(traitDef)} (${getTraitAbbreviation(traitDef)}): ${figures.join(' · ')}`;
}

export function formatBullSummary(content: SummaryContent): string {
  const { bull, traitDefs, t } = content;
  const paragraphs = [
    [
      bull.name,
      describeBull(bull, t),
      ...getPedigreeStats(bull, t).map(({ label, value }) => `${label}: ${value}`),
    ],
    ...groupTraits(traitDefs).map((section) => [
      t(`bulls.groups.${section.group}`).toUpperCase(),
      ...section.traitDefs.map((traitDef) => formatTrait(traitDef, content)),
    ]),
    [t('bulls.detail.catalogVersion', { version: bull.catalogVersion })],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
