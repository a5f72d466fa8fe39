import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

import { createPicture, validateColumns, validateTable, writeTestFile } from './support';
import { createFullPicture, createThumbnail } from '../../src/publisher/media/pictures';

const TABLE = ['Name,Code,Reg', 'Anvil,99AN1482,9001', 'Drover,,90012'];

async function validateMedia(fileNames) {
  for (const [index, fileName] of fileNames.entries()) {
    writeTestFile(`media/${fileName}`, await createPicture({ width: 400 + index }).toBuffer());
  }
  return validateTable(TABLE, { media: 'media' });
}

describe('pictures', () => {
  const createRotatedPhoto = () =>
    createPicture({ width: 4000, height: 2000 }).withMetadata({ orientation: 6 }).toBuffer();

  test('rotates by EXIF and resizes without cropping', async () => {
    const picture = await createFullPicture(await createRotatedPhoto());

    expect(await sharp(picture).metadata()).toMatchObject({
      format: 'jpeg',
      width: 800,
      height: 1600,
    });
  });

  test('removes metadata', async () => {
    const picture = await createFullPicture(await createRotatedPhoto());

    expect((await sharp(picture).metadata()).exif).toBeUndefined();
  });

  test('keeps the thumbnail of pure noise within 15 KB', async () => {
    const raw = { width: 288, height: 216, channels: 3 };
    const noise = await sharp(randomBytes(288 * 216 * 3), { raw })
      .png()
      .toBuffer();

    expect((await createThumbnail(noise)).length).toBeLessThanOrEqual(15_000);
  });
});

describe('media directory', () => {
  test.each([
    '99AN1482.jpg',
    '099 an 01482 side.JPG',
    '9001-2.jpg',
    'AAA 9001.jpeg',
    'Angus/99AN1482/IMG_0042.jpg',
  ])('matches %s to its bull alone', async (fileName) => {
    const { catalog } = await validateMedia([fileName]);

    expect(catalog.bulls.map(({ photoUrls }) => photoUrls.length)).toEqual([1, 0]);
  });

  test('sorts files into photos, progeny photos and videos', async () => {
    const { catalog } = await validateMedia(['9001.jpg', '9001_progeny.jpg', '9001.mp4']);

    expect(catalog.bulls[0]).toMatchObject({
      photoUrls: [expect.stringMatching(/\.jpg$/)],
      progenyPhotoUrls: [expect.stringMatching(/\.jpg$/)],
      videoUrls: [expect.stringMatching(/\.mp4$/)],
      thumbnailUrl: expect.stringMatching(/\.webp$/),
    });
  });

  test('puts the picture without a suffix first', async () => {
    const [mainUrl] = (await validateMedia(['9001.jpg'])).catalog.bulls[0].photoUrls;

    const { catalog } = await validateMedia(['9001.jpg', '9001-2.jpg']);

    expect(catalog.bulls[0].photoUrls[0]).toBe(mainUrl);
  });

  test('reports a file that matches no bull', async () => {
    expect((await validateMedia(['7777.jpg'])).stderr).toContain(
      'Warning: media/7777.jpg: skipped',
    );
  });

  test('rejects a damaged picture', async () => {
    writeTestFile('media/9001.jpg', 'not a picture');

    expect((await validateMedia([])).stderr).toContain('Error: media/9001.jpg: the picture cannot');
  });
});

describe('media URLs', () => {
  test('reads several URLs from one cell and from numbered columns', async () => {
    const { catalog } = await validateColumns(
      'Photo URL 1,Photo URL 2',
      'https://example.com/a b.jpg; https://example.com/c.jpg,https://example.com/d.jpg',
    );

    expect(catalog.bulls[0].photoUrls).toEqual([
      'https://example.com/a%20b.jpg',
      'https://example.com/c.jpg',
      'https://example.com/d.jpg',
    ]);
  });

  test.each(['anvil.mp4', 'http://example.com/a.mp4', 'https://youtu.be/abc'])(
    'rejects %s, which phones cannot play',
    async (url) => {
      const { stderr } = await validateColumns('Video', url);

      expect(stderr).toContain(`Error: sires.csv, row 2, column C ("Video"): "${url}"`);
    },
  );
});
