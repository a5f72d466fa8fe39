import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  language: 'Idioma',
  theme: 'Tema',
  themes: {
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  catalog: 'Catálogo',
  version: 'Versión',
  published: 'Publicado',
  downloaded: 'Descargado',
};
