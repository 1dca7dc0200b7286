import { z } from 'zod';

import { addDays, addMs, DAY_MS, MINUTE_MS } from './dates';
import type { CalendarDate, Instant, TimeOfDay } from './dates';

/**
 * A time zone as the list of its clock changes, oldest first. The server sends it, so a phone
 * needs neither zone data nor a connection to tell the practice's time.
 */
export const zoneOffsetsSchema = z.array(z.object({ from: z.string(), minutes: z.number() }));
export type ZoneOffsets = z.infer<typeof zoneOffsetsSchema>;

export function offsetAt(instant: Instant, offsets: ZoneOffsets): number {
  let minutes = offsets[0]?.minutes ?? 0;
  for (const change of offsets) {
    if (change.from > instant) break;
    minutes = change.minutes;
  }
  return minutes;
}

export function wallClock(
  instant: Instant,
  offsets: ZoneOffsets,
): { date: CalendarDate; time: TimeOfDay } {
  const shifted = addMs(instant, offsetAt(instant, offsets) * MINUTE_MS);
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export function dateAt(instant: Instant, offsets: ZoneOffsets): CalendarDate {
  return wallClock(instant, offsets).date;
}

function readWithOffsetAround(
  date: CalendarDate,
  time: TimeOfDay,
  offsets: ZoneOffsets,
  side: -1 | 1,
): Instant {
  const asUtc = `${date}T${time}:00.000Z`;
  return addMs(asUtc, -offsetAt(addMs(asUtc, side * DAY_MS), offsets) * MINUTE_MS);
}

/** When the clocks show `time`: the first of a repeated time, null for a skipped one. */
export function instantAt(
  date: CalendarDate,
  time: TimeOfDay,
  offsets: ZoneOffsets,
): Instant | null {
  for (const side of [-1, 1] as const) {
    const instant = readWithOffsetAround(date, time, offsets, side);
    if (wallClock(instant, offsets).time === time) return instant;
  }
  return null;
}

/** As `instantAt`, but a skipped time moves on with the clocks. */
export function instantFrom(date: CalendarDate, time: TimeOfDay, offsets: ZoneOffsets): Instant {
  return instantAt(date, time, offsets) ?? readWithOffsetAround(date, time, offsets, -1);
}

/** The days `first` to `last`, as instants; `end` is the first one after them. */
export function spanOfDays(
  first: CalendarDate,
  last: CalendarDate,
  offsets: ZoneOffsets,
): { start: Instant; end: Instant } {
  return {
    start: instantFrom(first, '00:00', offsets),
    end: instantFrom(addDays(last, 1), '00:00', offsets),
  };
}
