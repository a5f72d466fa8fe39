import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  done: 'Concluir',
  save: 'Salvar',
  delete: 'Excluir',
  share: 'Compartilhar',
  undo: 'Desfazer',
  retry: 'Tentar de novo',
  clear: 'Limpar',
  loading: 'Carregando',
  moreActions: 'Mais ações',
  openSettings: 'Abrir ajustes',
  clearSearch: 'Limpar busca',
  clearField: 'Limpar {{label}}',
  discard: {
    title: 'Descartar as alterações?',
    message: 'O que você preencheu aqui não foi salvo.',
    confirm: 'Descartar',
    cancel: 'Continuar editando',
  },
  errors: {
    loadTitle: 'Não foi possível abrir',
    loadMessage: 'Seus dados não mudaram. Tente de novo.',
    actionFailed: 'Não foi possível concluir. Tente de novo.',
    diskFull: 'O celular está sem espaço e isto não foi salvo. Libere espaço e tente de novo.',
  },
  tabs: {
    bulls: 'Touros',
    favorites: 'Favoritos',
    planner: 'Planos',
    tanks: 'Botijões',
    more: 'Mais',
  },
};
