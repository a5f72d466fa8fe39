import type { filters as english } from '../en/filters';
import type { Translation } from '../translation';

export const filters: Translation<typeof english> = {
  title: 'Filtrar',
  button_one: 'Filtrar, {{count, number}} activo',
  button_other: 'Filtrar, {{count, number}} activos',
  query: 'Buscando “{{query}}”',
  clearFilters: 'Quitar filtros',
  breeds: 'Razas',
  ranges: 'Rangos',
  rangesHint: 'Elija un rasgo para fijar sus límites.',
  traitCount_one: '{{count, number}} rasgo',
  traitCount_other: '{{count, number}} rasgos',
  onHand: {
    title: 'Solo toros en existencia',
    subtitle_one: '{{count, number}} toro tiene pajillas en sus termos',
    subtitle_other: '{{count, number}} toros tienen pajillas en sus termos',
    none: 'Aún no hay toros del catálogo en sus termos',
    summary: 'En existencia',
  },
  bounds: {
    min: 'Mín.',
    max: 'Máx.',
  },
  boundLabels: {
    min: 'Mínimo de {{trait}}',
    max: 'Máximo de {{trait}}',
  },
  anyValue: 'Libre',
  topOfBreed: 'Top de la raza',
  removeRange: 'Quitar {{trait}}',
  histogram: 'Los valores van de {{min}} a {{max}}',
  noValues: 'Ningún toro de las razas elegidas tiene este rasgo.',
  between: '{{min}} a {{max}}',
  inTopPercent: 'top {{percentile}}%',
  errors: {
    invalidNumber: 'Escriba un número, como -1.2',
    minExceedsMax: 'El mínimo no debe superar el máximo',
    tooNarrow: 'Ningún valor cabe entre estos límites. Use menos decimales.',
  },
  apply: 'Aplicar',
  applyCount_zero: 'Aplicar · 0 toros',
  applyCount_one: 'Aplicar · {{count, number}} toro',
  applyCount_other: 'Aplicar · {{count, number}} toros',
  missingValues_one: '{{count, number}} toro omitido por falta de dato',
  missingValues_other: '{{count, number}} toros omitidos por falta de dato',
  noMatches: {
    checkSpelling: 'Revise la ortografía o pruebe con parte del nombre o del código.',
    message: 'Este filtro es el que más descarta: {{criterion}}',
    remove: 'Quitarlo',
    removeCount_one: 'Quitarlo · {{count, number}} toro',
    removeCount_other: 'Quitarlo · {{count, number}} toros',
  },
  units: {
    title: 'Unidades',
    names: {
      us: 'EE. UU.',
      metric: 'Métricas',
    },
    hints: {
      us: 'Libras, pulgadas y millas.',
      metric:
        'Kilogramos, centímetros y kilómetros. Los índices en dólares y los percentiles no cambian.',
    },
  },
  unitSymbols: {
    'lb/day': 'lb/día',
    'kg/day': 'kg/día',
    in: 'pulg',
    'sq in': 'pulg²',
    'Mcal/month': 'Mcal/mes',
  },
};
