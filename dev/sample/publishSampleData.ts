import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { AdminClient } from '@/server/src/admin/client';
import { createFullPicture, createThumbnail } from '@/server/src/publisher/media/pictures';

import { BREED_PROFILES, type SampleBreed } from './breedProfiles';
import { generateCatalog } from './catalog';
import {
  BULL_VARIANT_COUNT,
  CALF_VARIANT_COUNT,
  getPictureUrl,
  SAMPLE_VIDEO_URL,
} from './mediaNames';
import { SAMPLE_NEWS } from './news';
import { composeBullPicture, composeCalfPicture } from './pictures';
import { SAMPLE_REPS } from './reps';

const SAMPLE_CATALOG_OPTIONS = { seed: 1, bullCount: 312 };
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Resolves to a function that maps each placeholder URL to the URL of the uploaded file. */
async function uploadSampleMedia(client: AdminClient): Promise<(url: string) => string> {
  const uploadedUrls = new Map<string, string>();

  async function uploadBreedPictures(breed: SampleBreed): Promise<void> {
    for (let index = 0; index < BULL_VARIANT_COUNT; index += 1) {
      const source = await composeBullPicture(breed, index);
      const pictureUrl = await client.uploadMedia(await createFullPicture(source), 'jpg');
      const thumbnailUrl = await client.uploadMedia(await createThumbnail(source), 'webp');
      uploadedUrls.set(getPictureUrl('bull', breed, index), pictureUrl);
      uploadedUrls.set(getPictureUrl('thumbnail', breed, index), thumbnailUrl);
    }
    for (let index = 0; index < CALF_VARIANT_COUNT; index += 1) {
      const picture = await createFullPicture(await composeCalfPicture(breed, index));
      const pictureUrl = await client.uploadMedia(picture, 'jpg');
      uploadedUrls.set(getPictureUrl('calf', breed, index), pictureUrl);
    }
  }

  await Promise.all((Object.keys(BREED_PROFILES) as SampleBreed[]).map(uploadBreedPictures));
  const video = await readFile(path.join(__dirname, 'video.mp4'));
  uploadedUrls.set(SAMPLE_VIDEO_URL, await client.uploadMedia(video, 'mp4'));
  return (url) => uploadedUrls.get(url) ?? url;
}

/** Publishes the sample catalog with its media, the sample news and the sample reps. */
export async function publishSampleData(client: AdminClient): Promise<void> {
  const resolveUrl = await uploadSampleMedia(client);

  await client.replaceReps(SAMPLE_REPS);
  for (const { ageDays, imageUrl, translations } of SAMPLE_NEWS) {
    await client.publishNews({
      translations,
      imageUrl: imageUrl && resolveUrl(imageUrl),
      publishedAt: new Date(Date.now() - ageDays * MILLISECONDS_PER_DAY).toISOString(),
    });
  }

  const catalog = generateCatalog(SAMPLE_CATALOG_OPTIONS);
  const bulls = catalog.bulls.map((bull) => ({
    ...bull,
    photoUrls: bull.photoUrls.map(resolveUrl),
    videoUrls: bull.videoUrls.map(resolveUrl),
    progenyPhotoUrls: bull.progenyPhotoUrls.map(resolveUrl),
    thumbnailUrl: bull.thumbnailUrl && resolveUrl(bull.thumbnailUrl),
  }));
  const current = (await client.listCatalogs()).find(({ isCurrent }) => isCurrent);
  await client.publishCatalog({ ...catalog, bulls }, current?.version ?? null);
}
