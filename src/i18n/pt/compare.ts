import type { compare as english } from '../en/compare';
import type { Translation } from '../translation';

export const compare: Translation<typeof english> = {
  title: 'Comparar',
  selectHint: 'Toque em 2 a 4 touros para comparar',
  selectSecondHint: 'Toque em pelo menos mais um touro',
  open: 'Comparar {{count}}',
  clear: 'Limpar a comparação',
  full: 'Você pode comparar até 4 touros. Remova um primeiro.',
  replaceTitle: 'Substituir qual touro?',
  replaceSubtitle: 'Você pode comparar até 4 touros.',
  add: 'Adicionar um touro',
  remove: 'Remover {{name}}',
  share: 'Compartilhar comparação',
  breedSubtitle_one: '{{count, number}} touro {{breed}}',
  breedSubtitle_other: '{{count, number}} touros {{breed}}',
  needsSecondBull: 'Adicione outro touro para vê-los lado a lado.',
  bestLegend: 'O melhor valor fica em negrito. As barras são o Top %.',
  mixedBreeds:
    'DEPs de raças diferentes não se comparam diretamente, por isso o melhor valor não é marcado.',
  best: 'o melhor',
  noTraits: 'O catálogo ainda não tem DEPs destes touros.',
  sharedRankLegend: 'Entre parênteses: Top % na raça.',
  sharedBestLegend: '★ marca o melhor valor.',
  empty: {
    title: 'Nenhum touro para comparar',
    message: 'Adicione de dois a quatro touros para ver DEPs e índices lado a lado.',
  },
};
