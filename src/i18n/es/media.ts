import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  availableOnline: 'Disponible con conexión',
  loadFailed: 'No se pudo cargar',
  offlineNotice: 'Sin conexión. Se muestran las fotos guardadas en este teléfono.',
  failed: 'La descarga falló. Revise su conexión e inténtelo de nuevo.',
  photo: 'Foto {{position}} de {{total}}',
  progenyPhoto: 'Foto de progenie {{position}} de {{total}}',
  progeny: 'Progenie',
  videos: 'Videos',
  video: 'Video {{position}}',
  tapToPlay: 'Toque para reproducir',
  player: {
    offlineMessage: 'Conéctese a internet para ver este video.',
    failedTitle: 'El video no se reprodujo',
    failedMessage: 'Puede que la señal sea débil. Inténtelo de nuevo o véalo en el navegador.',
    openInBrowser: 'Abrir en el navegador',
  },
  share: {
    summary: 'Resumen',
    summaryHint: 'Pedigrí, DEP e índices como texto',
    picture: 'Foto',
    pictureAction: 'Compartir foto',
    videoAction: 'Compartir video',
    preparing: { picture: 'Preparando la foto', video: 'Preparando el video' },
    downloading: 'Descargando',
    progress: '{{written}} de {{total}}',
    connect: {
      picture: 'Esta foto no está guardada en este teléfono. Conéctese para compartirla.',
      video: 'Conéctese para compartir este video.',
    },
  },
  offline: {
    title: 'Fotos sin conexión',
    stored: 'En este teléfono',
    size: 'Espacio usado',
    countOfTotal: '{{doneCount, number}} de {{totalCount, number}}',
    explanation:
      'Las miniaturas y las fotos de sus favoritos y de las últimas noticias se guardan solas con Wi-Fi.',
    download: 'Descargar fotos ahora',
    downloading: 'Descargando fotos',
    connect: 'Conéctese para descargar las fotos que faltan.',
    complete: 'Todas las fotos están guardadas.',
    incomplete_one: 'No se pudo descargar {{count, number}} foto. Inténtelo más tarde.',
    incomplete_other: 'No se pudieron descargar {{count, number}} fotos. Inténtelo más tarde.',
  },
};
