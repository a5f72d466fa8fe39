export const settings = {
  title: 'Settings',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  catalog: 'Catalog',
  version: 'Version',
  published: 'Published',
  downloaded: 'Downloaded',
} as const;
