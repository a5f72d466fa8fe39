export function buildBull(overrides = {}) {
  return {
    id: 'b1',
    code: '99AN1482',
    name: 'Cedar Ridge',
    regNumber: '19829294',
    breed: 'angus',
    sire: 'Cedar Bluff',
    dam: 'Ridge Lady',
    photoUrls: [],
    videoUrls: [],
    progenyPhotoUrls: [],
    gestationDays: null,
    ...overrides,
  };
}

export function buildTraitValue(overrides = {}) {
  return {
    bullId: 'b1',
    traitKey: 'WW',
    kind: 'epd',
    value: 79.5,
    accuracy: 0.62,
    percentile: 15,
    ...overrides,
  };
}

export function buildCatalogDraft(overrides = {}) {
  const labels = { en: 'Weaning weight' };
  return {
    bulls: [buildBull()],
    traitValues: [buildTraitValue()],
    traitDefs: [{ key: 'WW', kind: 'epd', labels, unit: 'lb', higherIsBetter: true, order: 1 }],
    ...overrides,
  };
}

export function buildNewsDraft(overrides = {}) {
  return {
    translations: {
      en: { title: 'Spring sires', body: 'Twelve new bulls.' },
      es: { title: 'Toros de primavera', body: 'Doce toros nuevos.' },
    },
    ...overrides,
  };
}

export function buildRegistration(overrides = {}) {
  return { token: 'fcm:token', lang: 'en', notifyNews: true, notifyData: true, ...overrides };
}
