import type { catalog as english } from '../en/catalog';
import type { Translation } from '../translation';

export const catalog: Translation<typeof english> = {
  appName: 'Sirebook',
  firstRun: {
    headline: 'Todos os touros,\nmesmo sem sinal',
    summary: 'Baixe o catálogo uma vez. Busque, compare e planeje em qualquer lugar da fazenda.',
    restore: 'Restaurar',
    skip: 'Começar por planos e botijões',
  },
  missing: {
    title: 'Ainda sem catálogo',
    message: 'Baixe uma vez para buscar e ordenar todos os touros, mesmo sem sinal.',
  },
  download: 'Baixar catálogo',
  offline: 'Conecte-se para baixar o catálogo de touros',
  bullCount_one: '{{count, number}} touro',
  bullCount_other: '{{count, number}} touros',
  connecting: 'Conectando',
  downloading_one: 'Baixando {{count, number}} touro',
  downloading_other: 'Baixando {{count, number}} touros',
  installing: 'Salvando no celular',
  progressOfSize: '{{percent}}% de {{size}}',
  failures: {
    connection: 'O download não terminou. Verifique o sinal e tente de novo.',
    invalid: 'O catálogo chegou incompleto e não foi usado. Tente de novo.',
    storage: 'Não foi possível salvar o catálogo no celular. Tente de novo.',
    diskFull: 'O celular está sem espaço. Libere espaço e tente de novo.',
  },
  updateAvailable: 'Há novos dados genéticos',
  update: 'Atualizar',
  updateCatalog: 'Atualizar catálogo',
  installed: 'Catálogo {{version}} pronto para usar sem sinal',
  installedWithoutFavorites_one:
    'Catálogo {{version}} pronto. {{count, number}} dos seus favoritos não está mais nele.',
  installedWithoutFavorites_other:
    'Catálogo {{version}} pronto. {{count, number}} dos seus favoritos não estão mais nele.',
  checkForUpdate: 'Buscar atualizações',
  upToDate: 'Seu catálogo está em dia',
  checkFailed: 'Sem conexão com o catálogo. A cópia salva continua funcionando.',
  status: {
    current: 'Catálogo {{version}} · em dia',
    outdated: 'Catálogo {{version}} · há atualização',
  },
};
