import type { CatalogDraft } from '../admin/schemas';

export function listMediaUrls({ bulls }: CatalogDraft): string[] {
  return bulls.flatMap((bull) => [
    ...bull.photoUrls,
    ...bull.videoUrls,
    ...bull.progenyPhotoUrls,
    ...(bull.thumbnailUrl ? [bull.thumbnailUrl] : []),
  ]);
}
