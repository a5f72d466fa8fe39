import { addDays } from 'date-fns';
import * as Notifications from 'expo-notifications';

import { createReminderService } from './reminders';

const mockRequests = new Map();

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'fr' }] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockRequests.set(request.identifier, request),
  setNotificationChannelAsync: jest.fn(),
}));

const service = createReminderService();

function createReminder(dayOffset) {
  const at = addDays(new Date(), dayOffset);
  return { targetId: `day-${dayOffset}`, title: 'PGF', body: 'Heifers', at };
}

function getPendingTargetIds() {
  return [...mockRequests.values()].map((request) => request.content.data.id);
}

beforeEach(() => {
  mockRequests.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('schedules a reminder at its time on the reminders channel', async () => {
  const reminder = createReminder(1);

  await service.replaceReminders('plan', [reminder]);

  expect([...mockRequests.values()]).toMatchObject([
    {
      content: { title: 'PGF', body: 'Heifers' },
      trigger: { type: 'date', date: reminder.at, channelId: 'reminders' },
    },
  ]);
});

test('replaces only the reminders of the given kind', async () => {
  await service.replaceReminders('tank', [createReminder(1)]);
  await service.replaceReminders('plan', [createReminder(2)]);

  await service.replaceReminders('plan', [createReminder(3)]);

  expect(getPendingTargetIds()).toEqual(['day-1', 'day-3']);
});

test('ignores reminders that are not in the future', async () => {
  await service.replaceReminders('plan', [-1, 0, 1].map(createReminder));

  expect(getPendingTargetIds()).toEqual(['day-1']);
});

test.each([
  ['plan', 52],
  ['tank', 12],
])('keeps the earliest %s reminders up to %i', async (kind, maxCount) => {
  const latestFirst = Array.from({ length: 70 }, (_, index) => createReminder(70 - index));

  await service.replaceReminders(kind, latestFirst);

  expect(getPendingTargetIds()).toEqual(
    Array.from({ length: maxCount }, (_, index) => `day-${index + 1}`),
  );
});

test('keeps only the last of two overlapping replacements', async () => {
  await Promise.all([
    service.replaceReminders('plan', [createReminder(1)]),
    service.replaceReminders('plan', [createReminder(2)]),
  ]);

  expect(getPendingTargetIds()).toEqual(['day-2']);
});

test('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await service.replaceReminders('plan', [createReminder(1)]);

  expect(getPendingTargetIds()).toEqual([]);
});

test('onOpen reports the launching reminder to the subscriber of its kind', async () => {
  const handler = jest.fn();
  await service.replaceReminders('tank', [createReminder(1)]);
  const [request] = mockRequests.values();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });

  service.onOpen('plan', jest.fn());
  service.onOpen('tank', handler);

  expect(handler.mock.calls).toEqual([['day-1']]);
});
