export const news = {
  title: 'News',
  subtitle: 'From your supplier',
  latest: 'Latest news · {{date}}',
  unread: 'New',
  unreadCount_one: '{{count, number}} new',
  unreadCount_other: '{{count, number}} new',
  markAllRead: 'Mark all as read',
  sharePicture: 'Share picture',
  inEnglish: 'In English',
  showAll: 'See all news',
  offline: 'Connect to load the news. After that it stays on this phone.',
  itemOffline: 'This story is not on your phone yet. Connect to read it.',
  empty: {
    title: 'No news yet',
    message: 'New sires, sale dates and breeding tips from your supplier will appear here.',
  },
  deleted: {
    title: 'This story was removed',
    message: 'Your supplier has taken it down.',
  },
} as const;
