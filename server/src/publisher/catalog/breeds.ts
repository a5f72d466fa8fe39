import type { Breed } from '@/contract/breeds';

import { createLabelLookup } from '../input/text';

/** Names, and the two-letter codes of NAAB and of breed compositions. */
export const findBreedByName = createLabelLookup<Breed>({
  angus: ['AN', 'Black Angus', 'Aberdeen Angus', 'Angus Negro', 'Angus Preto'],
  'red-angus': ['AR', 'RA', 'Angus Rojo', 'Angus Colorado', 'Angus Vermelho'],
  simmental: ['SM', 'Simental', 'Fleckvieh', 'Black Simmental', 'Red Simmental'],
  simangus: ['SimAngus HT', 'Red SimAngus'],
  hereford: ['HP', 'HH', 'HE', 'Polled Hereford', 'Horned Hereford'],
  charolais: ['CH', 'Charolês', 'Charolés'],
  brahman: ['BR', 'Red Brahman', 'Gray Brahman', 'Brahman Rojo', 'Brahman Gris'],
  brangus: ['BN', 'Red Brangus', 'Brangus Rojo', 'Brangus Negro'],
  gelbvieh: ['GV'],
  limousin: ['LM', 'Limousine', 'Limusín'],
  // prettier-ignore
  other: [
    'Otra', 'Outra', 'Akaushi', 'Balancer', 'Beefmaster', 'Braford', 'Braunvieh', 'Chianina',
    'Composite', 'Crossbred', 'Lim-Flex', 'Maine-Anjou', 'Nelore', 'Nellore', 'Salers',
    'Santa Gertrudis', 'Senepol', 'Shorthorn', 'Simbrah', 'Wagyu',
  ],
});

/** One part of a composition: `PB SM` (purebred), `5/8 SM` or `50% SM`. */
const PART_PATTERN = /(?:PB|FB|(\d+)\/(\d+)|([\d.]+)%)\s*([A-Z]{2})\b[\s,]*/g;
const PUREBRED_SHARE = 7 / 8;

function parseComposition(text: string): Breed | undefined {
  if (text === '' || text.replace(PART_PATTERN, '') !== '') return undefined;
  const shares = new Map<Breed, number>();
  for (const [, numerator, denominator, percent, code] of text.matchAll(PART_PATTERN)) {
    const breed = findBreedByName(code!) ?? 'other';
    const share = percent
      ? Number(percent) / 100
      : Number(numerator ?? 1) / Number(denominator ?? 1);
    shares.set(breed, (shares.get(breed) ?? 0) + share);
  }

  const purebred = [...shares].find(([, share]) => share >= PUREBRED_SHARE);
  if (purebred) return purebred[0];
  // A SimAngus is at least 1/8 of each breed, and at least 3/4 of both together.
  const simmentalShare = shares.get('simmental') ?? 0;
  const angusShare = (shares.get('angus') ?? 0) + (shares.get('red-angus') ?? 0);
  const isSimAngus =
    Math.min(simmentalShare, angusShare) >= 1 / 8 && simmentalShare + angusShare >= 3 / 4;
  return isSimAngus ? 'simangus' : 'other';
}

/** Reads a breed's name, code or composition. Returns undefined for any other text. */
export function parseBreed(text: string): Breed | undefined {
  return findBreedByName(text) ?? parseComposition(text.toUpperCase());
}
