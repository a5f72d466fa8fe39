export const favorites = {
  favorite: 'Favorite',
  add: 'Add to favorites',
  remove: 'Remove from favorites',
  catalogMissing: 'Download the catalog to see this bull.',
  empty: {
    title: 'No favorites yet',
    message: 'Tap the heart on a bull to keep him here, with his photos saved for offline use.',
    action: 'Browse bulls',
  },
  removal: {
    title: 'Remove {{name}}?',
    noteMessage: 'Your note about this bull will be deleted too.',
    missingMessage: 'He is not in the catalog, so you cannot add him again.',
    confirm: 'Remove',
  },
  note: {
    title: 'Private note',
    add: 'Add a private note',
    label: 'Note',
    placeholder: 'For example: use on first-calf heifers',
    hint: 'Never included when you share a bull.',
  },
} as const;
