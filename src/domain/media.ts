import type { Bull } from '@/contract/catalog';
import type { NewsItem } from '@/contract/news';

import { getThumbnailUrl } from './catalog';

export type MediaKind = 'picture' | 'video';

export interface MediaType {
  extension: string;
  mimeType: string;
}

/** The first type of a kind is assumed for a URL that has none of its extensions. */
const MEDIA_TYPES: Record<MediaKind, [MediaType, ...MediaType[]]> = {
  picture: [
    { extension: 'jpg', mimeType: 'image/jpeg' },
    { extension: 'png', mimeType: 'image/png' },
    { extension: 'webp', mimeType: 'image/webp' },
  ],
  video: [
    { extension: 'mp4', mimeType: 'video/mp4' },
    { extension: 'm4v', mimeType: 'video/x-m4v' },
    { extension: 'mov', mimeType: 'video/quicktime' },
    { extension: 'webm', mimeType: 'video/webm' },
  ],
};

const MAX_BASE_NAME_LENGTH = 64;
const MAX_NEWS_PICTURE_COUNT = 20;

function getUrlFileName(url: string): string {
  return url.replace(/[?#].*/, '').replace(/.*\//, '');
}

export function getMediaType(url: string, kind: MediaKind): MediaType {
  const fileName = getUrlFileName(url).toLowerCase();
  const mediaTypes = MEDIA_TYPES[kind];
  return mediaTypes.find(({ extension }) => fileName.endsWith(`.${extension}`)) ?? mediaTypes[0];
}

/** 32-bit FNV-1a. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** The hash separates URLs that differ only in their host, directory, query or letter case. */
function buildStoredPictureName(url: string): string {
  const baseName = getUrlFileName(url)
    .replace(/\.\w+$|[^\w-]/g, '')
    .slice(0, MAX_BASE_NAME_LENGTH);
  return `${baseName}-${hashText(url)}.${getMediaType(url, 'picture').extension}`;
}

// Each picture sync needs the name of every thumbnail, and each favorite starts a sync.
const storedNamesByUrl = new Map<string, string>();

export function getStoredPictureName(url: string): string {
  const name = storedNamesByUrl.get(url) ?? buildStoredPictureName(url);
  storedNamesByUrl.set(url, name);
  return name;
}

/**
 * Returns the URLs of every thumbnail, the favorites' photos and the latest news pictures, in that
 * order and without duplicates. `newsItems` is sorted newest first.
 */
export function getOfflinePictureUrls(
  bulls: Bull[],
  favoriteBulls: Bull[],
  newsItems: NewsItem[],
): string[] {
  return [
    ...new Set([
      ...bulls.flatMap((bull) => getThumbnailUrl(bull) ?? []),
      ...favoriteBulls.flatMap((bull) => [...bull.photoUrls, ...bull.progenyPhotoUrls]),
      ...newsItems.flatMap((item) => item.imageUrl ?? []).slice(0, MAX_NEWS_PICTURE_COUNT),
    ]),
  ];
}

export interface BullPhoto {
  url: string;
  /** A smaller copy, which is stored for every bull. */
  previewUrl?: string;
  isProgeny: boolean;
}

/** Returns the bull's own photos, then those of his progeny. */
export function getBullPhotos(bull: Bull): BullPhoto[] {
  return [
    ...bull.photoUrls.map((url, index) => ({
      url,
      previewUrl: index === 0 ? bull.thumbnailUrl : undefined,
      isProgeny: false,
    })),
    ...bull.progenyPhotoUrls.map((url) => ({ url, isProgeny: true })),
  ];
}
