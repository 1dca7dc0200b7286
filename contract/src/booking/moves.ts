import type { Practice } from '../practice';
import { addMs, dateAt, HOUR_MS, type Instant } from '../time';
import { isOneOf, PLANNED_STATES, type Appointment, type AppointmentState } from './appointment';

export type Actor = 'owner' | 'staff';

interface MoveRule {
  /** The states from which each actor may make the move. */
  staff: readonly AppointmentState[];
  owner?: readonly AppointmentState[];
  /** Left out, the state stays. */
  to?: AppointmentState;
  limit?: 'cancel_hours' | 'same_day';
}

const RULES = {
  confirm: { staff: ['requested'], to: 'confirmed' },
  decline: { staff: ['requested'], to: 'declined' },
  cancel: {
    staff: [...PLANNED_STATES, 'checked_in'],
    owner: PLANNED_STATES,
    to: 'cancelled',
    limit: 'cancel_hours',
  },
  reschedule: { staff: PLANNED_STATES, owner: PLANNED_STATES, limit: 'cancel_hours' },
  check_in: { staff: ['confirmed'], owner: ['confirmed'], to: 'checked_in' },
  no_show: { staff: ['confirmed'], to: 'no_show' },
  call: { staff: ['checked_in', 'called'], to: 'called' },
  undo_call: { staff: ['called'], to: 'checked_in' },
  complete: { staff: ['called'], to: 'completed' },
  undo_complete: { staff: ['completed'], to: 'called', limit: 'same_day' },
  undo_no_show: { staff: ['no_show'], to: 'confirmed', limit: 'same_day' },
} satisfies Record<string, MoveRule>;

export type Move = keyof typeof RULES;
export const MOVES: Record<Move, MoveRule> = RULES;

export type MoveRefusal = 'invalid_move' | 'cancel_too_late' | 'undo_too_late';

/** The last moment at which the owner may cancel or move a visit. */
export function cancelDeadline(start: Instant, cancelHours: number): Instant {
  return addMs(start, -cancelHours * HOUR_MS);
}

/** Why `actor` may not make `move` now, or null if they may. Check-in has further conditions. */
export function moveRefusal(
  move: Move,
  actor: Actor,
  appointment: Pick<Appointment, 'state' | 'start' | 'stateChangedAt'>,
  { cancelHours, offsets }: Pick<Practice, 'cancelHours' | 'offsets'>,
  now: Instant,
): MoveRefusal | null {
  const { [actor]: from = [], limit } = MOVES[move];
  if (!isOneOf(appointment.state, from)) return 'invalid_move';
  if (limit === 'cancel_hours' && actor === 'owner') {
    return now > cancelDeadline(appointment.start, cancelHours) ? 'cancel_too_late' : null;
  }
  if (limit === 'same_day') {
    const sameDay = dateAt(appointment.stateChangedAt, offsets) === dateAt(now, offsets);
    return sameDay ? null : 'undo_too_late';
  }
  return null;
}
