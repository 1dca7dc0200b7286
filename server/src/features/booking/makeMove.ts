import {
  isOneOf,
  moveRefusal,
  MOVES,
  RELEASED_STATES,
  type Actor,
  type Appointment,
  type Move,
  type MoveRefusal,
} from '@vetpractice/contract/booking';
import { queueCutoff } from '@vetpractice/contract/checkin';
import type { Practice } from '@vetpractice/contract/practice';
import type { Instant } from '@vetpractice/contract/time';
import { and, eq, sql } from 'drizzle-orm';

import { isStaffOf, visibleTo } from '../../platform/caller';
import { transact, type CallerContext, type Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { onlyRow } from '../../platform/database/results';
import { ownerAndStaff, publishChange, type Topic } from '../../platform/live/publish';
import { conflict, firstOrNotFound, forbidden } from '../../platform/refusal';
import { removePendingDocuments } from '../documents/visitDocuments';
import { toPractice } from '../practice/readPractice';
import { practices } from '../practice/tables';
import { mailOwners } from './appointmentMail';
import { changePlaces } from './places';
import { isWaiting } from './queue';
import { findAppointment } from './readAppointments';
import { appointmentMoves, appointments } from './tables';

export type AppointmentRow = typeof appointments.$inferSelect;
export type AppointmentChanges = Partial<Omit<AppointmentRow, 'id' | 'state' | 'stateChangedAt'>>;

export interface LockedAppointment {
  row: AppointmentRow;
  practice: Practice;
  actor: Actor;
  now: Instant;
}

const REFUSALS: Record<MoveRefusal, string> = {
  invalid_move: "The appointment's state does not allow this",
  cancel_too_late: 'It is too late to change this appointment online. Please call the practice',
  undo_too_late: 'This can be undone only on the same day',
};

/** Runs `work` in a transaction that holds the appointment, and answers with it as it is then. */
export function withLockedAppointment(
  outer: CallerContext,
  id: string,
  work: (context: CallerContext, locked: LockedAppointment) => Promise<unknown>,
): Promise<Appointment> {
  return transact(outer, async (context) => {
    const { db, caller, clock } = context;
    const rows = await db
      .select({ row: appointments, practice: practices })
      .from(appointments)
      .innerJoin(practices, eq(practices.id, appointments.practiceId))
      .where(and(eq(appointments.id, id), visibleTo(caller, appointments)))
      .for('no key update', { of: appointments });
    const { row, practice } = firstOrNotFound(rows, 'Appointment');
    const actor = isStaffOf(caller, row.practiceId) ? 'staff' : 'owner';
    await work(context, { row, practice: toPractice(practice), actor, now: clock.now() });
    return findAppointment(context, id);
  });
}

/** Throws unless the table of moves allows it. */
export function checkMove(move: Move, { row, practice, actor, now }: LockedAppointment): void {
  if (!MOVES[move][actor]) throw forbidden();
  const refusal = moveRefusal(move, actor, row, practice, now);
  if (refusal) throw conflict(refusal, REFUSALS[refusal], { state: row.state });
}

/** Tells those who wait that their place may have changed, and nothing about why. */
export async function publishQueueChange(context: Context, practiceId: string): Promise<void> {
  const since = queueCutoff(context.clock.now());
  const waiting = await context.db
    .selectDistinct({ clientId: appointments.clientId })
    .from(appointments)
    .where(and(eq(appointments.practiceId, practiceId), isWaiting(appointments, since)));
  const topics = waiting.map(({ clientId }): Topic => `client:${clientId}`);
  await publishChange(context, topics, 'appointment');
}

/** Records who made a move on these appointments, and does all else that follows from it. */
export async function followMoves(
  context: Context,
  moved: AppointmentRow[],
  move: Move,
  userId: string | null,
): Promise<void> {
  const { db, clock } = context;
  const ids = moved.map(({ id }) => id);
  if (ids.length === 0) return;
  await db.execute(sql`
    insert into ${appointmentMoves} (appointment_id, position, move, state, start, user_id, at)
    select id, (select count(*) from ${appointmentMoves} where appointment_id = ${appointments.id}),
      ${move}::text, state, start, ${userId}::uuid, ${clock.now()}::timestamptz
    from ${appointments} where ${isAnyOf(appointments.id, ids)}`);
  // No move starts from a released state, so this happens once.
  if (moved.every(({ state }) => isOneOf(state, RELEASED_STATES))) {
    await changePlaces(context, { freed: moved.flatMap(({ slotId }) => slotId ?? []) });
    await removePendingDocuments(context, ids);
  }
  await mailOwners(context, moved, move);
  // Several go out as one change with no id, since an owner must not learn the others'.
  const topics = [...new Set(moved.flatMap(ownerAndStaff))];
  await publishChange(context, topics, 'appointment', ids.length === 1 ? ids[0] : undefined);
}

/** Inside `withLockedAppointment`: checks the move and makes it as the caller. */
export async function applyMove(
  context: CallerContext,
  locked: LockedAppointment,
  move: Move,
  changes?: AppointmentChanges,
): Promise<AppointmentRow> {
  checkMove(move, locked);
  const { row: before, now } = locked;
  const state = MOVES[move].to ?? before.state;
  const stateChangedAt = state === before.state ? before.stateChangedAt : now;
  const row = onlyRow(
    await context.db
      .update(appointments)
      .set({ ...changes, state, stateChangedAt })
      .where(eq(appointments.id, before.id))
      .returning(),
  );
  await followMoves(context, [row], move, context.caller.userId);
  if ([before.state, state].includes('checked_in')) {
    await publishQueueChange(context, row.practiceId);
  }
  return row;
}

/** A move that needs no conditions beyond the table's. */
export function makeMove(
  context: CallerContext,
  id: string,
  move: Move,
  changes?: AppointmentChanges,
): Promise<Appointment> {
  return withLockedAppointment(context, id, (inner, locked) =>
    applyMove(inner, locked, move, changes),
  );
}
