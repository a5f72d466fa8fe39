import type { FakeServices } from '../fakes';

const STORAGE_KEY = 'notificationPermission';

/** Keeps a granted permission across page loads, as a phone does across launches. */
export function persistNotificationPermission({ push, reminders }: FakeServices): void {
  if (localStorage.getItem(STORAGE_KEY) === 'granted') void push.requestPermission();

  for (const service of [push, reminders]) {
    const { requestPermission } = service;
    service.requestPermission = async () => {
      const isGranted = await requestPermission();
      localStorage.setItem(STORAGE_KEY, isGranted ? 'granted' : 'denied');
      return isGranted;
    };
  }
}
