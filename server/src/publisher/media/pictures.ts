import sharp, { type Sharp } from 'sharp';

export const MAX_THUMBNAIL_BYTES = 15_000;

const MAX_PICTURE_SIDE = 1600;
/** A 96 x 72 pt list thumbnail at three pixels per point. */
const THUMBNAIL_SIZE = { width: 288, height: 216 };
const THUMBNAIL_QUALITIES = [75, 60, 45, 30, 15];

/** Applies the EXIF rotation and never crops. sharp omits metadata, such as the GPS position. */
function resizePicture(source: Uint8Array, size: { width: number; height: number }): Sharp {
  return sharp(source)
    .autoOrient()
    .resize({ ...size, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' });
}

/** Returns a JPEG, because users share full pictures and some messaging apps refuse WebP. */
export function createFullPicture(source: Uint8Array): Promise<Buffer> {
  return resizePicture(source, { width: MAX_PICTURE_SIDE, height: MAX_PICTURE_SIDE })
    .jpeg({ quality: 80, progressive: true })
    .toBuffer();
}

/** Returns a WebP at the highest quality that fits in MAX_THUMBNAIL_BYTES. */
export async function createThumbnail(source: Uint8Array): Promise<Buffer> {
  for (const quality of THUMBNAIL_QUALITIES) {
    const thumbnail = await resizePicture(source, THUMBNAIL_SIZE).webp({ quality }).toBuffer();
    if (thumbnail.length <= MAX_THUMBNAIL_BYTES) return thumbnail;
  }
  // At half the side length even random noise fits.
  const halfSize = { width: THUMBNAIL_SIZE.width / 2, height: THUMBNAIL_SIZE.height / 2 };
  return resizePicture(source, halfSize).webp({ quality: 50 }).toBuffer();
}
