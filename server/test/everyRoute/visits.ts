import * as booking from '@vetpractice/contract/booking';
import { callIn, checkIn } from '@vetpractice/contract/checkin';
import { acceptDocument } from '@vetpractice/contract/documents';
import { updatePractice } from '@vetpractice/contract/practice';
import { addMs, DAY_MS, MINUTE_MS } from '@vetpractice/contract/time';

import { newPet, type Scene } from './scene';

/** Far enough for an owner to cancel. */
const LATER_MS = 3 * DAY_MS;
/** Near enough to check in. */
const SOON_MS = 30 * MINUTE_MS;

export async function slotInput(scene: Scene, aheadMs = LATER_MS) {
  const start = addMs(await scene.now(), aheadMs);
  return { practiceId: scene.practiceId, start, durationMin: 20, capacity: 1 };
}

export async function newSlot(scene: Scene, aheadMs?: number): Promise<booking.Slot> {
  return scene.manager.call(booking.createSlot, { body: await slotInput(scene, aheadMs) });
}

export async function bookingInput(scene: Scene, aheadMs?: number) {
  const [pet, slot] = [await newPet(scene), await newSlot(scene, aheadMs)];
  return { petId: pet.id, slotId: slot.id, reason: scene.practice.reasons[0]!, note: 'Limps' };
}

export async function bookedVisit(scene: Scene, aheadMs?: number): Promise<booking.Appointment> {
  return scene.owner.call(booking.bookAppointment, { body: await bookingInput(scene, aheadMs) });
}

export async function requestedVisit(scene: Scene): Promise<booking.Appointment> {
  const params = { id: scene.practiceId };
  await scene.manager.call(updatePractice, { params, body: { autoAccept: false } });
  const visit = await bookedVisit(scene);
  await scene.manager.call(updatePractice, { params, body: { autoAccept: true } });
  return visit;
}

/** Starts soon, and its documents were signed on paper. */
export async function dueVisit(scene: Scene): Promise<booking.Appointment> {
  const visit = await bookedVisit(scene, SOON_MS);
  for (const { id } of visit.pendingDocuments) {
    await scene.manager.call(acceptDocument, { params: { id }, body: {} });
  }
  return visit;
}

export async function checkedInVisit(scene: Scene): Promise<booking.Appointment> {
  const { id } = await dueVisit(scene);
  return scene.manager.call(checkIn, { params: { id }, body: {} });
}

export async function calledVisit(scene: Scene): Promise<booking.Appointment> {
  const { id } = await checkedInVisit(scene);
  return scene.manager.call(callIn, { params: { id }, body: { room: '2' } });
}
