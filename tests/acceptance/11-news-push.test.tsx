import { act, screen, waitFor } from '@testing-library/react-native';

import { buildNewsItem } from '../factories/news';
import { pressButton, renderApp } from '../support/renderApp';

const ITEM = buildNewsItem();
const MESSAGE = { type: 'news', id: ITEM.id } as const;

test('check 11: tapping a news push opens the item, and Share opens the share sheet', async () => {
  const { services, server } = await renderApp();
  await waitFor(() => expect(server.pushRegistrations).toHaveLength(1));
  server.setNews([ITEM]);

  act(() => services.push.openMessage(MESSAGE));

  expect(await screen.findByText(ITEM.body)).toBeOnTheScreen();
  await pressButton('Share');
  await waitFor(() =>
    expect(services.sharing.getSharedTexts()).toEqual([
      { title: ITEM.title, message: `${ITEM.title}\n\n${ITEM.body}` },
    ]),
  );
});

test('a news push opens its item from a cold start', async () => {
  await renderApp({
    prepare: ({ services, server }) => {
      server.setNews([ITEM]);
      services.push.openMessage(MESSAGE);
    },
  });

  expect(await screen.findByText(ITEM.body)).toBeOnTheScreen();
});

test('a news push tapped offline loads its item on reconnecting', async () => {
  const { services } = await renderApp({
    prepare: ({ services, server }) => {
      server.setNews([ITEM]);
      services.network.setState('offline');
      services.push.openMessage(MESSAGE);
    },
  });
  await screen.findByText(/This story is not on your phone yet/);

  act(() => services.network.setState('metered'));

  expect(await screen.findByText(ITEM.body)).toBeOnTheScreen();
});

test('a news push for a deleted item says so and leads to the list', async () => {
  await renderApp({ prepare: ({ services }) => services.push.openMessage(MESSAGE) });
  await screen.findByText('This story was removed');

  await pressButton('See all news');

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});
