import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english> = {
  title: 'Backup',
  subtitle: 'Salvar, restaurar e importar',
  yourData: 'Seus dados',
  settingsItem: 'Backup e restauração',
  lastBackup: 'Último backup',
  noBackup: 'Nenhum ainda',
  daysAgo_zero: 'Hoje',
  daysAgo_one: 'Há {{count, number}} dia',
  daysAgo_other: 'Há {{count, number}} dias',
  explanation:
    'Seus botijões, planos, favoritos e buscas estão só neste celular. Salve tudo em um arquivo e guarde-o em outro lugar, como seu e-mail ou a nuvem.',
  save: 'Salvar um backup',
  fileTitle: 'Backup',
  saved: {
    title: 'Você salvou o arquivo?',
    message: 'Ele vale como backup depois de enviado ou salvo fora deste celular.',
    confirm: 'Sim, salvei',
    cancel: 'Ainda não',
  },
  tooLargeToSave:
    'O backup não foi salvo: seus dados passam dos 20 MB que o Sirebook consegue restaurar. Envie cada botijão e cada plano em um arquivo próprio.',
  tooLargeToSend:
    'Não enviado: o arquivo passa dos 20 MB que o Sirebook consegue importar. Você ainda pode exportar o histórico em CSV.',
  fromFile: 'De um arquivo',
  restore: 'Restaurar um backup',
  restoreHint: 'Veja o que muda antes de decidir',
  importItem: 'Importar plano ou botijão',
  importHint: 'Enviado do Sirebook em outro celular',
  sendHint:
    'Para passar um plano ou botijão a um técnico, escolha “Enviar para outro celular” em Compartilhar, no plano, ou no menu do botijão.',
  sendPlanHint: 'Um arquivo para importar no Sirebook',
  send: 'Enviar para outro celular',
  importPlan: 'Importar um plano',
  importTank: 'Importar um botijão',
  previewTitle: 'Revisar alterações',
  sourceTime: {
    import: 'Salvo em {{date}} · {{time}}',
    undo: 'Aplicado em {{date}} · {{time}}',
    redo: 'Desfeito em {{date}} · {{time}}',
  },
  effects: {
    all: 'Ao restaurar, este celular fica igual ao backup, com as alterações abaixo. Você pode desfazer depois.',
    plan: 'Só este plano muda. Você pode desfazer depois.',
    tank: 'Só este botijão muda. As palhetas usadas nos dois celulares são descontadas. Você pode desfazer depois.',
    undo: 'Isto reverte o que o arquivo mudou. O restante do que você fez desde então fica.',
    redo: 'Isto traz de volta o que você desfez. O restante do que você fez desde então fica.',
  },
  actions: {
    import: {
      all: 'Restaurar backup',
      plan: 'Importar plano',
      tank: 'Importar botijão',
    },
    undo: {
      all: 'Desfazer restauração',
      plan: 'Desfazer importação',
      tank: 'Desfazer importação',
    },
    redo: {
      all: 'Refazer restauração',
      plan: 'Refazer importação',
      tank: 'Refazer importação',
    },
  },
  applied: {
    all: 'Backup restaurado',
    plan: 'Plano importado: {{name}}',
    tank: 'Botijão importado: {{name}}',
  },
  undone: 'Alterações desfeitas',
  calendarUnlinked:
    'Desde a restauração, os eventos deste plano não são atualizados. Apague os que encontrar e agende de novo.',
  calendarUnlinkedShort: 'Sem vínculo com a sua agenda',
  replacesUndo:
    'Só a última restauração ou importação pode ser desfeita. Depois desta, a anterior fica definitiva.',
  localChanges: {
    title: 'Substituir suas alterações?',
    all: 'Este celular tem dados que não estão neste backup. A restauração os substitui ou remove.',
    plan: 'O plano deste celular foi alterado depois do que está no arquivo. A importação o substitui.',
    undo: 'Você alterou parte disto desde então. Essas alterações também são substituídas.',
    confirm: 'Substituir',
  },
  otherTanks:
    'Palhetas foram movidas de ou para um botijão que não está neste arquivo: {{names}}. Importe-o também para manter a contagem certa.',
  recount: {
    title: 'É preciso recontar',
    message:
      'Os registros destes racks não dão uma contagem segura. Informe quantas palhetas há de fato.',
    placeholder: 'Palhetas contadas',
    local: 'Este celular: {{straws}}',
    file: 'Arquivo: {{straws}}',
    combined: 'Calculado: {{straws}}',
    missing: 'Informe a contagem de cada rack que precisa ser recontado.',
  },
  groups: {
    tanks: 'Botijões',
    plans: 'Planos',
    protocols: 'Seus protocolos',
    favorites: 'Favoritos',
    searches: 'Buscas salvas',
    settings: 'Ajustes',
    plan: 'Plano',
    schedule: 'Cronograma',
    sires: 'Touros',
    tank: 'Botijão',
    straws: 'Palhetas',
    fills: 'Recargas de nitrogênio',
  },
  settingNames: {
    lang: 'Idioma',
    theme: 'Tema',
    units: 'Unidades',
    notifyNews: 'Notificações de notícias',
    notifyData: 'Notificações do catálogo',
    chosenRepId: 'Seu representante',
  },
  changeTypes: {
    added: 'Novo',
    changed: 'Alterado',
    removed: 'Removido',
  },
  changeCount_one: '{{count, number}} alteração',
  changeCount_other: '{{count, number}} alterações',
  showMore_one: 'Ver mais {{count, number}}',
  showMore_other: 'Ver mais {{count, number}}',
  before: 'Antes: {{text}}',
  canisterCount_one: '{{count, number}} caneca',
  canisterCount_other: '{{count, number}} canecas',
  refillInterval_one: 'recarga a cada {{count, number}} semana',
  refillInterval_other: 'recarga a cada {{count, number}} semanas',
  entryCount_zero: 'Sem movimentações',
  entryCount_one: '{{count, number}} movimentação',
  entryCount_other: '{{count, number}} movimentações',
  noChanges: {
    title: 'Nada a alterar',
    file: 'Este celular já tem tudo o que há neste arquivo.',
    undo: 'O que aquele arquivo mudou não está mais neste celular.',
  },
  unchanged: 'Nada foi alterado neste celular.',
  chooseAnother: 'Escolher outro arquivo',
  problems: {
    empty: {
      title: 'Este arquivo está vazio',
      message: 'Talvez ainda não tenha sido baixado. Baixe-o de novo.',
    },
    truncated: {
      title: 'Este arquivo está incompleto',
      message: 'Falta uma parte ou ele foi cortado. Baixe-o de novo ou peça outra cópia.',
    },
    foreign: {
      title: 'Este arquivo não é do Sirebook',
      message:
        'Escolha um backup, plano ou botijão salvo pelo Sirebook. O nome termina em “.json”.',
    },
    newerFormat: {
      title: 'Este arquivo exige um Sirebook mais novo',
      message: 'Ele foi salvo por uma versão posterior. Atualize o aplicativo e tente de novo.',
    },
    oversized: {
      title: 'Este arquivo é grande demais',
      message: 'Ele passa de 20 MB, e o Sirebook nunca salva um arquivo tão grande.',
    },
    damaged: {
      title: 'Este arquivo está danificado',
      message:
        'O conteúdo foi alterado depois que o Sirebook o salvou. Use o original ou outra cópia.',
    },
    unreadable: {
      title: 'Não foi possível ler este arquivo',
      message: 'Confira se ele é do Sirebook, salve-o neste celular e escolha-o de novo.',
    },
  },
};
