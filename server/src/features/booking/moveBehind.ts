import type { Closure } from '@vetpractice/contract/booking';
import { and, eq, gt, gte, isNull, sql, type SQL } from 'drizzle-orm';

import { transact, type CallerContext, type Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { pets } from '../pets/tables';
import { followMoves, type AppointmentRow } from './makeMove';
import { changePlaces, hasFreePlace, holdsPlace, lockSlots, type SlotRow } from './places';
import { appointments, slots } from './tables';

type Place = Pick<AppointmentRow, 'petId' | 'slotId'>;

/** Gives each visit in turn the first place that is long enough, and that its pet hasn't got. */
function assignSlots(
  visits: AppointmentRow[],
  free: SlotRow[],
  held: Place[],
): { visit: AppointmentRow; slot: SlotRow }[] {
  const taken = new Set(held.map(({ petId, slotId }) => `${petId} ${slotId}`));
  const open = free.map((slot) => ({ slot, places: slot.capacity - slot.booked }));
  return visits.flatMap((visit) => {
    const first = open.find(
      ({ slot, places }) =>
        places > 0 &&
        slot.durationMin >= visit.durationMin &&
        !taken.has(`${visit.petId} ${slot.id}`),
    );
    if (!first) return [];
    first.places -= 1;
    taken.add(`${visit.petId} ${first.slot.id}`);
    return [{ visit, slot: first.slot }];
  });
}

/** Locks them together with the slots that the visits leave. */
async function freeSlotsBehind(
  context: Context,
  closure: Closure,
  visits: AppointmentRow[],
): Promise<SlotRow[]> {
  const isFree = and(
    eq(slots.practiceId, closure.practiceId),
    gte(slots.start, closure.end),
    gt(slots.start, context.clock.now()),
    hasFreePlace,
  );
  const seen = await context.db.select({ id: slots.id }).from(slots).where(isFree);
  const ids = seen.map(({ id }) => id);
  await lockSlots(context, [...ids, ...visits.flatMap(({ slotId }) => slotId ?? [])]);
  return context.db
    .select()
    .from(slots)
    .where(and(isAnyOf(slots.id, ids), hasFreePlace))
    .orderBy(slots.start, slots.id);
}

/** Moves the visits that match to the first free slots after the closure, as far as they fit. */
export function moveBehind(
  outer: CallerContext,
  closure: Closure,
  where: SQL | undefined,
): Promise<void> {
  return transact(outer, async (context) => {
    const { db, caller } = context;
    const locked = await db
      .select({ visit: appointments })
      .from(appointments)
      .innerJoin(pets, eq(pets.id, appointments.petId))
      .where(and(where, isNull(pets.deletedAt), isNull(pets.deceasedOn)))
      .orderBy(appointments.id)
      .for('no key update', { of: appointments });
    const visits = locked
      .map(({ visit }) => visit)
      .sort((a, b) => a.start.localeCompare(b.start) || a.createdAt.localeCompare(b.createdAt));
    const free = await freeSlotsBehind(context, closure, visits);
    const petIds = visits.map(({ petId }) => petId);
    const held = await db
      .select({ petId: appointments.petId, slotId: appointments.slotId })
      .from(appointments)
      .where(
        and(isAnyOf(appointments.petId, petIds), gte(appointments.start, closure.end), holdsPlace),
      );

    const moves = assignSlots(visits, free, held);
    await changePlaces(context, {
      taken: moves.map(({ slot }) => slot.id),
      freed: moves.flatMap(({ visit }) => visit.slotId ?? []),
    });
    const moved = moves.map(({ visit, slot: { id, start, durationMin } }) => ({
      ...visit,
      slotId: id,
      start,
      durationMin,
    }));
    await db.execute(sql`
      update ${appointments}
      set slot_id = moved."slotId", start = moved.start, duration_min = moved."durationMin"
      from json_to_recordset(${JSON.stringify(moved)}::text::json)
        as moved(id uuid, "slotId" uuid, start timestamptz, "durationMin" int)
      where ${appointments.id} = moved.id`);
    await followMoves(context, moved, 'reschedule', caller.userId);
  });
}
