import type { Practice } from '../practice';
import { addDays, addMs, dateAt, instantAt, MINUTE_MS, toInstant, weekdayOf } from '../time';
import type { Instant } from '../time';
import { minutesOf, type WeeklyHours } from './hours';
import type { Slot } from './slots';

type Span = Pick<Slot, 'start' | 'durationMin'>;
type WantedSlot = Span & Pick<Slot, 'capacity'>;
type StoredSlot = WantedSlot & Pick<Slot, 'id' | 'booked'> & { withdrawn: boolean };

export interface SlotPlan {
  added: WantedSlot[];
  changed: Pick<StoredSlot, 'id' | 'capacity' | 'withdrawn'>[];
}

const keyOf = ({ start, durationMin }: Span): string => `${start} ${durationMin}`;

export function endOf({ start, durationMin }: Span): Instant {
  return addMs(start, durationMin * MINUTE_MS);
}

/** The wall-clock starts of the slots that fit into the hours. */
function startTimes({ from, to, durationMin }: Omit<WeeklyHours, 'weekday'>): string[] {
  const count = Math.floor((minutesOf(to) - minutesOf(from)) / durationMin);
  return Array.from({ length: count }, (_, index) =>
    toInstant((minutesOf(from) + index * durationMin) * MINUTE_MS).slice(11, 16),
  );
}

/** The slots that the hours call for, today to `bookingDays` ahead. Equal ones add their places. */
export function weeklySlots(
  templates: WeeklyHours[],
  { offsets, bookingDays }: Pick<Practice, 'offsets' | 'bookingDays'>,
  now: Instant,
): WantedSlot[] {
  const today = dateAt(now, offsets);
  const dates = Array.from({ length: bookingDays + 1 }, (_, ahead) => addDays(today, ahead));
  const wanted = new Map<string, WantedSlot>();
  for (const template of templates) {
    const { weekday, durationMin, capacity } = template;
    const times = startTimes(template);
    for (const date of dates.filter((each) => weekdayOf(each) === weekday)) {
      for (const time of times) {
        const start = instantAt(date, time, offsets);
        if (!start) continue;
        const key = keyOf({ start, durationMin });
        const places = capacity + (wanted.get(key)?.capacity ?? 0);
        wanted.set(key, { start, durationMin, capacity: places });
      }
    }
  }
  return [...wanted.values()];
}

interface Visits {
  start: Instant;
  end: Instant;
  booked: number;
}

/** The most visits that run at the same moment during `slot`. */
function busiest(visits: Visits[], slot: Span): number {
  const end = endOf(slot);
  const during = visits.filter((each) => each.start < end && each.end > slot.start);
  const runningAt = (moment: Instant): number =>
    during
      .filter((each) => each.start <= moment && each.end > moment)
      .reduce((sum, each) => sum + each.booked, 0);
  return Math.max(0, ...during.map((each) => runningAt(each.start)));
}

/**
 * What to write so that the future slots match the hours. A booked slot that the hours no longer
 * have keeps its bookings, and they count against every new slot that they overlap.
 */
export function planSlots(wanted: WantedSlot[], stored: StoredSlot[], now: Instant): SlotPlan {
  const wantedKeys = new Set(wanted.map(keyOf));
  const storedByKey = new Map(stored.map((slot) => [keyOf(slot), slot]));
  const leftOver = stored.filter((slot) => !wantedKeys.has(keyOf(slot)));
  const keptVisits = leftOver
    .filter((slot) => slot.booked > 0)
    .map((slot) => ({ start: slot.start, end: endOf(slot), booked: slot.booked }));

  const plan: SlotPlan = {
    added: [],
    changed: leftOver
      .filter((slot) => !slot.withdrawn && endOf(slot) > now)
      .map(({ id, capacity }) => ({ id, capacity, withdrawn: true })),
  };
  for (const slot of wanted.filter(({ start }) => start > now)) {
    const places = slot.capacity - busiest(keptVisits, slot);
    const present = storedByKey.get(keyOf(slot));
    if (!present) {
      if (places > 0) plan.added.push({ ...slot, capacity: places });
      continue;
    }
    const withdrawn = places < Math.max(present.booked, 1);
    const capacity = withdrawn ? present.capacity : places;
    if (withdrawn !== present.withdrawn || capacity !== present.capacity) {
      plan.changed.push({ id: present.id, capacity, withdrawn });
    }
  }
  return plan;
}
