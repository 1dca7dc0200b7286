import type { Appointment, bookingInputSchema } from '@vetpractice/contract/booking';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { z } from 'zod';

import { isStaffOf } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { queryFailure } from '../../platform/database/results';
import { LIVE_CHANNEL } from '../../platform/live/publish';
import { firstOrNotFound, Refusal } from '../../platform/refusal';
import { clients } from '../auth/tables';
import { sendDocuments } from '../documents/visitDocuments';
import { findPet } from '../pets/findPet';
import { pets } from '../pets/tables';
import { readPractice } from '../practice/readPractice';
import { appointmentMailJob } from './appointmentMail';
import { hasFreePlace, holdsPlace, refuseSlot, slotRefusal } from './places';
import { partyColumns, pendingTitles, readAppointments } from './readAppointments';
import { refuseUnbookable } from './refuseUnbookable';
import { appointments, ONE_PLACE_A_PET, slots } from './tables';

type BookingInput = z.output<typeof bookingInputSchema>;

const given = (name: string, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`;
const now = given('now', 'timestamptz');
const slotId = given('slotId', 'uuid');

const announce = (to: SQL, event: SQL): SQL => sql`pg_notify(${LIVE_CHANNEL}, json_build_object(
  'to', json_build_array(${to}), 'event', json_build_object('type', 'changed', ${event}))::text)`;

/** Each step reads the one before, so a failed condition leaves them all without a row. */
const STEPS = {
  // The lock keeps the pet from being deleted or marked deceased before the booking commits.
  patient: sql`
    select pets.id, pets.practice_id, pets.client_id, practices.auto_accept,
      pets.practice_id = any(${given('staffPracticeIds', 'uuid[]')}) as by_staff,
      (select listed from unnest(practices.reasons) listed
        where lower(listed) = lower(${given('reason', 'text')}) limit 1) as listed_reason
    from pets join practices on practices.id = pets.practice_id
    where pets.id = ${given('petId', 'uuid')} and pets.deleted_at is null and pets.deceased_on is null
    for share of pets`,
  place: sql`
    update slots set booked = booked + 1 from patient
    where slots.id = ${slotId} and slots.practice_id = patient.practice_id and ${hasFreePlace}
      and (by_staff or (client_id = any(${given('clientIds', 'uuid[]')})
        and listed_reason is not null and slots.start > ${now}))
      and not exists (
        select from appointments where slot_id = ${slotId} and pet_id = patient.id and ${holdsPlace})
    returning slots.start, slots.duration_min, slots.booked = slots.capacity as filled`,
  made: sql`
    insert into appointments (practice_id, client_id, pet_id, slot_id, start, duration_min,
      reason, note, state, state_changed_at, created_at)
    select practice_id, client_id, patient.id, ${slotId}, start, duration_min,
      coalesce(listed_reason, ${given('reason', 'text')}), ${given('note', 'text')},
      case when by_staff or auto_accept then 'confirmed' else 'requested' end, ${now}, ${now}
    from patient, place
    returning *`,
  sent: sendDocuments('made'),
  recorded: sql`
    insert into appointment_moves (appointment_id, position, move, state, start, user_id, at)
    select id, 0, 'book', state, start, ${given('userId', 'uuid')}, ${now} from made`,
  mailed: sql`
    insert into outbox (kind, payload, run_at)
    select ${appointmentMailJob.kind}::text,
      jsonb_build_object('appointmentId', id, 'news', state, 'start', start), ${now}
    from made`,
};

const made = alias(appointments, 'made');

// Drizzle selects plain columns only from a table that it joined itself.
const madeColumns = Object.fromEntries(
  Object.entries(getTableColumns(made)).map(([key, column]) => [
    key,
    sql`${column}`.mapWith(column),
  ]),
);

const bookingStatement = prepared('book_slot', (db) =>
  db
    .with(...Object.entries(STEPS).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({
      ...madeColumns,
      ...partyColumns,
      pendingDocuments: pendingTitles(sql`sent`, made.id),
      queuePos: sql<null>`null`,
      waitMinutes: sql<null>`null`,
      toldParties: announce(
        sql`'client:' || made.client_id, 'staff:' || made.practice_id`,
        sql`'subject', 'appointment', 'id', made.id`,
      ),
      toldOthers: sql`case when (select filled from place)
        then ${announce(sql`'practice:' || made.practice_id`, sql`'subject', 'slot'`)} end`,
    })
    .from(sql`made`)
    .innerJoin(pets, eq(pets.id, made.petId))
    .innerJoin(clients, eq(clients.id, made.clientId)),
);

/** Takes the place and writes all that follows from it in one statement, or does nothing. */
async function tryBooking(
  { db, clock, caller }: CallerContext,
  { note = null, ...input }: BookingInput,
): Promise<Appointment | undefined> {
  const { userId, clientIds, staffPracticeIds } = caller;
  const values = { ...input, note, userId, clientIds, staffPracticeIds, now: clock.now() };
  try {
    const [appointment] = await bookingStatement(db).execute(values);
    return appointment as Appointment | undefined;
  } catch (error) {
    // The same booking, sent twice at once.
    if (queryFailure(error).constraint === ONE_PLACE_A_PET) return undefined;
    throw error;
  }
}

/** After a booking that wrote nothing: the appointment that the pet already has, or the refusal. */
async function heldOrRefused(context: CallerContext, input: BookingInput): Promise<Appointment> {
  const pet = await findPet(context, input.petId);
  const where = and(
    eq(appointments.slotId, input.slotId),
    eq(appointments.petId, pet.id),
    holdsPlace,
  );
  const [held] = await readAppointments(context, { where, limit: 1 });
  if (held) return held;

  const rows = await context.db
    .select()
    .from(slots)
    .where(and(eq(slots.id, input.slotId), eq(slots.practiceId, pet.practiceId)));
  const slot = firstOrNotFound(rows, 'Slot');
  refuseUnbookable(pet);
  const actor = isStaffOf(context.caller, pet.practiceId) ? 'staff' : 'owner';
  const { reasons } = await readPractice(context, pet.practiceId);
  const listed = reasons.some((reason) => reason.toLowerCase() === input.reason.toLowerCase());
  if (actor === 'owner' && !listed) {
    throw new Refusal(422, 'unknown_reason', `Choose one of these reasons: ${reasons.join(', ')}`);
  }
  // With nothing against it now, the slot was full a moment ago.
  throw refuseSlot(slotRefusal(slot, actor, context.clock.now()) ?? 'slot_taken');
}

export async function bookSlot(
  context: CallerContext,
  input: BookingInput,
): Promise<{ appointment: Appointment; created: boolean }> {
  const appointment = await tryBooking(context, input);
  if (appointment) return { appointment, created: true };
  return { appointment: await heldOrRefused(context, input), created: false };
}
