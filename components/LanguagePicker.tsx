import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@/contract/languages';
import { useSettings, useUpdateSettings } from '@/src/hooks/settings';
import { LANGUAGE_NAMES } from '@/src/i18n';

import { OptionPicker } from './OptionPicker';
import { Section } from './Section';

export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.language')}>
      <OptionPicker
        label={t('settings.language')}
        options={LANGUAGES.map((language) => ({
          value: language,
          label: LANGUAGE_NAMES[language],
        }))}
        selectedValue={settings.lang}
        onSelect={(lang) => updateSettings.mutate({ lang })}
      />
    </Section>
  );
}
