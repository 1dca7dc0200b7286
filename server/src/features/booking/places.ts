import type { Actor, SlotRefusal } from '@vetpractice/contract/booking';
import type { Instant } from '@vetpractice/contract/time';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { publishChange } from '../../platform/live/publish';
import { enqueue } from '../../platform/outbox/jobs';
import { Refusal } from '../../platform/refusal';
import { publishSlotsJob } from './publishSlots';
import { appointments, slots } from './tables';

export type SlotRow = typeof slots.$inferSelect;

export const hasFreePlace = sql`(
  ${slots.booked} < ${slots.capacity} and not ${slots.withdrawn} and not ${slots.closed})`;

export function isOnOffer(practiceId: SQLWrapper, now: SQLWrapper): SQL {
  return sql`${slots.practiceId} = ${practiceId} and ${slots.start} > ${now} and ${hasFreePlace}`;
}

/** Spelt out, so that a prepared statement can use the partial index with the same condition. */
export const holdsPlace = sql`${appointments.state} not in ('declined', 'cancelled')`;

const REFUSALS: Record<SlotRefusal, string> = {
  slot_taken: 'Slot just taken',
  slot_closed: 'This slot is no longer offered',
  slot_begun: 'This slot has already begun',
  already_booked: 'This pet already has an appointment in that slot',
};

export function slotRefusal(slot: SlotRow, actor: Actor, now: Instant): SlotRefusal | null {
  if (slot.withdrawn || slot.closed) return 'slot_closed';
  if (actor === 'owner' && slot.start <= now) return 'slot_begun';
  return slot.booked < slot.capacity ? null : 'slot_taken';
}

/** Clients read 409 as "Slot just taken", so the other refusals are 422. */
export function refuseSlot(code: SlotRefusal): Refusal {
  return new Refusal(code === 'slot_taken' ? 409 : 422, code, REFUSALS[code]);
}

/** Whoever needs several slots takes them in the order of their ids, so that none deadlock. */
export function lockSlots({ db }: Context, ids: string[]): Promise<SlotRow[]> {
  return db
    .select()
    .from(slots)
    .where(isAnyOf(slots.id, ids))
    .orderBy(slots.id)
    .for('no key update');
}

/** Takes a slot's id once for each place. Lock the slots first, unless one place is only freed. */
export async function changePlaces(
  context: Context,
  { taken = [], freed }: { taken?: string[]; freed: string[] },
): Promise<void> {
  const timesIn = (ids: string[]): SQL =>
    sql`cardinality(array_positions(${sql.param(ids)}::uuid[], ${slots.id}))`;
  const changed = await context.db
    .update(slots)
    .set({ booked: sql`${slots.booked} + ${timesIn(taken)} - ${timesIn(freed)}` })
    .where(isAnyOf(slots.id, [...taken, ...freed]))
    .returning();
  for (const practiceId of new Set(changed.map((slot) => slot.practiceId))) {
    // A booking may have been keeping slots of the present hours off the calendar.
    if (changed.some((slot) => slot.withdrawn && slot.practiceId === practiceId)) {
      await enqueue(context, publishSlotsJob, { practiceId });
    }
    await publishChange(context, [`practice:${practiceId}`], 'slot');
  }
}
