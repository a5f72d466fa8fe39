import type { searches as english } from '../en/searches';
import type { Translation } from '../translation';

export const searches: Translation<typeof english> = {
  title: 'Buscas salvas',
  count_one: '{{count, number}} busca',
  count_other: '{{count, number}} buscas',
  save: 'Salvar busca',
  saveShort: 'Salvar',
  saved: '“{{name}}” foi salva',
  savedOn: 'Salva em {{date}}',
  name: 'Nome',
  namePlaceholder: 'Touros para novilhas',
  nameError: 'Digite um nome de 1 a {{maxLength}} caracteres.',
  allBulls: 'Todos os touros',
  bullUnit_zero: 'touros',
  bullUnit_one: 'touro',
  bullUnit_other: 'touros',
  rename: 'Renomear',
  renameTitle: 'Renomear busca',
  actions: 'Renomear ou excluir {{name}}',
  deleted: '“{{name}}” foi excluída',
  missingTraits: {
    note: 'Fora do catálogo: {{traits}}',
    title: 'Buscar sem esse dado?',
    message:
      'O catálogo não tem mais {{traits}}. O restante de “{{name}}” ainda funciona, mas pode listar touros que antes ficavam de fora.',
    confirm: 'Aplicar o restante',
  },
  empty: {
    title: 'Nenhuma busca salva ainda',
    message: 'Filtre os touros e toque em Salvar. Um toque repete a busca a cada novo catálogo.',
    action: 'Ver touros',
  },
};
