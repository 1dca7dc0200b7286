import { createEventInCalendarAsync } from 'expo-calendar';

import type { CalendarEntry } from './calendarEntry';

/** Opens the system's own dialog, in which the owner picks a calendar and saves. */
export async function addToCalendar({ id, start, end, ...entry }: CalendarEntry): Promise<void> {
  await createEventInCalendarAsync({
    ...entry,
    startDate: new Date(start),
    endDate: new Date(end),
  });
}
