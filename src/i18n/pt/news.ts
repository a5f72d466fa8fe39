import type { news as english } from '../en/news';
import type { Translation } from '../translation';

export const news: Translation<typeof english> = {
  title: 'Notícias',
  subtitle: 'Do seu fornecedor',
  latest: 'Última notícia · {{date}}',
  unread: 'Nova',
  unreadCount_one: '{{count, number}} nova',
  unreadCount_other: '{{count, number}} novas',
  markAllRead: 'Marcar todas como lidas',
  sharePicture: 'Compartilhar foto',
  inEnglish: 'Em inglês',
  showAll: 'Ver todas as notícias',
  offline: 'Conecte-se para carregar as notícias. Depois elas ficam neste celular.',
  itemOffline: 'Esta notícia ainda não está no seu celular. Conecte-se para ler.',
  empty: {
    title: 'Ainda não há notícias',
    message: 'Novos touros, leilões e dicas do seu fornecedor aparecerão aqui.',
  },
  deleted: {
    title: 'Esta notícia foi removida',
    message: 'Seu fornecedor a tirou do ar.',
  },
};
