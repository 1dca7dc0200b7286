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
import { onlyRow } from '../../platform/database/results';
import { ownerAndStaff, publishChange, type Topic } from '../../platform/live/publish';
import { conflict, firstOrNotFound, forbidden } from '../../platform/refusal';
import { removePendingDocuments } from '../documents/visitDocuments';
import { toPractice } from '../practice/readPractice';
import { practices } from '../practice/tables';
import { mailOwner } from './appointmentMail';
import { freePlace } from './places';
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

/** Adds to the record of who did what; `row` is the appointment after the move. */
export async function recordMove(
  { db, clock }: Context,
  row: AppointmentRow,
  move: Move | 'book',
  userId: string | null,
): Promise<void> {
  const position = sql`(select count(*) from ${appointmentMoves} where appointment_id = ${row.id})`;
  const { id: appointmentId, state, start } = row;
  await db
    .insert(appointmentMoves)
    .values({ appointmentId, position, move, state, start, userId, at: clock.now() });
}

/** Writes an allowed move on a locked row, with all that follows from it. */
export async function writeMove(
  context: Context,
  before: AppointmentRow,
  move: Move,
  userId: string | null,
  changes: AppointmentChanges = {},
): Promise<AppointmentRow> {
  const { db, clock } = context;
  const state = MOVES[move].to ?? before.state;
  const stateChangedAt = state === before.state ? before.stateChangedAt : clock.now();
  const row = onlyRow(
    await db
      .update(appointments)
      .set({ ...changes, state, stateChangedAt })
      .where(eq(appointments.id, before.id))
      .returning(),
  );
  await recordMove(context, row, move, userId);
  // No move starts from a released state, so this happens once.
  if (isOneOf(state, RELEASED_STATES)) {
    if (row.slotId) await freePlace(context, row.slotId);
    await removePendingDocuments(context, row.id);
  }
  await mailOwner(context, row, move);
  await publishChange(context, ownerAndStaff(row), 'appointment', row.id);
  if ([before.state, state].includes('checked_in')) {
    await publishQueueChange(context, row.practiceId);
  }
  return row;
}

/** Inside `withLockedAppointment`: checks the move and makes it as the caller. */
export function applyMove(
  context: CallerContext,
  locked: LockedAppointment,
  move: Move,
  changes?: AppointmentChanges,
): Promise<AppointmentRow> {
  checkMove(move, locked);
  return writeMove(context, locked.row, move, context.caller.userId, changes);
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
