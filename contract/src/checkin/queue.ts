import { z } from 'zod';

import {
  blankAsNull,
  endpoint,
  idParams,
  idSchema,
  listOf,
  optionalText,
  phoneSchema,
} from '../api';
import { type Appointment, appointmentSchema, QUEUE_HOURS, waitLocationSchema } from '../booking';
import { petNameSchema, speciesSchema } from '../pets';
import { addMs, HOUR_MS, type Instant } from '../time';
import { isPresent } from './arrival';

export type Queued = Pick<Appointment, 'id' | 'state' | 'start' | 'checkedInAt' | 'emergency'>;

/** The earliest check-in that still counts. */
export function queueCutoff(now: Instant): Instant {
  return addMs(now, -QUEUE_HOURS * HOUR_MS);
}

/** Waiting or called, and not left over from another day. */
export function isInProgress(visit: Queued, now: Instant): boolean {
  return isPresent(visit) && (visit.checkedInAt ?? '') >= queueCutoff(now);
}

/** Arriving early gains nothing, and arriving late loses the booked place. */
function placeOf({ id, emergency, start, checkedInAt }: Queued): string {
  const arrival = checkedInAt ?? start;
  return `${emergency ? 0 : 1}${start > arrival ? start : arrival}${arrival}${id}`;
}

/** Those of one practice's visits that wait, the next one first. */
export function queueOf<Visit extends Queued>(visits: readonly Visit[], now: Instant): Visit[] {
  return visits
    .filter((visit) => visit.state === 'checked_in' && isInProgress(visit, now))
    .sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));
}

const WAIT_STEP_MINUTES = 5;

/** `waitMinutes` adds up the visits ahead, which is less exact than it looks. */
export function roughWait(waitMinutes: number): number {
  return Math.ceil(waitMinutes / WAIT_STEP_MINUTES) * WAIT_STEP_MINUTES;
}

export const listVisits = endpoint({
  method: 'GET',
  path: '/me/visits',
  summary: "The caller's own visits that are waiting or called",
  access: 'user',
  response: listOf(appointmentSchema),
  subjects: ['appointment'],
});

export const updateWaiting = endpoint({
  method: 'PATCH',
  path: '/appointments/:id/waiting',
  summary: 'Say where the owner waits. Staff can also mark an emergency',
  access: 'user',
  params: idParams,
  body: z.object({
    waitLocation: waitLocationSchema.optional(),
    emergency: z.boolean().optional(),
  }),
  response: appointmentSchema,
  subjects: ['appointment'],
});

const walkInDetails = z.object({
  reason: optionalText(80),
  emergency: z.boolean().default(false),
  waitLocation: waitLocationSchema.default('room'),
});

export const newWalkInSchema = walkInDetails.extend({
  practiceId: idSchema.optional(),
  name: petNameSchema,
  species: speciesSchema,
  ownerName: optionalText(100),
  ownerPhone: blankAsNull(phoneSchema).optional(),
});

export const addWalkIn = endpoint({
  method: 'POST',
  path: '/walk-ins',
  summary: 'Put a pet that the practice does not know into the queue',
  access: 'staff',
  body: newWalkInSchema,
  response: appointmentSchema,
  creates: true,
  subjects: ['appointment', 'pet', 'client'],
});

export const addPatientWalkIn = endpoint({
  method: 'POST',
  path: '/pets/:id/walk-ins',
  summary: 'Put a known patient into the queue without a booking',
  access: 'staff',
  params: idParams,
  body: walkInDetails,
  response: appointmentSchema,
  creates: true,
  subjects: ['appointment'],
});
export type WalkInDetails = z.output<typeof walkInDetails>;
