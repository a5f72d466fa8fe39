import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  language: 'Idioma',
  theme: 'Tema',
  themes: {
    system: 'Automático',
    light: 'Claro',
    dark: 'Escuro',
  },
  catalog: 'Catálogo',
  version: 'Versão',
  published: 'Publicado',
  downloaded: 'Baixado',
};
