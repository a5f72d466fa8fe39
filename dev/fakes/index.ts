import type { Services } from '@/src/services';

import { createFakeCalendar, type FakeCalendar } from './calendar';
import { createFakeDatePicker } from './datePicker';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakePermission } from './permission';
import { FakePinMap } from './PinMap';
import { createFakePush, type FakePush } from './push';
import { createFakeReminders, type FakeReminders } from './reminders';
import { createFakeSharing, type FakeSharing } from './sharing';

export interface FakeServices extends Services {
  files: FakeFiles;
  network: FakeNetwork;
  push: FakePush;
  reminders: FakeReminders;
  calendar: FakeCalendar;
  location: FakeLocation;
  sharing: FakeSharing;
  links: FakeLinks;
}

export function createFakeServices({
  serverUrl,
  database,
  files,
}: Pick<Services, 'serverUrl' | 'database' | 'files'>): FakeServices {
  // A phone has one permission for push messages and local reminders.
  const notificationPermission = createFakePermission();
  return {
    serverUrl,
    database,
    files: createFakeFiles(files),
    network: createFakeNetwork(),
    push: createFakePush(notificationPermission),
    reminders: createFakeReminders(notificationPermission),
    calendar: createFakeCalendar(),
    location: createFakeLocation(),
    sharing: createFakeSharing(),
    links: createFakeLinks(),
    datePicker: createFakeDatePicker(),
    PinMap: FakePinMap,
  };
}
