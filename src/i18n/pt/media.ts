import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  availableOnline: 'Disponível on-line',
  loadFailed: 'Não carregou',
  offlineNotice: 'Sem conexão. Mostrando as fotos salvas neste celular.',
  failed: 'O download falhou. Confira a conexão e tente de novo.',
  photo: 'Foto {{position}} de {{total}}',
  progenyPhoto: 'Foto da progênie {{position}} de {{total}}',
  progeny: 'Progênie',
  videos: 'Vídeos',
  video: 'Vídeo {{position}}',
  tapToPlay: 'Toque para assistir',
  player: {
    offlineMessage: 'Conecte-se à internet para assistir a este vídeo.',
    failedTitle: 'O vídeo não abriu',
    failedMessage: 'O sinal pode estar fraco. Tente de novo ou assista no navegador.',
    openInBrowser: 'Abrir no navegador',
  },
  share: {
    summary: 'Resumo',
    summaryHint: 'Genealogia, DEPs e índices em texto',
    picture: 'Foto',
    pictureAction: 'Compartilhar foto',
    videoAction: 'Compartilhar vídeo',
    preparing: { picture: 'Preparando a foto', video: 'Preparando o vídeo' },
    downloading: 'Baixando',
    progress: '{{written}} de {{total}}',
    connect: {
      picture: 'Esta foto não está salva neste celular. Conecte-se para compartilhá-la.',
      video: 'Conecte-se para compartilhar este vídeo.',
    },
  },
  offline: {
    title: 'Fotos sem conexão',
    stored: 'Neste celular',
    size: 'Espaço usado',
    countOfTotal: '{{doneCount, number}} de {{totalCount, number}}',
    explanation:
      'As miniaturas e as fotos dos seus favoritos e das últimas notícias são salvas automaticamente no Wi-Fi.',
    download: 'Baixar fotos agora',
    downloading: 'Baixando fotos',
    connect: 'Conecte-se para baixar as fotos que faltam.',
    complete: 'Todas as fotos estão salvas.',
    incomplete_one: 'Não foi possível baixar {{count, number}} foto. Tente mais tarde.',
    incomplete_other: 'Não foi possível baixar {{count, number}} fotos. Tente mais tarde.',
  },
};
