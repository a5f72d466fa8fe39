import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  language: 'Idioma',
  theme: 'Tema',
  themes: {
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  catalog: 'Catálogo',
  version: 'Versión',
  published: 'Publicado',
  downloaded: 'Descargado',
  notifications: {
    title: 'Notificaciones',
    news: 'Noticias del proveedor',
    newsHint: 'Nuevos toros, remates y consejos',
    data: 'Actualizaciones del catálogo',
    dataHint: 'Cuando haya datos genéticos nuevos',
    awaitingCatalog: 'Las notificaciones comienzan tras la primera descarga del catálogo.',
    noToken: 'Este teléfono no recibe notificaciones. Las noticias se cargan al abrirlas.',
    unavailable: 'No se pudieron activar las notificaciones en este teléfono. Inténtelo más tarde.',
    enable: 'Activar',
    failed: 'Guardado en este teléfono. Sus preferencias se aplicarán cuando haya conexión.',
  },
};
