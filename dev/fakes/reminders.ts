import type { Reminder, ReminderKind, ReminderService } from '@/src/services/notifications';

import { createEmitter } from './emitter';
import { createFailureInjector, type FailureControls } from './failures';
import { createFakePermission, type PermissionControls } from './permission';

export interface FakeReminders
  extends ReminderService, PermissionControls, FailureControls<'replaceReminders'> {
  /** Lists the pending reminders of `kind`, earliest first. */
  getReminders(kind: ReminderKind): Reminder[];
  /** Taps a reminder. Before the app starts, this is the tap that launches it. */
  openReminder(target: { kind: ReminderKind; id: string }): void;
}

export function createFakeReminders(permission = createFakePermission()): FakeReminders {
  const { failNext, throwIfFailing } = createFailureInjector<'replaceReminders'>();
  const openedIds = { plan: createEmitter<string>(), tank: createEmitter<string>() };
  const remindersByKind: Record<ReminderKind, Reminder[]> = { plan: [], tank: [] };
  return {
    hasPermission: async () => permission.isGranted(),
    requestPermission: permission.request,
    async replaceReminders(kind, reminders) {
      throwIfFailing('replaceReminders');
      remindersByKind[kind] = reminders
        .filter((reminder) => reminder.at.getTime() > Date.now())
        .sort((first, second) => first.at.getTime() - second.at.getTime());
    },
    onOpen: (kind, handler) => openedIds[kind].subscribe(handler),
    ...permission.controls,
    failNext,
    getReminders: (kind) => remindersByKind[kind],
    openReminder: ({ kind, id }) => openedIds[kind].emitOrQueue(id),
  };
}
