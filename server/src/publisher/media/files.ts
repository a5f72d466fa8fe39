import path from 'node:path';

import type { MediaExtension } from '../../media/mediaName';
import { readInputFile } from '../input/files';
import { InputError } from '../report';
import { createFullPicture, createThumbnail } from './pictures';

/** A local file in the form that is uploaded. It loads on demand, so memory stays bounded. */
export interface MediaFile {
  extension: MediaExtension;
  loadContent(): Promise<Buffer>;
}

/** The containers that both iOS and Android play. */
const VIDEO_EXTENSIONS: MediaExtension[] = ['mp4', 'm4v', 'mov'];
const PICTURE_PATTERN = /\.(jpe?g|jfif|png|webp|tiff?|gif|avif|hei[cf])$/i;

export function isPicturePath(filePath: string): boolean {
  return PICTURE_PATTERN.test(filePath);
}

/** Returns undefined when `filePath` is not a video that phones play. */
export function findVideoFile(filePath: string): MediaFile | undefined {
  const fileExtension = path.extname(filePath).slice(1).toLowerCase();
  const extension = VIDEO_EXTENSIONS.find((candidate) => candidate === fileExtension);
  return extension && { extension, loadContent: () => readInputFile(filePath) };
}

export function getPictureFile(filePath: string, size: 'full' | 'thumbnail'): MediaFile {
  const createPicture = size === 'full' ? createFullPicture : createThumbnail;
  return {
    extension: size === 'full' ? 'jpg' : 'webp',
    async loadContent() {
      const source = await readInputFile(filePath);
      return createPicture(source).catch(() => {
        throw new InputError(`${filePath}: the picture cannot be read. Save it again as a JPEG.`);
      });
    },
  };
}
