import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { NewsItem } from '@/contract/news';
import { buildNewsItem } from '@/tests/factories/news';
import { startMediaServer } from '@/tests/support/mediaServer';
import {
  getListedTexts,
  openTab,
  pressButton,
  pressOption,
  renderApp,
} from '@/tests/support/renderApp';

const OLDER_ITEM = buildNewsItem({
  id: 'n0',
  title: 'AI school',
  body: 'Bring <b>boots</b> & gloves',
  publishedAt: '2027-02-01T15:00:00Z',
});
const NEWER_ITEM = buildNewsItem();

async function renderMoreTab(news: NewsItem[]) {
  const app = await renderApp({ prepare: ({ server }) => server.setNews(news) });
  await openTab('more');
  await screen.findByText(/^Latest news/);
  return app;
}

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test('an opened item stays read after a restart', async () => {
  const { restartApp } = await renderMoreTab([OLDER_ITEM, NEWER_ITEM]);
  await pressButton(/Spring sires are in/);
  await pressButton('Back');
  await screen.findByText('1 new');

  await restartApp();
  await openTab('more');

  expect(await screen.findByText('1 new')).toBeOnTheScreen();
});

test('Mark all as read removes every unread mark', async () => {
  await renderMoreTab([OLDER_ITEM, NEWER_ITEM]);
  await pressButton(/^News/);
  expect(await screen.findAllByText('New')).toHaveLength(2);

  await pressButton('Mark all as read');

  await waitFor(() => expect(screen.queryAllByText('New')).toHaveLength(0));
});

test('markup in a body is displayed as text', async () => {
  await renderMoreTab([OLDER_ITEM]);

  await pressButton(/AI school/);

  expect(await screen.findByText('Bring <b>boots</b> & gloves')).toBeOnTheScreen();
});

test('a pull replaces the list with the current feed', async () => {
  const { server } = await renderMoreTab([OLDER_ITEM]);
  await pressButton(/^News/);
  server.setNews([NEWER_ITEM]);

  await pullToRefresh();

  await waitFor(() => expect(getListedTexts('news-title')).toEqual([NEWER_ITEM.title]));
});

test('a language change translates each item or falls back to English', async () => {
  const translation = buildNewsItem({ lang: 'es', title: 'Llegaron los toros' });
  await renderMoreTab([OLDER_ITEM, NEWER_ITEM, translation]);
  await pressButton('Settings');

  await pressOption('Español');
  await pressButton('Atrás');
  await pressButton(/^Noticias/);

  await waitFor(() =>
    expect(getListedTexts('news-title')).toEqual(['Llegaron los toros', 'AI school']),
  );
  expect(screen.getByText(/En inglés/)).toBeOnTheScreen();
});

test('the stored copy is listed while a request stalls', async () => {
  const { server, restartApp } = await renderMoreTab([NEWER_ITEM]);
  server.setFault('/news', { type: 'stall' });

  await restartApp();
  await openTab('more');
  await pressButton(/^News/);

  await waitFor(() => expect(getListedTexts('news-title')).toEqual([NEWER_ITEM.title]));
});

test.each([
  { type: 'captive-portal' },
  { type: 'refuse', status: 500 },
  { type: 'cut-off', byteOffset: 20 },
] as const)('the fault %j keeps the stored copy and shows the offline notice', async (fault) => {
  const { server, restartApp } = await renderMoreTab([NEWER_ITEM]);
  server.setFault('/news', fault);

  await restartApp();
  await openTab('more');
  await pressButton(/^News/);

  expect(await screen.findByText(/^No connection. Last updated/)).toBeOnTheScreen();
  expect(getListedTexts('news-title')).toEqual([NEWER_ITEM.title]);
});

test('the picture of an unopened item is stored for offline use', async () => {
  const imageUrl = (await startMediaServer())('school.jpg');

  const { services } = await renderApp({
    prepare: ({ server }) => server.setNews([{ ...OLDER_ITEM, imageUrl }]),
  });

  await waitFor(async () =>
    expect(await services.files.listFiles('pictures')).toEqual([
      expect.objectContaining({ name: expect.stringMatching(/^school-/) }),
    ]),
  );
});
