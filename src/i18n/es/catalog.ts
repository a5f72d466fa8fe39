import type { catalog as english } from '../en/catalog';
import type { Translation } from '../translation';

export const catalog: Translation<typeof english> = {
  appName: 'Sirebook',
  firstRun: {
    headline: 'Todos los toros,\naun sin señal',
    summary:
      'Descargue el catálogo una vez. Busque, compare y planifique en cualquier lugar del campo.',
    restore: 'Restaurar',
    skip: 'Empezar con planes y termos',
  },
  missing: {
    title: 'Aún no hay catálogo',
    message: 'Descárguelo una vez para buscar y ordenar todos los toros, aun sin señal.',
  },
  download: 'Descargar catálogo',
  offline: 'Conéctese para descargar el catálogo de toros',
  bullCount_one: '{{count, number}} toro',
  bullCount_other: '{{count, number}} toros',
  connecting: 'Conectando',
  downloading_one: 'Descargando {{count, number}} toro',
  downloading_other: 'Descargando {{count, number}} toros',
  installing: 'Guardando en el teléfono',
  progressOfSize: '{{percent}}% de {{size}}',
  failures: {
    connection: 'La descarga no terminó. Revise la señal e inténtelo de nuevo.',
    invalid: 'El catálogo llegó incompleto y no se usó. Inténtelo de nuevo.',
    storage: 'No se pudo guardar el catálogo en el teléfono. Inténtelo de nuevo.',
    diskFull: 'El teléfono no tiene espacio. Libere espacio e inténtelo de nuevo.',
  },
  updateAvailable: 'Hay nuevos datos genéticos',
  update: 'Actualizar',
  updateCatalog: 'Actualizar catálogo',
  installed: 'Catálogo {{version}} listo para usar sin señal',
  installedWithoutFavorites_one:
    'Catálogo {{version}} listo. {{count, number}} de sus favoritos ya no está en él.',
  installedWithoutFavorites_other:
    'Catálogo {{version}} listo. {{count, number}} de sus favoritos ya no están en él.',
  checkForUpdate: 'Buscar actualizaciones',
  upToDate: 'Su catálogo está al día',
  checkFailed: 'Sin conexión con el catálogo. Su copia guardada sigue funcionando.',
  status: {
    current: 'Catálogo {{version}} · al día',
    outdated: 'Catálogo {{version}} · hay actualización',
  },
};
