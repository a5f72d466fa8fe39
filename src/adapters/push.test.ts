import * as Notifications from 'expo-notifications';
import { randomUUID } from 'node:crypto';

import { createPushService, TOKEN_TIMEOUT_MS } from './push';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'es' }] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const NEWS_MESSAGE = { type: 'news', id: 'n1' };
const service = createPushService();

function createNotification(data) {
  return { request: { identifier: randomUUID(), content: { data } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => jest.useRealTimers());

describe('requestPermission', () => {
  test('creates the channel, named in the system language, before prompting', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));

    expect(await service.requestPermission()).toBe(true);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'news',
      expect.objectContaining({ name: 'Noticias y actualizaciones del catálogo' }),
    );
  });

  test('prompts although Android 13 reports denied before the first prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

    expect(await service.requestPermission()).toBe(true);
  });
});

describe('getToken', () => {
  test('resolves to the native token', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'apns-token' });

    expect(await service.getToken()).toBe('apns-token');
  });

  test('resolves to null without prompting when permission is missing', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await service.getToken()).toBeNull();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('resolves to null when registration fails', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue({ code: 'E_REGISTRATION_FAILED' });

    expect(await service.getToken()).toBeNull();
  });

  test('resolves to null when registration hangs', async () => {
    jest.useFakeTimers();
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const token = service.getToken();
    await jest.advanceTimersByTimeAsync(TOKEN_TIMEOUT_MS);

    expect(await token).toBeNull();
  });
});

test('onMessage reports push messages and ignores reminders', () => {
  const handler = jest.fn();
  service.onMessage(handler);
  const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

  listener(createNotification({ kind: 'plan', id: 'p1' }));
  listener(createNotification(NEWS_MESSAGE));

  expect(handler.mock.calls).toEqual([[NEWS_MESSAGE]]);
});

describe('onOpen', () => {
  test('reports the launch tap once when the listener receives it too', () => {
    const handler = jest.fn();
    const response = { notification: createNotification(NEWS_MESSAGE) };
    Notifications.getLastNotificationResponse.mockReturnValue(response);

    service.onOpen(handler);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

    expect(handler.mock.calls).toEqual([[NEWS_MESSAGE]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('leaves a launch tap on a reminder for the reminder service', () => {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: createNotification({ kind: 'plan', id: 'p1' }),
    });

    service.onOpen(handler);

    expect(handler).not.toHaveBeenCalled();
    expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  });
});
