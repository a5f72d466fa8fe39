import type { compare as english } from '../en/compare';
import type { Translation } from '../translation';

export const compare: Translation<typeof english> = {
  title: 'Comparar',
  selectHint: 'Toque de 2 a 4 toros para comparar',
  selectSecondHint: 'Toque al menos un toro más',
  open: 'Comparar {{count}}',
  clear: 'Vaciar la comparación',
  full: 'Puede comparar hasta 4 toros. Quite uno primero.',
  replaceTitle: '¿Cuál toro reemplazar?',
  replaceSubtitle: 'Puede comparar hasta 4 toros.',
  add: 'Agregar un toro',
  remove: 'Quitar a {{name}}',
  share: 'Compartir comparación',
  breedSubtitle_one: '{{count, number}} toro {{breed}}',
  breedSubtitle_other: '{{count, number}} toros {{breed}}',
  needsSecondBull: 'Agregue otro toro para verlos lado a lado.',
  bestLegend: 'El mejor valor va en negrita. Las barras son el percentil.',
  mixedBreeds:
    'Las DEP de razas distintas no se comparan directamente, por eso no se marca el mejor valor.',
  best: 'el mejor',
  noTraits: 'El catálogo aún no tiene DEP de estos toros.',
  sharedRankLegend: 'Entre paréntesis: percentil de la raza.',
  sharedBestLegend: '★ marca el mejor valor.',
  empty: {
    title: 'No hay toros para comparar',
    message: 'Agregue de dos a cuatro toros para ver sus DEP e índices lado a lado.',
  },
};
