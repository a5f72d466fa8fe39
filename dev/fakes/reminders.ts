import type {
  Reminder,
  ReminderKind,
  ReminderService,
  ReminderTarget,
} from '@/src/services/notifications';

import { createEmitter } from './emitter';
import { createFailureInjector, type FailureControls } from './failures';
import { createFakePermission, type PermissionControls } from './permission';

export interface FakeReminders
  extends ReminderService, PermissionControls, FailureControls<'replaceReminders'> {
  /** Lists the pending reminders of `kind`, earliest first. */
  getReminders(kind: ReminderKind): Reminder[];
  /** Taps a reminder. Before the app starts, this is the tap that launches it. */
  openReminder(target: ReminderTarget): void;
}

export function createFakeReminders(permission = createFakePermission()): FakeReminders {
  const { failNext, throwIfFailing } = createFailureInjector<'replaceReminders'>();
  const openedTargets = createEmitter<ReminderTarget>();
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
    onOpen: openedTargets.subscribe,
    ...permission.controls,
    failNext,
    getReminders: (kind) => remindersByKind[kind],
    openReminder: openedTargets.emitOrQueue,
  };
}
