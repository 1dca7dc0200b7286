import type { Actor, SlotRefusal } from '@vetpractice/contract/booking';
import type { Instant } from '@vetpractice/contract/time';
import { eq, inArray, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { publishChange } from '../../platform/live/publish';
import { enqueue } from '../../platform/outbox/jobs';
import { Refusal } from '../../platform/refusal';
import { publishSlotsJob } from './publishSlots';
import { appointments, slots } from './tables';

export type SlotRow = typeof slots.$inferSelect;

export const hasFreePlace = sql`(
  ${slots.booked} < ${slots.capacity} and not ${slots.withdrawn} and not ${slots.closed})`;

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
    .where(inArray(slots.id, ids))
    .orderBy(slots.id)
    .for('no key update');
}

async function addToBooked({ db }: Context, id: string, change: 1 | -1): Promise<SlotRow> {
  const booked = sql`${slots.booked} + ${change}`;
  return onlyRow(await db.update(slots).set({ booked }).where(eq(slots.id, id)).returning());
}

/** For a locked slot that has a free place. */
export async function takePlace(context: Context, slotId: string): Promise<void> {
  const { practiceId } = await addToBooked(context, slotId, 1);
  await publishChange(context, [`practice:${practiceId}`], 'slot');
}

export async function freePlace(context: Context, slotId: string): Promise<void> {
  const { practiceId, withdrawn } = await addToBooked(context, slotId, -1);
  // The booking may have been keeping slots of the present hours off the calendar.
  if (withdrawn) await enqueue(context, publishSlotsJob, { practiceId });
  await publishChange(context, [`practice:${practiceId}`], 'slot');
}
