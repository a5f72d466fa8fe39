import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Listo',
  save: 'Guardar',
  delete: 'Eliminar',
  share: 'Compartir',
  undo: 'Deshacer',
  retry: 'Reintentar',
  clear: 'Borrar',
  loading: 'Cargando',
  moreActions: 'Más acciones',
  openSettings: 'Abrir ajustes',
  clearSearch: 'Borrar búsqueda',
  clearField: 'Borrar {{label}}',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que ingresó aquí no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  errors: {
    loadTitle: 'No se pudo abrir',
    loadMessage: 'Sus datos no cambiaron. Inténtelo de nuevo.',
    actionFailed: 'No se pudo completar. Inténtelo de nuevo.',
    diskFull:
      'El teléfono no tiene espacio y esto no se guardó. Libere espacio e inténtelo de nuevo.',
  },
  tabs: {
    bulls: 'Toros',
    favorites: 'Favoritos',
    planner: 'Planes',
    tanks: 'Termos',
    more: 'Más',
  },
};
