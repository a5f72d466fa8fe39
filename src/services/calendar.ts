export interface CalendarEvent {
  title: string;
  notes: string;
  startsAt: Date;
  endsAt: Date;
  alarmMinutesBefore: number;
}

export interface CalendarService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Creates the event in the default writable calendar and resolves to its id. */
  createEvent(event: CalendarEvent): Promise<string>;
  /**
   * Resolves to null when the event does not exist. An id restored from another phone can belong
   * to an unrelated event, so callers check the notes before deleting.
   */
  getEventNotes(eventId: string): Promise<string | null>;
  /** Resolves when the event does not exist. */
  deleteEvent(eventId: string): Promise<void>;
}
