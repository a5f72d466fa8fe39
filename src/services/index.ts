import { createContext, useContext } from 'react';

import type { CalendarService } from './calendar';
import type { DatabaseService } from './database';
import type { DatePickerService } from './datePicker';
import type { FileService } from './files';
import type { LocationService, PinMapComponent } from './location';
import type { NetworkService } from './network';
import type { PushService, ReminderService } from './notifications';
import type { LinkService, SharingService } from './sharing';

/** The device capabilities that an entry point passes to `<App>`. */
export interface Services {
  /** Address of the catalog server, without a trailing slash. */
  serverUrl: string;
  database: DatabaseService;
  files: FileService;
  network: NetworkService;
  push: PushService;
  reminders: ReminderService;
  calendar: CalendarService;
  location: LocationService;
  sharing: SharingService;
  links: LinkService;
  datePicker: DatePickerService;
  /** Null on an Android build that has no maps key. */
  PinMap: PinMapComponent | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
