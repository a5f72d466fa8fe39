export const recovery = {
  restart: 'Restart Sirebook',
  shareDetails: 'Share the error details',
  crash: {
    title: 'Something went wrong',
    message: 'Your saved favorites, plans and tanks are safe. Restart to continue.',
  },
  corrupt: {
    title: 'Your data could not be read',
    message:
      'The file with your favorites, plans and tanks is damaged. Sirebook keeps it on this phone. You can restore a backup or start with no data.',
  },
  diskFull: {
    title: 'Your phone is out of storage',
    message: 'Sirebook needs a little room to open. Nothing was lost. Free some space and restart.',
  },
  newerVersion: {
    title: 'Update Sirebook',
    message:
      'Your data was saved by a newer version. It is safe, and opens once you update the app.',
  },
  restore: 'Restore from a backup',
  startEmpty: 'Start with no data',
  archiveFailed: 'The damaged file could not be set aside. Restart and try again.',
  catalogReset: {
    title: 'Download the catalog again',
    message: 'The copy on this phone was damaged. Your favorites, plans and tanks are safe.',
  },
} as const;
