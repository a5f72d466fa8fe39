import type { searches as english } from '../en/searches';
import type { Translation } from '../translation';

export const searches: Translation<typeof english> = {
  title: 'Búsquedas guardadas',
  count_one: '{{count, number}} búsqueda',
  count_other: '{{count, number}} búsquedas',
  save: 'Guardar búsqueda',
  saveShort: 'Guardar',
  saved: 'Se guardó “{{name}}”',
  savedOn: 'Guardada el {{date}}',
  name: 'Nombre',
  namePlaceholder: 'Toros para vaquillas',
  nameError: 'Escriba un nombre de 1 a {{maxLength}} caracteres.',
  allBulls: 'Todos los toros',
  bullUnit_zero: 'toros',
  bullUnit_one: 'toro',
  bullUnit_other: 'toros',
  rename: 'Renombrar',
  renameTitle: 'Renombrar búsqueda',
  actions: 'Renombrar o eliminar {{name}}',
  deleted: 'Se eliminó “{{name}}”',
  missingTraits: {
    note: 'Ya no está en el catálogo: {{traits}}',
    title: '¿Buscar sin ese dato?',
    message:
      'El catálogo ya no tiene {{traits}}. El resto de “{{name}}” sigue funcionando, pero puede mostrar toros que antes descartaba.',
    confirm: 'Aplicar el resto',
  },
  empty: {
    title: 'Aún no hay búsquedas guardadas',
    message: 'Filtre los toros y toque Guardar. Con un toque la repite en cada catálogo nuevo.',
    action: 'Ver toros',
  },
};
