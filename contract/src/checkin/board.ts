import { endpoint, idSchema, listOf, pageQuery } from '../api';
import { type Appointment, appointmentSchema, isOneOf, RELEASED_STATES } from '../booking';
import { type CalendarDate, dateAt, dateSchema, type Instant, type ZoneOffsets } from '../time';
import { isInProgress } from './queue';

/** In the order in which they need reception's attention. */
export const LANES = ['called', 'waiting', 'late', 'expected', 'done'] as const;
export type Lane = (typeof LANES)[number];

export function laneOf({ state, start }: Pick<Appointment, 'state' | 'start'>, now: Instant): Lane {
  switch (state) {
    case 'called':
      return 'called';
    case 'checked_in':
      return 'waiting';
    case 'requested':
    case 'confirmed':
      return now > start ? 'late' : 'expected';
    default:
      return 'done';
  }
}

/** A day's board has its visits; today's also has whoever is still here from before midnight. */
export function isOnBoard(
  visit: Appointment,
  date: CalendarDate,
  offsets: ZoneOffsets,
  now: Instant,
): boolean {
  if (isOneOf(visit.state, RELEASED_STATES)) return false;
  if (dateAt(visit.start, offsets) === date) return true;
  return date === dateAt(now, offsets) && isInProgress(visit, now);
}

export const listBoard = endpoint({
  method: 'GET',
  path: '/board',
  summary: "A day's visits by start, today's unless a date is given",
  access: 'staff',
  query: pageQuery.extend({ practiceId: idSchema.optional(), date: dateSchema.optional() }),
  response: listOf(appointmentSchema),
  subjects: ['appointment', 'pet', 'client'],
});
