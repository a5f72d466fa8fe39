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
  notifications: {
    title: 'Notificações',
    news: 'Notícias do fornecedor',
    newsHint: 'Novos touros, leilões e dicas',
    data: 'Atualizações do catálogo',
    dataHint: 'Quando houver novos dados genéticos',
    awaitingCatalog: 'As notificações começam após o primeiro download do catálogo.',
    noToken:
      'Este celular não está recebendo notificações. As notícias carregam quando você as abre.',
    unavailable: 'Não foi possível ativar as notificações neste celular. Tente mais tarde.',
    enable: 'Ativar',
    failed: 'Salvo neste celular. Suas escolhas valem assim que houver conexão.',
  },
};
