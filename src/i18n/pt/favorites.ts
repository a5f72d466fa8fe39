import type { favorites as english } from '../en/favorites';
import type { Translation } from '../translation';

export const favorites: Translation<typeof english> = {
  favorite: 'Favorito',
  add: 'Adicionar aos favoritos',
  remove: 'Remover dos favoritos',
  catalogMissing: 'Baixe o catálogo para ver este touro.',
  empty: {
    title: 'Nenhum favorito ainda',
    message:
      'Toque no coração de um touro para guardá-lo aqui, com as fotos para usar sem conexão.',
    action: 'Ver touros',
  },
  removal: {
    title: 'Remover {{name}}?',
    noteMessage: 'Sua anotação sobre este touro também será apagada.',
    missingMessage: 'Ele não está no catálogo, então não será possível adicioná-lo de novo.',
    confirm: 'Remover',
  },
  note: {
    title: 'Anotação particular',
    add: 'Adicionar anotação particular',
    label: 'Anotação',
    placeholder: 'Por exemplo: usar em novilhas de primeira cria',
    hint: 'Nunca é incluída ao compartilhar um touro.',
  },
};
