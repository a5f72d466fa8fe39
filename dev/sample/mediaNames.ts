import type { SampleBreed } from './breedProfiles';

/** Pictures of each breed. The pool is bounded, so rasterizing it takes seconds at any bullCount. */
export const BULL_VARIANT_COUNT = 4;
export const CALF_VARIANT_COUNT = 2;

export const SAMPLE_VIDEO_URL = '/media/sample-video.mp4';

export type PictureKind = 'bull' | 'thumbnail' | 'calf';

/** A placeholder that `publishSampleData` replaces with the URL of the uploaded picture. */
export function getPictureUrl(kind: PictureKind, breed: SampleBreed, variantIndex: number): string {
  return `/media/sample-${breed}-${kind}-${variantIndex}.${kind === 'thumbnail' ? 'webp' : 'jpg'}`;
}
