import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english> = {
  title: 'Respaldo',
  subtitle: 'Guardar, restaurar e importar',
  yourData: 'Sus datos',
  settingsItem: 'Respaldar y restaurar',
  lastBackup: 'Último respaldo',
  noBackup: 'Ninguno aún',
  daysAgo_zero: 'Hoy',
  daysAgo_one: 'Hace {{count, number}} día',
  daysAgo_other: 'Hace {{count, number}} días',
  explanation:
    'Sus termos, planes, favoritos y búsquedas están solo en este teléfono. Guárdelos en un archivo y consérvelo en otro lugar, como su correo o la nube.',
  save: 'Guardar un respaldo',
  fileTitle: 'Respaldo',
  saved: {
    title: '¿Guardó el archivo?',
    message: 'Cuenta como respaldo cuando lo envía o lo guarda fuera de este teléfono.',
    confirm: 'Sí, lo guardé',
    cancel: 'Todavía no',
  },
  tooLargeToSave:
    'No se guardó el respaldo: sus datos superan los 20 MB que Sirebook puede restaurar. Envíe cada termo y cada plan en su propio archivo.',
  tooLargeToSend:
    'No se envió: el archivo supera los 20 MB que Sirebook puede importar. Aún puede exportar el historial en CSV.',
  fromFile: 'Desde un archivo',
  restore: 'Restaurar un respaldo',
  restoreHint: 'Vea qué cambia antes de decidir',
  importItem: 'Importar un plan o termo',
  importHint: 'Enviado desde Sirebook en otro teléfono',
  sendHint:
    'Para pasar un plan o un termo a un técnico, elija “Enviar a otro teléfono” en Compartir, dentro del plan, o en el menú del termo.',
  sendPlanHint: 'Un archivo para importar en Sirebook',
  send: 'Enviar a otro teléfono',
  importPlan: 'Importar un plan',
  importTank: 'Importar un termo',
  previewTitle: 'Revisar cambios',
  sourceTime: {
    import: 'Guardado el {{date}} · {{time}}',
    undo: 'Aplicado el {{date}} · {{time}}',
    redo: 'Deshecho el {{date}} · {{time}}',
  },
  effects: {
    all: 'Al restaurar, este teléfono queda igual al respaldo, con los cambios de abajo. Podrá deshacerlo después.',
    plan: 'Solo cambia este plan. Podrá deshacerlo después.',
    tank: 'Solo cambia este termo. Se restan las pajillas usadas en ambos teléfonos. Podrá deshacerlo después.',
    undo: 'Esto revierte lo que cambió el archivo. Lo demás que hizo desde entonces se conserva.',
    redo: 'Esto recupera lo que deshizo. Lo demás que hizo desde entonces se conserva.',
  },
  actions: {
    import: {
      all: 'Restaurar respaldo',
      plan: 'Importar plan',
      tank: 'Importar termo',
    },
    undo: {
      all: 'Deshacer restauración',
      plan: 'Deshacer importación',
      tank: 'Deshacer importación',
    },
    redo: {
      all: 'Rehacer restauración',
      plan: 'Rehacer importación',
      tank: 'Rehacer importación',
    },
  },
  applied: {
    all: 'Respaldo restaurado',
    plan: 'Plan importado: {{name}}',
    tank: 'Termo importado: {{name}}',
  },
  undone: 'Cambios deshechos',
  calendarUnlinked:
    'Desde la restauración, los eventos de este plan no se actualizan. Borre los que vea y vuelva a agendarlo.',
  calendarUnlinkedShort: 'Sin vínculo con su calendario',
  replacesUndo:
    'Solo se puede deshacer la última restauración o importación. Después de esta, la anterior queda definitiva.',
  localChanges: {
    title: '¿Reemplazar sus cambios?',
    all: 'Este teléfono tiene datos que no están en este respaldo. Al restaurar se reemplazan o se eliminan.',
    plan: 'El plan de este teléfono se modificó después que el del archivo. Al importar se reemplaza.',
    undo: 'Desde entonces modificó parte de esto. Esos cambios también se reemplazan.',
    confirm: 'Reemplazar',
  },
  otherTanks:
    'Se movieron pajillas hacia o desde un termo que no está en este archivo: {{names}}. Impórtelo también para que su cuenta sea correcta.',
  recount: {
    title: 'Hace falta un recuento',
    message:
      'Los registros de estos bastones no dan una cuenta segura. Escriba cuántas pajillas hay en realidad.',
    placeholder: 'Pajillas contadas',
    local: 'Este teléfono: {{straws}}',
    file: 'Archivo: {{straws}}',
    combined: 'Calculado: {{straws}}',
    missing: 'Escriba la cuenta de cada bastón que necesita recuento.',
  },
  groups: {
    tanks: 'Termos',
    plans: 'Planes',
    protocols: 'Sus protocolos',
    favorites: 'Favoritos',
    searches: 'Búsquedas guardadas',
    settings: 'Ajustes',
    plan: 'Plan',
    schedule: 'Cronograma',
    sires: 'Toros',
    tank: 'Termo',
    straws: 'Pajillas',
    fills: 'Recargas de nitrógeno',
  },
  settingNames: {
    lang: 'Idioma',
    theme: 'Tema',
    units: 'Unidades',
    notifyNews: 'Notificaciones de noticias',
    notifyData: 'Notificaciones del catálogo',
    chosenRepId: 'Su representante',
  },
  changeTypes: {
    added: 'Nuevo',
    changed: 'Modificado',
    removed: 'Eliminado',
  },
  changeCount_one: '{{count, number}} cambio',
  changeCount_other: '{{count, number}} cambios',
  showMore_one: 'Ver {{count, number}} más',
  showMore_other: 'Ver {{count, number}} más',
  before: 'Antes: {{text}}',
  canisterCount_one: '{{count, number}} canastilla',
  canisterCount_other: '{{count, number}} canastillas',
  refillInterval_one: 'recarga cada {{count, number}} semana',
  refillInterval_other: 'recarga cada {{count, number}} semanas',
  entryCount_zero: 'Sin movimientos',
  entryCount_one: '{{count, number}} movimiento',
  entryCount_other: '{{count, number}} movimientos',
  noChanges: {
    title: 'Nada que cambiar',
    file: 'Este teléfono ya tiene todo lo que hay en este archivo.',
    undo: 'Lo que cambió ese archivo ya no está en este teléfono.',
  },
  unchanged: 'No se cambió nada en este teléfono.',
  chooseAnother: 'Elegir otro archivo',
  problems: {
    empty: {
      title: 'Este archivo está vacío',
      message: 'Quizá aún no se descargó. Descárguelo de nuevo.',
    },
    truncated: {
      title: 'Este archivo está incompleto',
      message: 'Le falta una parte o está cortado. Descárguelo de nuevo o pida otra copia.',
    },
    foreign: {
      title: 'Este archivo no es de Sirebook',
      message:
        'Elija un respaldo, plan o termo guardado por Sirebook. Su nombre termina en “.json”.',
    },
    newerFormat: {
      title: 'Este archivo requiere un Sirebook más reciente',
      message: 'Se guardó con una versión posterior. Actualice la aplicación e inténtelo de nuevo.',
    },
    oversized: {
      title: 'Este archivo es demasiado grande',
      message: 'Supera los 20 MB, y Sirebook nunca guarda un archivo tan grande.',
    },
    damaged: {
      title: 'Este archivo está dañado',
      message:
        'Su contenido se alteró después de que Sirebook lo guardó. Use el original u otra copia.',
    },
    unreadable: {
      title: 'No se pudo leer este archivo',
      message: 'Compruebe que sea de Sirebook, guárdelo en este teléfono y elíjalo de nuevo.',
    },
  },
};
