export const more = {
  supplier: 'Supplier',
  tools: 'Tools',
  checkAgain: 'Check again',
  offline: {
    title: 'No connection',
    notice: 'No connection. Showing the copy saved {{date}}.',
  },
} as const;
