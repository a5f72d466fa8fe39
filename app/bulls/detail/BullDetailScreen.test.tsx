import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Video from 'react-native-video';

import { writeSettings } from '@/src/db/settings';
import { buildCatalog, SAMPLE_BULLS } from '@/tests/factories/catalog';
import { buildFavorite, storeFavorites } from '@/tests/factories/favorite';
import { storeTank } from '@/tests/factories/tanks';
import { startMediaServer } from '@/tests/support/mediaServer';
import { openSettings, pressButton, renderApp } from '@/tests/support/renderApp';

async function openBull({ networkState = 'metered', videoName = 'walk.mp4', prepare } = {}) {
  const getMediaUrl = await startMediaServer();
  const bull = {
    ...SAMPLE_BULLS[0],
    thumbnailUrl: getMediaUrl('thumbnail.webp'),
    photoUrls: [getMediaUrl('side.jpg')],
    progenyPhotoUrls: [getMediaUrl('calf.png')],
    videoUrls: [getMediaUrl(videoName)],
  };
  const { services } = await renderApp({
    catalog: buildCatalog([bull]),
    prepare: (context) => {
      context.services.network.setState(networkState);
      return prepare?.(context);
    },
  });
  await pressButton(/Cedar Rim Landmark/);
  return { ...services, bull };
}

function waitForPictureCount(files, expectedCount) {
  return waitFor(async () => expect(await files.listFiles('pictures')).toHaveLength(expectedCount));
}

describe('traits', () => {
  test('a converted value is labelled with its unit', async () => {
    await openBull({
      prepare: ({ userDatabase }) => writeSettings(userDatabase, { units: 'metric' }),
    });

    expect(await screen.findByTestId('trait-WW')).toHaveTextContent(/kg.*\+42\.6/);
  });

  test('a tap explains the trait, its accuracy and its percentile', async () => {
    await openBull();

    fireEvent.press(await screen.findByTestId('trait-BW'));

    expect(await screen.findByText('Lower is better')).toBeOnTheScreen();
    expect(screen.getByText(/How reliable the EPD is/)).toBeOnTheScreen();
    expect(screen.getByText(/Where he ranks in his breed/)).toBeOnTheScreen();
  });
});

describe('straws on hand', () => {
  test('the row names their count and tank', async () => {
    const line = { bullId: 'cedar-rim-landmark', straws: 24 };

    await renderApp({ prepare: ({ userDatabase }) => storeTank(userDatabase, {}, [line]) });

    expect(await screen.findByText('24 straws · Barn tank')).toBeOnTheScreen();
  });

  test('"Add to tank" opens the form with the bull chosen', async () => {
    await openBull({ prepare: ({ userDatabase }) => storeTank(userDatabase) });

    await pressButton('Add to tank');

    expect(await screen.findByRole('button', { name: 'Bull' })).toHaveTextContent(
      /Cedar Rim Landmark/,
    );
  });
});

describe('videos', () => {
  test('offline, a video shows "Available online"', async () => {
    await openBull({ networkState: 'offline' });

    expect(await screen.findByRole('button', { name: /Video 1/ })).toHaveTextContent(
      /Available online/,
    );
  });

  test('a player that throws while rendering offers the browser', async () => {
    await openBull();
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const renderPlayer = jest.spyOn(Video, 'render').mockImplementation(() => {
      throw new Error('RCTVideo was not found');
    });

    await pressButton(/Video 1/);

    expect(await screen.findByRole('button', { name: 'Open in browser' })).toBeOnTheScreen();
    renderPlayer.mockRestore();
    logError.mockRestore();
  });

  test('a video that fails to play can be opened in the browser', async () => {
    const { links, bull } = await openBull();
    await pressButton(/Video 1/);

    fireEvent(screen.UNSAFE_getByType(Video), 'error');
    await pressButton('Open in browser');

    expect(links.getOpenedUrls()).toEqual(bull.videoUrls);
  });
});

describe('sharing', () => {
  async function shareSummary(sharing, shareLabel, summaryLabel) {
    await pressButton(shareLabel);
    await pressButton(summaryLabel);
    await waitFor(() => expect(sharing.getSharedTexts()).toHaveLength(1));
    return sharing.getSharedTexts()[0].message;
  }

  test("the summary is in the user's language", async () => {
    const { sharing } = await openBull({
      prepare: ({ userDatabase }) => writeSettings(userDatabase, { lang: 'es' }),
    });

    const summary = await shareSummary(sharing, 'Compartir', /Resumen/);

    expect(summary).toContain('Padre: Basalt Creek Summit');
    expect(summary).toContain('Peso al destete (WW): +94 lb · Exac 0,88 · Top 3%');
  });

  test('the summary omits the private note', async () => {
    const { sharing } = await openBull({
      prepare: ({ userDatabase }) =>
        storeFavorites(userDatabase, [buildFavorite({ note: 'Bid up to 40' })]),
    });

    expect(await shareSummary(sharing, 'Share', /Summary/)).not.toContain('Bid up to 40');
  });

  test('a progeny photo is downloaded and shared as a named file', async () => {
    const { sharing } = await openBull();

    await pressButton('Progeny photo 1 of 1');
    await pressButton('Share picture');

    await waitFor(() => expect(sharing.getSharedFiles()).toHaveLength(1));
    expect(sharing.getSharedFiles()[0]).toMatchObject({
      uri: expect.stringMatching(/\/cedar-rim-landmark\.png$/),
      mimeType: 'image/png',
    });
  });

  test('cancelling a video download shares nothing', async () => {
    const { sharing } = await openBull({ videoName: 'stalled.mp4' });
    await pressButton(/Video 1/);
    await pressButton('Share video');
    await screen.findByText('1 KB of 2 KB');

    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Preparing video')).not.toBeOnTheScreen());
    expect(sharing.getSharedFiles()).toEqual([]);
  });

  test('a failed download shows an error', async () => {
    await openBull({ videoName: 'missing.mp4' });
    await pressButton(/Video 1/);

    await pressButton('Share video');

    expect(await screen.findByText(/The download failed/)).toBeOnTheScreen();
  });

  test('offline, a stored picture is shared', async () => {
    const { files, network, sharing } = await openBull({ networkState: 'unmetered' });
    await pressButton('Add to favorites');
    await waitForPictureCount(files, 3);
    act(() => network.setState('offline'));

    await pressButton('Photo 1 of 1');
    await pressButton('Share picture');

    await waitFor(() => expect(sharing.getSharedFiles()).toHaveLength(1));
    expect(sharing.getSharedFiles()[0].uri).toMatch(/\/pictures\/side-\w+\.jpg$/);
  });

  test('offline, a picture that is not stored asks for a connection', async () => {
    await openBull({ networkState: 'offline' });

    await pressButton('Share');
    await pressButton(/Picture/);

    expect(await screen.findByText(/Connect to share it/)).toBeOnTheScreen();
  });
});

describe('offline pictures', () => {
  test("on Wi-Fi, removing a favorite deletes the bull's photos but not its thumbnail", async () => {
    const { files } = await openBull({ networkState: 'unmetered' });
    await pressButton('Add to favorites');
    await waitForPictureCount(files, 3);

    await pressButton('Remove from favorites');

    await waitForPictureCount(files, 1);
    expect((await files.listFiles('pictures'))[0].name).toMatch(/^thumbnail/);
  });

  test('on cellular data, pictures are downloaded only on request', async () => {
    const { files, bull } = await openBull({ networkState: 'metered' });
    await openSettings();
    await screen.findByText('0 of 1');
    expect(files.getDownloadedUrls()).not.toContain(bull.thumbnailUrl);

    await pressButton('Download pictures now');

    expect(await screen.findByText('2 KB')).toBeOnTheScreen();
  });
});
