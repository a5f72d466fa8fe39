import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPicker } from '@/components/OptionPicker';
import { Section } from '@/components/Section';
import { THEME_PREFERENCES } from '@/src/domain/settings';
import { useSettings, useUpdateSettings } from '@/src/hooks/settings';

export function ThemeSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.theme')}>
      <OptionPicker
        label={t('settings.theme')}
        options={THEME_PREFERENCES.map((theme) => ({
          value: theme,
          label: t(`settings.themes.${theme}`),
        }))}
        selectedValue={settings.theme}
        onSelect={(theme) => updateSettings.mutate({ theme })}
      />
    </Section>
  );
}
