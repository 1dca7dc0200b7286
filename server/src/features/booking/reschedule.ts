import type { Appointment } from '@vetpractice/contract/booking';
import { and, eq } from 'drizzle-orm';

import type { CallerContext } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { findPet } from '../pets/findPet';
import { applyMove, checkMove, withLockedAppointment } from './makeMove';
import { changePlaces, holdsPlace, lockSlots, refuseSlot, slotRefusal } from './places';
import { refuseUnbookable } from './refuseUnbookable';
import { appointments } from './tables';

/** Takes the new place and frees the old one, or does nothing. */
export function reschedule(outer: CallerContext, id: string, slotId: string): Promise<Appointment> {
  return withLockedAppointment(outer, id, async (context, locked) => {
    const { row, actor, now } = locked;
    // A retry after a lost reply; the new time may by then be inside the cancel limit.
    if (row.slotId === slotId) return checkMove('reschedule', { ...locked, actor: 'staff' });
    checkMove('reschedule', locked);
    refuseUnbookable(await findPet(context, row.petId));

    const both = await lockSlots(context, row.slotId ? [row.slotId, slotId] : [slotId]);
    const slot = both.find((each) => each.id === slotId && each.practiceId === row.practiceId);
    if (!slot) throw notFound('Slot');
    const ownPlace = and(
      eq(appointments.slotId, slotId),
      eq(appointments.petId, row.petId),
      holdsPlace,
    );
    if (await context.db.$count(appointments, ownPlace)) throw refuseSlot('already_booked');
    const refusal = slotRefusal(slot, actor, now);
    if (refusal) throw refuseSlot(refusal);

    await changePlaces(context, { taken: [slotId], freed: row.slotId ? [row.slotId] : [] });
    const { start, durationMin } = slot;
    await applyMove(context, locked, 'reschedule', { slotId, start, durationMin });
  });
}
