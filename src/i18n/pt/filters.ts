import type { filters as english } from '../en/filters';
import type { Translation } from '../translation';

export const filters: Translation<typeof english> = {
  title: 'Filtrar',
  button_one: 'Filtrar, {{count, number}} ativo',
  button_other: 'Filtrar, {{count, number}} ativos',
  query: 'Buscando “{{query}}”',
  clearFilters: 'Limpar filtros',
  breeds: 'Raças',
  ranges: 'Faixas',
  rangesHint: 'Escolha uma característica para definir os limites.',
  traitCount_one: '{{count, number}} opção',
  traitCount_other: '{{count, number}} opções',
  onHand: {
    title: 'Só touros em estoque',
    subtitle_one: '{{count, number}} touro com palhetas nos seus botijões',
    subtitle_other: '{{count, number}} touros com palhetas nos seus botijões',
    none: 'Ainda não há touros do catálogo nos seus botijões',
    summary: 'Em estoque',
  },
  bounds: {
    min: 'Mín.',
    max: 'Máx.',
  },
  boundLabels: {
    min: 'Mínimo de {{trait}}',
    max: 'Máximo de {{trait}}',
  },
  anyValue: 'Livre',
  topOfBreed: 'Top da raça',
  removeRange: 'Remover {{trait}}',
  histogram: 'Os valores vão de {{min}} a {{max}}',
  noValues: 'Nenhum touro das raças escolhidas tem esta característica.',
  between: '{{min}} a {{max}}',
  inTopPercent: 'top {{percentile}}%',
  errors: {
    invalidNumber: 'Digite um número, como -1,2',
    minExceedsMax: 'O mínimo não pode ser maior que o máximo',
    tooNarrow: 'Nenhum valor cabe entre estes limites. Use menos casas decimais.',
  },
  apply: 'Aplicar',
  applyCount_zero: 'Aplicar · 0 touros',
  applyCount_one: 'Aplicar · {{count, number}} touro',
  applyCount_other: 'Aplicar · {{count, number}} touros',
  missingValues_one: '{{count, number}} touro de fora por falta de dado',
  missingValues_other: '{{count, number}} touros de fora por falta de dado',
  noMatches: {
    checkSpelling: 'Confira a grafia ou tente parte do nome ou do código.',
    message: 'Este filtro é o que mais exclui: {{criterion}}',
    remove: 'Remover',
    removeCount_one: 'Remover · {{count, number}} touro',
    removeCount_other: 'Remover · {{count, number}} touros',
  },
  units: {
    title: 'Unidades',
    names: {
      us: 'EUA',
      metric: 'Métricas',
    },
    hints: {
      us: 'Libras, polegadas e milhas.',
      metric: 'Quilos, centímetros e quilômetros. Índices em dólares e percentis não mudam.',
    },
  },
  unitSymbols: {
    'lb/day': 'lb/dia',
    'kg/day': 'kg/dia',
    in: 'pol',
    'sq in': 'pol²',
    'Mcal/month': 'Mcal/mês',
  },
};
