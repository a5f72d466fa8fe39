import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

// Dates and step times are stored as clock readings with no zone, so they are the same on any phone.

/** `yyyy-MM-dd` */
export const localDateSchema = z.iso.date();

/** `yyyy-MM-ddTHH:mm` */
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

export function toLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function toLocalDateTime(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

/** Reads either format in the device's time zone; `new Date` would read a bare date as UTC. */
export function parseLocalTime(text: string): Date {
  return parseISO(text);
}
