import type { news as english } from '../en/news';
import type { Translation } from '../translation';

export const news: Translation<typeof english> = {
  title: 'Noticias',
  subtitle: 'De su proveedor',
  latest: 'Última noticia · {{date}}',
  unread: 'Nueva',
  unreadCount_one: '{{count, number}} nueva',
  unreadCount_other: '{{count, number}} nuevas',
  markAllRead: 'Marcar todas como leídas',
  sharePicture: 'Compartir foto',
  inEnglish: 'En inglés',
  showAll: 'Ver todas las noticias',
  offline: 'Conéctese para cargar las noticias. Después quedan en este teléfono.',
  itemOffline: 'Esta noticia aún no está en su teléfono. Conéctese para leerla.',
  empty: {
    title: 'Aún no hay noticias',
    message: 'Aquí aparecerán los nuevos toros, remates y consejos de su proveedor.',
  },
  deleted: {
    title: 'Esta noticia fue retirada',
    message: 'Su proveedor ya no la publica.',
  },
};
