import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { repsEntry } from '@/src/db/reps';
import { writeSettings } from '@/src/db/settings';
import { buildReps } from '@/tests/factories/reps';
import {
  enterText,
  getListedTexts,
  openTab,
  pressButton,
  renderApp,
} from '@/tests/support/renderApp';

async function openLocator() {
  await openTab('more');
  await pressButton('Find a rep');
  await screen.findByText('J. Ortiz');
}

async function renderLocator({ prepare }: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    prepare: (context) => {
      context.server.setReps(buildReps());
      return prepare?.(context);
    },
  });
  await openLocator();
  return app;
}

test('the reps are available offline after the first download', async () => {
  const { services, catalogDatabase, restartApp } = await renderApp({
    state: 'fresh',
    prepare: ({ server }) => server.setReps(buildReps()),
  });
  await pressButton('Download catalog');
  await waitFor(async () => expect(await repsEntry.read(catalogDatabase)).not.toBeNull());
  act(() => services.network.setState('offline'));

  await restartApp();
  await openLocator();

  expect(getListedTexts('rep-name')).toHaveLength(3);
  expect(screen.getByText(/^No connection. Last updated/)).toBeOnTheScreen();
});

test('location is requested only on a tap and orders the reps by distance', async () => {
  const { services } = await renderLocator();
  expect(services.location.getPermissionRequestCount()).toBe(0);

  await pressButton('Use my location');

  expect(await screen.findByText('58 mi')).toBeOnTheScreen();
  expect(getListedTexts('rep-name')).toEqual(['J. Ortiz', 'Carla Whitfield', 'Owen Thibault']);
});

test('distances follow the units setting', async () => {
  await renderLocator({
    prepare: ({ userDatabase }) => writeSettings(userDatabase, { units: 'metric' }),
  });

  await pressButton('Use my location');

  expect(await screen.findByText('94 km')).toBeOnTheScreen();
});

test('a denied location permission leaves only manual entry', async () => {
  await renderLocator({ prepare: ({ services }) => services.location.setPermission('denied') });

  await pressButton('Use my location');

  await screen.findByText(/^Location is off for Sirebook/);
  expect(screen.queryByRole('button', { name: 'Use my location' })).toBeNull();
  await enterText('Postal code or state', '05602');
  expect(await screen.findByText('Serves 05602')).toBeOnTheScreen();
});

test('a build without a map shows the list alone', async () => {
  await renderLocator({ prepare: ({ services }) => (services.PinMap = null) });

  expect(screen.queryByTestId('pin-map')).toBeNull();
  expect(getListedTexts('rep-name')).toHaveLength(3);
});

test('a pin opens its rep, whose buttons open the system apps', async () => {
  const { services } = await renderLocator();
  fireEvent.press(screen.getByTestId('map-pin-r12'));

  await pressButton('Call');
  await pressButton('Text');
  await pressButton('Email');

  expect(services.links.getOpenedUrls()).toEqual([
    'tel:+15125550100',
    'sms:+15125550100',
    'mailto:jortiz@example.com',
  ]);
});

test('a missing email app is reported with the address', async () => {
  const { services } = await renderLocator();
  fireEvent.press(screen.getByText('J. Ortiz'));
  services.links.failNext('openUrl');

  await pressButton('Email');

  expect(
    await screen.findByText('No email app opened. The address is jortiz@example.com.'),
  ).toBeOnTheScreen();
});

test('the first rep asked about a bull becomes the default after a restart', async () => {
  const { services, restartApp } = await renderApp({
    prepare: ({ server }) => server.setReps(buildReps()),
  });
  await pressButton(/Cedar Rim Landmark/);
  await pressButton('Ask a rep');
  fireEvent.press(await screen.findByText('J. Ortiz'));
  await pressButton('Text');
  await screen.findByRole('switch', { checked: true });

  await restartApp();
  await pressButton(/Basalt Creek Anvil/);
  await pressButton('Ask my rep');
  await pressButton(/^Email/);

  expect(services.links.getOpenedUrls().map(decodeURIComponent)).toEqual([
    expect.stringMatching(/^sms:\+15125550100.body=Hello J. Ortiz.*Cedar Rim Landmark \(99AN1482/),
    expect.stringMatching(
      /^mailto:jortiz@example.com\?subject=Question about Basalt Creek Anvil&body=/,
    ),
  ]);
});
