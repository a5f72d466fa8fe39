export const breeding = {
  sires: 'Sires',
  assigned: '{{assigned, number}} of {{total, number}} head',
  overAssigned:
    'The sires add up to {{assigned, number}} head, but the plan has {{total, number}}.',
  noSires: 'Add the bulls you will use to see whether your tanks hold enough straws.',
  addSire: 'Add sire',
  headCount_one: '{{count, number}} head',
  headCount_other: '{{count, number}} head',
  needed_one: '{{count, number}} needed',
  needed_other: '{{count, number}} needed',
  onHand: '{{straws, number}} on hand',
  short_one: '{{count, number}} short',
  short_other: '{{count, number}} short',
  sexedApart: '{{straws, number}} sexed, counted apart',
  conventionalApart: '{{straws, number}} conventional, counted apart',
  sexedTiming: 'Sexed semen may need a different AI time. Check with your rep or veterinarian.',
  form: {
    editTitle: 'Edit sire',
    inTanks: 'Bulls in your tanks',
    headCount: 'Head to breed',
    headCountHint: 'One straw per head.',
    sexed: 'Sexed semen',
    sexedHint: 'Counts only this bull’s sexed straws',
    duplicate:
      'This bull is already in the plan with this type of semen. Change his head count instead.',
    remove: 'Remove from plan',
  },
  record: 'Record breeding',
  instructions:
    'Confirm the straws you used from each cane. They are subtracted from your tanks together.',
  noStraws: 'No straws of this bull are in your tanks.',
  addStraws: 'Add straws',
  notePlaceholder: 'Cow tags or technician',
  confirm_one: 'Use {{count, number}} straw',
  confirm_other: 'Use {{count, number}} straws',
  recorded_one: 'Breeding recorded: {{count, number}} straw used',
  recorded_other: 'Breeding recorded: {{count, number}} straws used',
  recordedOn: 'Breeding recorded {{date}}',
  otherPhone:
    'These straws are not in this phone’s tank history. Import the tank to subtract them.',
  repeat: {
    title: 'Breeding is already recorded',
    message:
      'Continue only if you bred more animals. Those straws are subtracted on top of the ones already recorded.',
    confirm: 'Record more',
  },
  undo: {
    title: 'Undo this breeding?',
    message:
      'Its straws go back to the canes they came from. A cane that was recounted since keeps its count.',
    recordOnly: 'It is removed from this plan. No tank on this phone changes.',
    confirm: 'Undo breeding',
  },
} as const;
