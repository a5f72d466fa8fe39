import { z } from 'zod';

import { languageSchema } from '@/contract/languages';
import { UNIT_SYSTEMS } from '@/contract/units';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  lang: languageSchema,
  theme: z.enum(THEME_PREFERENCES),
  units: z.enum(UNIT_SYSTEMS),
  notifyNews: z.boolean(),
  notifyData: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

interface DeviceLocale {
  languageCode: string | null;
  measurementSystem: string | null;
  regionCode?: string | null;
}

export function getDefaultSettings(deviceLocale: DeviceLocale): Settings {
  const { measurementSystem, regionCode } = deviceLocale;
  const usesUsUnits = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return {
    lang: languageSchema.catch('en').parse(deviceLocale.languageCode),
    theme: 'system',
    units: usesUsUnits ? 'us' : 'metric',
    notifyNews: true,
    notifyData: true,
  };
}
