import type { CalendarEntry } from './calendarEntry';

/** Downloads an `.ics` file, which every calendar opens. */
export async function addToCalendar(entry: CalendarEntry): Promise<void> {
  const { createEvent } = await import('ics');
  const { value, error } = createEvent({
    uid: entry.id,
    productId: 'vetpractice',
    title: entry.title,
    start: Date.parse(entry.start),
    end: Date.parse(entry.end),
    location: entry.location,
    description: entry.notes,
  });
  if (!value) throw error;
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(value)}`;
  link.download = 'appointment.ics';
  link.click();
}
