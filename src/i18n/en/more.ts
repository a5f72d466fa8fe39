export const more = {
  tools: 'Tools',
} as const;
