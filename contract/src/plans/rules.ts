import { addDays, addMs, dateAt, daysBetween, instantFrom, MINUTE_MS, wallClock } from '../time';
import type { CalendarDate, Instant, ZoneOffsets } from '../time';
import type { PlanItem } from './planItem';

/** How far ahead Home looks. */
export const UPCOMING_TASK_DAYS = 7;

export type PlanGroup = 'overdue' | 'due' | 'done';

/** An item is due for the whole of its day at the practice, and overdue from the next. */
export function planGroupOf(
  item: Pick<PlanItem, 'state' | 'dueOn'>,
  today: CalendarDate,
): PlanGroup {
  if (item.state !== 'open') return 'done';
  return item.dueOn < today ? 'overdue' : 'due';
}

export function isUpcomingTask(item: Pick<PlanItem, 'dueOn'>, today: CalendarDate): boolean {
  return daysBetween(today, item.dueOn) <= UPCOMING_TASK_DAYS;
}

export function ownerMayFinish(item: Pick<PlanItem, 'kind'>): boolean {
  return item.kind === 'home_task';
}

/** A tick can be taken back until the practice's day ends. */
export function mayReopen(
  { doneAt }: Pick<PlanItem, 'doneAt'>,
  today: CalendarDate,
  offsets: ZoneOffsets,
): boolean {
  return doneAt !== null && dateAt(doneAt, offsets) === today;
}

/** The same time on the practice's clock, `repeatDays` later, also across a clock change. */
export function nextDueAt(doneAt: Instant, repeatDays: number, offsets: ZoneOffsets): Instant {
  const { date, time } = wallClock(doneAt, offsets);
  const minute = instantFrom(addDays(date, repeatDays), time, offsets);
  return addMs(minute, Date.parse(doneAt) % MINUTE_MS);
}
