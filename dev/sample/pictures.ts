import path from 'node:path';
import sharp from 'sharp';

import type { SampleBreed } from './breedProfiles';

export type CalfCoat = 'red' | 'black' | 'cream' | 'gray';

const CALF_COATS: Partial<Record<SampleBreed, CalfCoat>> = {
  angus: 'black',
  simangus: 'black',
  brangus: 'black',
  charolais: 'cream',
  brahman: 'gray',
};

export function getLayerPath(name: string): string {
  return path.join(__dirname, 'layers', `${name}.webp`);
}

/** Odd variants face left. */
async function composePicture(animalLayerName: string, variantIndex: number): Promise<Buffer> {
  const { data, info } = await sharp(getLayerPath(animalLayerName))
    .flop(variantIndex % 2 === 1)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return sharp(getLayerPath(`backdrop-${variantIndex}`))
    .composite([{ input: data, raw }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

export function composeBullPicture(breed: SampleBreed, variantIndex: number): Promise<Buffer> {
  return composePicture(breed, variantIndex);
}

export function composeCalfPicture(sireBreed: SampleBreed, variantIndex: number): Promise<Buffer> {
  return composePicture(`calf-${CALF_COATS[sireBreed] ?? 'red'}`, variantIndex);
}
