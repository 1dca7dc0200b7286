import type { Appointment, bookingInputSchema } from '@vetpractice/contract/booking';
import type { Instant } from '@vetpractice/contract/time';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { z } from 'zod';

import type { Caller } from '../../platform/caller';
import { prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/types';
import { LIVE_CHANNEL } from '../../platform/live/publish';
import { clients } from '../auth/tables';
import { sendDocuments } from '../documents/visitDocuments';
import { pets } from '../pets/tables';
import { appointmentMailJob } from './appointmentMail';
import { hasFreePlace, holdsPlace } from './places';
import { partyColumns, pendingTitles } from './readAppointments';
import { appointments } from './tables';

export type BookingInput = z.output<typeof bookingInputSchema>;
export type Wish = BookingInput &
  Pick<Caller, 'userId' | 'clientIds' | 'staffPracticeIds'> & { now: Instant };

const announce = (to: SQL, event: SQL): SQL => sql`pg_notify(${LIVE_CHANNEL}, json_build_object(
  'to', json_build_array(${to}), 'event', json_build_object('type', 'changed', ${event}))::text)::text`;

// The lock keeps the pet from being deleted or marked deceased before the booking commits.
const patient = sql`
  select pets.practice_id, pets.client_id, practices.auto_accept,
    pets.practice_id = any("staffPracticeIds") as by_staff,
    (select listed from unnest(practices.reasons) listed
      where lower(listed) = lower(wish.reason) limit 1) as listed_reason
  from pets join practices on practices.id = pets.practice_id
  where pets.id = "petId" and pets.deleted_at is null and pets.deceased_on is null
  for share of pets skip locked`;

const place = sql`
  select start, duration_min, capacity - booked as free from slots
  where slots.id = "slotId" and slots.practice_id = patient.practice_id and ${hasFreePlace}
    and (by_staff or (client_id = any("clientIds") and listed_reason is not null and start > now))
    and not exists (
      select from appointments where slot_id = "slotId" and pet_id = "petId" and ${holdsPlace})
  for no key update skip locked`;

/** Each step reads those before, so a wish that fails a condition has a row in none. */
const STEPS = {
  allowed: sql`
    select distinct on ("slotId", "petId") *
    from rows from (json_to_recordset(${sql.placeholder('wishes')}::json) as (
        "petId" uuid, "slotId" uuid, reason text, note text, now timestamptz,
        "userId" uuid, "clientIds" uuid[], "staffPracticeIds" uuid[])) with ordinality wish,
      lateral (${patient}) patient, lateral (${place}) place
    order by "slotId", "petId", ordinality`,
  granted: sql`
    select gen_random_uuid() as id, *
    from (select *, row_number() over (partition by "slotId" order by ordinality) as nth
      from allowed) queued
    where nth <= free`,
  taken: sql`
    update slots set booked = booked + (select count(*) from granted where "slotId" = slots.id)
    where id = any(array(select "slotId" from granted))`,
  made: sql`
    insert into appointments (id, practice_id, client_id, pet_id, slot_id, start, duration_min,
      reason, note, state, state_changed_at, created_at)
    select id, practice_id, client_id, "petId", "slotId", start, duration_min,
      coalesce(listed_reason, reason), note,
      case when by_staff or auto_accept then 'confirmed' else 'requested' end, now, now
    from granted
    returning *`,
  sent: sendDocuments('made'),
  recorded: sql`
    insert into appointment_moves (appointment_id, position, move, state, start, user_id, at)
    select id, 0, 'book', state, made.start, "userId", now from made join granted using (id)`,
  mailed: sql`
    insert into outbox (kind, payload, run_at)
    select ${appointmentMailJob.kind}::text,
      jsonb_build_object('appointmentId', id, 'news', state, 'start', start), created_at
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

export const bookingStatement = prepared('book_slots', (db) =>
  db
    .with(...Object.entries(STEPS).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({
      ...madeColumns,
      ...partyColumns,
      pendingDocuments: pendingTitles(sql`sent`, made.id),
      queuePos: sql<null>`null::int`,
      waitMinutes: sql<null>`null::int`,
      wishIndex: sql<number>`ordinality::int - 1`,
      toldParties: announce(
        sql`'client:' || made.client_id, 'staff:' || made.practice_id`,
        sql`'subject', 'appointment', 'id', made.id`,
      ),
      toldOthers: sql`case when nth = free
        then ${announce(sql`'practice:' || made.practice_id`, sql`'subject', 'slot'`)} end`,
    })
    .from(sql`made join granted using (id)`)
    .innerJoin(pets, eq(pets.id, made.petId))
    .innerJoin(clients, eq(clients.id, made.clientId))
    // Says nothing new, but the planner can't tell how few the wishes are, and would scan both.
    .where(
      sql`pets.id = any(array(select pet_id from made))
        and clients.id = any(array(select client_id from made))`,
    ),
);

/**
 * Takes each wish's place and writes all that follows from it, in one statement and one commit.
 * It waits for nobody: a wish whose pet or slot is locked gets nothing, like one that is refused.
 */
export async function grantWishes(
  db: Db,
  wishes: readonly Wish[],
): Promise<(Appointment | undefined)[]> {
  const rows = await bookingStatement(db).execute({ wishes: JSON.stringify(wishes) });
  const byWish = new Map<number, unknown>(rows.map((row) => [row.wishIndex, row]));
  return wishes.map((_, index) => byWish.get(index) as Appointment | undefined);
}
