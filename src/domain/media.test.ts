import { buildBull } from '@/tests/factories/catalog';
import { buildNewsItem } from '@/tests/factories/news';

import { getMediaType, getOfflinePictureUrls, getStoredPictureName } from './media';

test.each([
  ['/media/ab12.webp', 'picture', 'image/webp'],
  ['https://cdn.example.com/Bull.PNG?width=800#top', 'picture', 'image/png'],
  ['https://cdn.example.com/bull.jpeg', 'picture', 'image/jpeg'],
  ['https://cdn.example.com/photo.php?id=7', 'picture', 'image/jpeg'],
  ['/media/ab12.mov', 'video', 'video/quicktime'],
  ['https://cdn.example.com/videos/7', 'video', 'video/mp4'],
])('getMediaType reads %s as a %s of type %s', (url, kind, expectedMimeType) => {
  expect(getMediaType(url, kind).mimeType).toBe(expectedMimeType);
});

test('URLs with the same file name get different stored names', () => {
  const urls = ['/a/1.jpg', '/b/1.jpg', '/A/1.jpg', '/a/1.jpg?v=2', 'https://example.com/a/1.jpg'];

  expect(new Set(urls.map(getStoredPictureName)).size).toBe(urls.length);
});

test.each(['/media/../../user.db', '/Relámpago 1%2F2.jpg', `/${'a'.repeat(500)}.jpg`, '/'])(
  'the stored name of URL %# is a short, plain file name',
  (url) => {
    expect(getStoredPictureName(url)).toMatch(/^[\w-]{1,80}\.jpg$/);
  },
);

test('offline pictures are all thumbnails, then the photos of favorites', () => {
  const favorite = buildBull({
    name: 'Favorite',
    photoUrls: ['/a1.jpg', '/a2.jpg'],
    progenyPhotoUrls: ['/a3.jpg'],
    videoUrls: ['/a.mp4'],
  });
  const other = buildBull({ name: 'Other', thumbnailUrl: '/b.webp', photoUrls: ['/b1.jpg'] });
  const bulls = [favorite, other, buildBull({ name: 'No photo' })];

  expect(getOfflinePictureUrls(bulls, [favorite], [])).toEqual([
    '/a1.jpg',
    '/b.webp',
    '/a2.jpg',
    '/a3.jpg',
  ]);
});

test('getOfflinePictureUrls keeps the first 20 news pictures', () => {
  const imageUrls = Array.from({ length: 25 }, (_, index) => `/news-${index}.jpg`);
  const newsItems = [null, ...imageUrls].map((imageUrl) => buildNewsItem({ imageUrl }));

  expect(getOfflinePictureUrls([], [], newsItems)).toEqual(imageUrls.slice(0, 20));
});
