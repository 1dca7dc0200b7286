import { eq, inArray, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { publishChange } from '../../platform/live/publish';
import { enqueue } from '../../platform/outbox/jobs';
import { publishSlotsJob } from './publishSlots';
import { slots } from './tables';

export type SlotRow = typeof slots.$inferSelect;

export const hasFreePlace = sql`(
  ${slots.booked} < ${slots.capacity} and not ${slots.withdrawn} and not ${slots.closed})`;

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
