import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FAKE_PUSH_TOKEN } from '@/dev/fakes/push';
import {
  openSettings,
  pressButton,
  renderApp,
  returnToForeground,
} from '@/tests/support/renderApp';

test('permission and registration wait for the first download', async () => {
  const { services, server } = await renderApp({ state: 'skipped' });
  await openSettings();
  await screen.findByText('Notifications start after your first catalog download.');
  expect(services.push.getPermissionRequestCount()).toBe(0);

  await pressButton('Download catalog');

  await waitFor(() =>
    expect(server.pushRegistrations).toEqual([
      {
        token: FAKE_PUSH_TOKEN,
        lang: 'en',
        notifyNews: true,
        notifyData: true,
        platform: Platform.OS,
      },
    ]),
  );
});

test('an opt-out that failed offline is sent on reconnecting', async () => {
  const { services, server } = await renderApp();
  await waitFor(() => expect(server.pushRegistrations).toHaveLength(1));
  await openSettings();
  server.setFault('*', { type: 'refuse' });
  act(() => services.network.setState('offline'));
  fireEvent.press(await screen.findByRole('switch', { name: /Supplier news/ }));
  await screen.findByText(/Your choices take effect once you are connected/);

  server.setFault('*', null);
  act(() => services.network.setState('metered'));

  await waitFor(() => expect(server.pushRegistrations[1]).toMatchObject({ notifyNews: false }));
});

test('a rotated token is sent on returning to the foreground', async () => {
  const { services, server } = await renderApp();
  await waitFor(() => expect(server.pushRegistrations).toHaveLength(1));
  await openSettings();
  services.push.setToken('rotated-token');

  await waitFor(() => {
    returnToForeground();
    expect(server.pushRegistrations[1]?.token).toBe('rotated-token');
  });
});

test('Turn on opens the system settings when permission stays denied', async () => {
  const { services } = await renderApp({
    prepare: ({ services }) => services.push.setPermission('denied'),
  });
  await openSettings();

  await pressButton('Turn on');

  await waitFor(() => expect(services.links.getSettingsOpenCount()).toBe(1));
});
