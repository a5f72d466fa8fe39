import type { NewsDraft } from '@/server/src/admin/schemas';

import { getPictureUrl } from './mediaNames';

interface SampleNewsItem {
  ageDays: number;
  imageUrl: string | null;
  translations: NewsDraft['translations'];
}

/** Oldest first. One item has no image, and one is in English only. */
export const SAMPLE_NEWS: SampleNewsItem[] = [
  {
    ageDays: 47,
    imageUrl: getPictureUrl('bull', 'hereford', 2),
    translations: {
      en: {
        title: 'AI school registration is open',
        body: 'Our three-day AI school covers heat detection, semen handling and insemination, with time at the chute every day.\n\nClasses are limited to twelve people. Ask your representative for the date nearest you.',
      },
    },
  },
  {
    ageDays: 30,
    imageUrl: null,
    translations: {
      en: {
        title: 'Check your nitrogen before breeding season',
        body: 'A tank that has sat in the barn since fall may be lower than you think. Measure the level with a stick, write it down, and check it every week during breeding.\n\nFrost on the outside of the tank means the vacuum has failed. Move the semen to another tank right away.',
      },
      es: {
        title: 'Revise el nitrógeno antes de la temporada de servicio',
        body: 'Un termo que pasó meses en el galpón puede tener menos nitrógeno del que cree. Mida el nivel con la regla, anótelo y revíselo cada semana durante el servicio.\n\nLa escarcha por fuera del termo indica que perdió el vacío. Pase el semen a otro termo de inmediato.',
      },
      pt: {
        title: 'Confira o nitrogênio antes da estação de monta',
        body: 'Um botijão parado há meses pode ter menos nitrogênio do que você imagina. Meça o nível com a régua, anote e confira toda semana durante a estação.\n\nGelo do lado de fora indica que o botijão perdeu o vácuo. Transfira o sêmen para outro botijão imediatamente.',
      },
    },
  },
  {
    ageDays: 16,
    imageUrl: getPictureUrl('calf', 'red-angus', 1),
    translations: {
      en: {
        title: 'Choosing a bull for first-calf heifers',
        body: 'Start with calving ease direct. It already accounts for birth weight, and it predicts what you care about: calves born without help.\n\nThen look at accuracy. A proven bull is less likely to surprise you at calving.',
      },
      es: {
        title: 'Cómo elegir un toro para vaquillas',
        body: 'Empiece por la facilidad de parto directa. Ya considera el peso al nacer y predice lo que importa: crías que nacen sin ayuda.\n\nLuego mire la exactitud. Un toro probado da menos sorpresas en la parición.',
      },
      pt: {
        title: 'Como escolher um touro para novilhas',
        body: 'Comece pela facilidade de parto direta. Ela já considera o peso ao nascer e prevê o que importa: bezerros que nascem sem ajuda.\n\nDepois veja a acurácia. Um touro provado traz menos surpresas na parição.',
      },
    },
  },
  {
    ageDays: 7,
    imageUrl: getPictureUrl('bull', 'brangus', 3),
    translations: {
      en: {
        title: 'Río Seco Relámpago joins the lineup',
        body: 'Río Seco Relámpago (99BN305) is our newest Brangus sire. He was raised on grass in South Texas and is sound, slick and quiet.\n\nSemen is available now. Ask your representative about delivery.',
      },
      es: {
        title: 'Río Seco Relámpago se suma al catálogo',
        body: 'Río Seco Relámpago (99BN305) es nuestro nuevo toro Brangus. Se crió a pasto en el sur de Texas y es manso, de pelo fino y buenos aplomos.\n\nYa hay semen disponible. Consulte la entrega con su representante.',
      },
      pt: {
        title: 'Río Seco Relámpago entra na bateria',
        body: 'Río Seco Relámpago (99BN305) é o nosso novo touro Brangus. Foi criado a pasto no sul do Texas e é manso, de pelo curto e bons aprumos.\n\nO sêmen já está disponível. Consulte a entrega com o seu representante.',
      },
    },
  },
  {
    ageDays: 1,
    imageUrl: getPictureUrl('bull', 'angus', 1),
    translations: {
      en: {
        title: 'Landmark calves top the fall weaning reports',
        body: 'Calves by Cedar Rim Landmark (99AN1482) came easily and weaned heavy in every cooperating herd. He now ranks near the top of the breed for both calving ease and growth.\n\nNew progeny photos are on his page. Order early for spring breeding.',
      },
      es: {
        title: 'Las crías de Landmark lideran los destetes',
        body: 'Las crías de Cedar Rim Landmark (99AN1482) nacieron con facilidad y se destetaron pesadas en todos los hatos de prueba. Ya figura entre los mejores de la raza en facilidad de parto y crecimiento.\n\nHay nuevas fotos de su progenie en su ficha. Haga su pedido con tiempo.',
      },
      pt: {
        title: 'Filhos de Landmark lideram a desmama',
        body: 'Os filhos de Cedar Rim Landmark (99AN1482) nasceram com facilidade e desmamaram pesados em todos os rebanhos de teste. Ele já está entre os melhores da raça em facilidade de parto e crescimento.\n\nHá novas fotos da progênie na ficha dele. Faça o seu pedido com antecedência.',
      },
    },
  },
];
