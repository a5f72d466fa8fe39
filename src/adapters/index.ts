import type { Services } from '@/src/services';

import { createCalendarService } from './calendar';
import { createDatabaseService } from './database';
import { createDatePickerService } from './datePicker';
import { createFileService } from './files';
import { createLinkService } from './links';
import { createLocationService } from './location';
import { createNetworkService } from './network';
import { showForegroundNotifications } from './notifications';
import { getPinMap } from './PinMap';
import { createPushService } from './push';
import { createReminderService } from './reminders';
import { createSharingService } from './sharing';

export function createDeviceServices(serverUrl: string): Services {
  showForegroundNotifications();
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    database: createDatabaseService(),
    files: createFileService(),
    network: createNetworkService(),
    push: createPushService(),
    reminders: createReminderService(),
    calendar: createCalendarService(),
    location: createLocationService(),
    sharing: createSharingService(),
    links: createLinkService(),
    datePicker: createDatePickerService(),
    PinMap: getPinMap(),
  };
}
