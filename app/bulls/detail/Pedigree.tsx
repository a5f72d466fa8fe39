import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Section';
import { type Stat, StatCards } from '@/components/StatCards';
import type { Bull } from '@/contract/catalog';

/** Omits the fields that the catalog leaves empty. */
export function getPedigreeStats(bull: Bull, t: TFunction): Stat[] {
  return [
    { label: t('bulls.detail.sire'), value: bull.sire },
    { label: t('bulls.detail.dam'), value: bull.dam },
    { label: t('bulls.detail.regNumber'), value: bull.regNumber },
    {
      label: t('bulls.detail.gestation'),
      value:
        bull.gestationDays === null ? '' : t('bulls.detail.days', { count: bull.gestationDays }),
    },
  ].filter((stat) => stat.value !== '');
}

export function Pedigree({ bull }: { bull: Bull }): ReactElement | null {
  const { t } = useTranslation();
  const stats = getPedigreeStats(bull, t);
  if (stats.length === 0) return null;
  return (
    <Section title={t('bulls.detail.pedigree')}>
      <StatCards stats={stats} valueVariant="heading" />
    </Section>
  );
}
