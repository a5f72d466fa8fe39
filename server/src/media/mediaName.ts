import { createHash } from 'node:crypto';

const CONTENT_TYPES = {
  webp: 'image/webp',
  jpg: 'image/jpeg',
  png: 'image/png',
  mp4: 'video/mp4',
  m4v: 'video/mp4',
  mov: 'video/quicktime',
  webm: 'video/webm',
} as const;
export type MediaExtension = keyof typeof CONTENT_TYPES;

const HASH_LENGTH = 16;
const MEDIA_NAME_PATTERN = new RegExp(
  `^[0-9a-f]{${HASH_LENGTH}}\\.(${Object.keys(CONTENT_TYPES).join('|')})$`,
);

/** Names a file by its content, so the file at a given URL never changes. */
export function createMediaName(content: Uint8Array, extension: MediaExtension): string {
  const hash = createHash('sha256').update(content).digest('hex');
  return `${hash.slice(0, HASH_LENGTH)}.${extension}`;
}

/** Returns undefined when `name` is not in the format of `createMediaName`. */
export function parseMediaExtension(name: string): MediaExtension | undefined {
  return MEDIA_NAME_PATTERN.exec(name)?.[1] as MediaExtension | undefined;
}

export function getContentType(extension: MediaExtension): string {
  return CONTENT_TYPES[extension];
}
