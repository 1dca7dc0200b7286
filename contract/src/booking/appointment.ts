import { z } from 'zod';

import { speciesSchema } from '../pets';

export const APPOINTMENT_STATES = [
  'requested',
  'confirmed',
  'declined',
  'cancelled',
  'checked_in',
  'called',
  'completed',
  'no_show',
] as const;
export const appointmentStateSchema = z.enum(APPOINTMENT_STATES);
export type AppointmentState = z.infer<typeof appointmentStateSchema>;

/** Booked, and the pet has not arrived yet. */
export const PLANNED_STATES = ['requested', 'confirmed'] as const satisfies AppointmentState[];
/** The pet is at the practice. */
export const PRESENT_STATES = ['checked_in', 'called'] as const satisfies AppointmentState[];
/** Every other state holds a place in its slot. */
export const RELEASED_STATES = ['declined', 'cancelled'] as const satisfies AppointmentState[];

export function isOneOf(state: AppointmentState, states: readonly AppointmentState[]): boolean {
  return states.includes(state);
}

export const WAIT_LOCATIONS = ['car', 'outside', 'room'] as const;
export const waitLocationSchema = z.enum(WAIT_LOCATIONS);
export type WaitLocation = z.infer<typeof waitLocationSchema>;

/** How long after check-in a visit stays in the queue and on the owner's Home. */
export const QUEUE_HOURS = 12;

export const appointmentSchema = z.object({
  id: z.string(),
  practiceId: z.string(),
  petId: z.string(),
  petName: z.string(),
  species: speciesSchema,
  petPhotoUrl: z.string().nullable(),
  ownerId: z.string(),
  clientId: z.string(),
  ownerName: z.string(),
  ownerPhone: z.string().nullable(),
  ownerHasApp: z.boolean(),
  /** Null for a walk-in. */
  slotId: z.string().nullable(),
  start: z.string(),
  durationMin: z.number(),
  reason: z.string(),
  note: z.string().nullable(),
  state: appointmentStateSchema,
  stateChangedAt: z.string(),
  /** Why it was declined or cancelled. */
  stateReason: z.string().nullable(),
  pendingDocuments: z.array(z.object({ id: z.string(), title: z.string() })),
  emergency: z.boolean(),
  checkedInAt: z.string().nullable(),
  waitLocation: waitLocationSchema.nullable(),
  queuePos: z.number().nullable(),
  /** The planned length of the visits ahead in the queue. */
  waitMinutes: z.number().nullable(),
  room: z.string().nullable(),
  callCount: z.number(),
  calledAt: z.string().nullable(),
  callSeenAt: z.string().nullable(),
  callAnsweredAt: z.string().nullable(),
  callMailedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Appointment = z.infer<typeof appointmentSchema>;
