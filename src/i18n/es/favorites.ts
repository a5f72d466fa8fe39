import type { favorites as english } from '../en/favorites';
import type { Translation } from '../translation';

export const favorites: Translation<typeof english> = {
  favorite: 'Favorito',
  add: 'Agregar a favoritos',
  remove: 'Quitar de favoritos',
  catalogMissing: 'Descargue el catálogo para ver este toro.',
  empty: {
    title: 'Aún no hay favoritos',
    message: 'Toque el corazón de un toro para tenerlo aquí, con sus fotos para usar sin conexión.',
    action: 'Ver toros',
  },
  removal: {
    title: '¿Quitar a {{name}}?',
    noteMessage: 'También se borrará su nota sobre este toro.',
    missingMessage: 'No está en el catálogo, así que no podrá agregarlo de nuevo.',
    confirm: 'Quitar',
  },
  note: {
    title: 'Nota privada',
    add: 'Agregar una nota privada',
    label: 'Nota',
    placeholder: 'Por ejemplo: usar en vaquillas de primer parto',
    hint: 'Nunca se incluye al compartir un toro.',
  },
};
