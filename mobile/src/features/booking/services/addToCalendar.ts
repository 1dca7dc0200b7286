import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEntry } from './calendarEntry';

/** Opens the system's own dialog, in which the owner picks a calendar and saves. */
export async function addToCalendar({ id, start, end, ...entry }: CalendarEntry): Promise<void> {
  // From iOS 17 on, as on Android, the dialog needs no permission.
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync({
    ...entry,
    startDate: new Date(start),
    endDate: new Date(end),
  });
}
