export const more = {
  supplier: 'Supplier',
  tools: 'Tools',
  gestation: 'Gestation calculator',
  checkAgain: 'Check again',
  offline: {
    title: 'No connection',
    notice: 'No connection. Last updated {{date}}.',
  },
} as const;
