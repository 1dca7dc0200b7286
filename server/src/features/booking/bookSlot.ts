import type { Appointment } from '@vetpractice/contract/booking';
import { and, eq } from 'drizzle-orm';

import { isStaffOf } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { batched } from '../../platform/database/batched';
import type { Db } from '../../platform/database/types';
import { firstOrNotFound, Refusal } from '../../platform/refusal';
import { findPet } from '../pets/findPet';
import { lockPet } from '../pets/lockPet';
import { readPractice } from '../practice/readPractice';
import { grantWishes, type BookingInput, type Wish } from './bookingStatement';
import { holdsPlace, lockSlots, refuseSlot, slotRefusal } from './places';
import { readAppointments } from './readAppointments';
import { refuseUnbookable } from './refuseUnbookable';
import { appointments, slots } from './tables';

interface Booking {
  appointment: Appointment;
  created: boolean;
}

// A commit that notifies waits for every other one, so a rush must share its commits.
const [evenSlots, oddSlots] = [batched(grantWishes), batched(grantWishes)];

/** One lane works while the other commits. A slot keeps to its lane, so they meet at no lock. */
function grantWithOthers(db: Db, wish: Wish): Promise<Appointment | undefined> {
  return (parseInt(wish.slotId.slice(-1), 16) % 2 ? oddSlots : evenSlots)(db, wish);
}

/** The appointment that the pet already has. Throws if anything else speaks against the wish. */
async function heldOrRefused(context: CallerContext, wish: Wish): Promise<Booking | undefined> {
  const pet = await findPet(context, wish.petId);
  // Before the appointment, so that a twin request which fills the slot meanwhile is found.
  const rows = await context.db
    .select()
    .from(slots)
    .where(and(eq(slots.id, wish.slotId), eq(slots.practiceId, pet.practiceId)));
  const slot = firstOrNotFound(rows, 'Slot');
  const where = and(eq(appointments.slotId, slot.id), eq(appointments.petId, pet.id), holdsPlace);
  const [held] = await readAppointments(context, { where, limit: 1 });
  if (held) return { appointment: held, created: false };

  refuseUnbookable(pet);
  const actor = isStaffOf(context.caller, pet.practiceId) ? 'staff' : 'owner';
  const { reasons } = await readPractice(context, pet.practiceId);
  const listed = reasons.some((reason) => reason.toLowerCase() === wish.reason.toLowerCase());
  if (actor === 'owner' && !listed) {
    throw new Refusal(422, 'unknown_reason', `Choose one of these reasons: ${reasons.join(', ')}`);
  }
  const refusal = slotRefusal(slot, actor, wish.now);
  if (refusal) throw refuseSlot(refusal);
  return undefined;
}

/** Waits for whoever holds the pet or the slot. */
function bookAlone(outer: CallerContext, wish: Wish): Promise<Booking> {
  return transact(outer, async (context) => {
    await lockPet(context, wish.petId);
    await lockSlots(context, [wish.slotId]);
    const [appointment] = await grantWishes(context.db, [wish]);
    if (appointment) return { appointment, created: true };
    const held = await heldOrRefused(context, wish);
    if (!held) throw refuseSlot('slot_taken');
    return held;
  });
}

export async function bookSlot(context: CallerContext, input: BookingInput): Promise<Booking> {
  const { userId, clientIds, staffPracticeIds } = context.caller;
  const wish = { ...input, userId, clientIds, staffPracticeIds, now: context.clock.now() };
  // One wish can fail the whole statement; alone, it fails only its own request.
  const appointment = await grantWithOthers(context.db, wish).catch((err: unknown) =>
    context.log.warn({ err }, 'bookings are made one by one'),
  );
  if (appointment) return { appointment, created: true };
  return (await heldOrRefused(context, wish)) ?? bookAlone(context, wish);
}
