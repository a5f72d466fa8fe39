import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { OptionPicker } from '@/components/OptionPicker';
import { Section } from '@/components/Section';
import { UNIT_SYSTEMS } from '@/contract/units';
import { useSettings, useUpdateSettings } from '@/src/hooks/settings';

export function UnitSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('filters.units.title')}>
      <OptionPicker
        label={t('filters.units.title')}
        options={UNIT_SYSTEMS.map((units) => ({
          value: units,
          label: t(`filters.units.names.${units}`),
        }))}
        selectedValue={settings.units}
        onSelect={(units) => updateSettings.mutate({ units })}
      />
      <AppText variant="detail" color="secondary">
        {t(`filters.units.hints.${settings.units}`)}
      </AppText>
    </Section>
  );
}
