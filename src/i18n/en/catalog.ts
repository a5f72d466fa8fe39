export const catalog = {
  appName: 'Sirebook',
  firstRun: {
    headline: 'Every bull,\neven with no signal',
    summary: 'Download the catalog once. Search, compare and plan anywhere on the ranch.',
    restore: 'Restore',
    skip: 'Use the planner and tanks first',
  },
  missing: {
    title: 'No catalog yet',
    message: 'Download it once to search and sort every bull, even with no signal.',
  },
  download: 'Download catalog',
  offline: 'Connect to download the bull catalog',
  bullCount_one: '{{count, number}} bull',
  bullCount_other: '{{count, number}} bulls',
  connecting: 'Connecting',
  downloading_one: 'Downloading {{count, number}} bull',
  downloading_other: 'Downloading {{count, number}} bulls',
  installing: 'Saving to this phone',
  progressOfSize: '{{percent}}% of {{size}}',
  failures: {
    connection: 'The download did not finish. Check your signal and try again.',
    invalid: 'The catalog arrived incomplete, so it was not used. Please try again.',
    storage: 'The catalog could not be saved on this phone. Please try again.',
    diskFull: 'Your phone is out of storage. Free some space and try again.',
  },
  updateAvailable: 'New genetic data is available',
  update: 'Update',
  updateCatalog: 'Update catalog',
  installed: 'Catalog {{version}} is ready to use offline',
  installedWithoutFavorites_one:
    'Catalog {{version}} is ready. {{count, number}} of your favorites is no longer in it.',
  installedWithoutFavorites_other:
    'Catalog {{version}} is ready. {{count, number}} of your favorites are no longer in it.',
  checkForUpdate: 'Check for updates',
  upToDate: 'Your catalog is up to date',
  checkFailed: 'No connection to the catalog. Your saved copy still works.',
  status: {
    current: 'Catalog {{version}} · up to date',
    outdated: 'Catalog {{version}} · update available',
  },
} as const;
