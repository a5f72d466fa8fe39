import type { recovery as english } from '../en/recovery';
import type { Translation } from '../translation';

export const recovery: Translation<typeof english> = {
  restart: 'Reiniciar Sirebook',
  shareDetails: 'Compartir los detalles del error',
  crash: {
    title: 'Algo salió mal',
    message: 'Sus favoritos, planes y termos guardados están a salvo. Reinicie para continuar.',
  },
  corrupt: {
    title: 'No se pudieron leer sus datos',
    message:
      'El archivo con sus favoritos, planes y termos está dañado. Sirebook lo conserva en este teléfono. Puede restaurar un respaldo o empezar sin datos.',
  },
  diskFull: {
    title: 'El teléfono no tiene espacio',
    message:
      'Sirebook necesita un poco de espacio para abrir. No se perdió nada. Libere espacio y reinicie.',
  },
  newerVersion: {
    title: 'Actualice Sirebook',
    message:
      'Sus datos se guardaron con una versión más nueva. Están a salvo y se abrirán al actualizar la aplicación.',
  },
  restore: 'Restaurar un respaldo',
  startEmpty: 'Empezar sin datos',
  archiveFailed: 'No se pudo apartar el archivo dañado. Reinicie e inténtelo de nuevo.',
  catalogReset: {
    title: 'Descargue el catálogo de nuevo',
    message:
      'La copia de este teléfono estaba dañada. Sus favoritos, planes y termos están a salvo.',
  },
};
