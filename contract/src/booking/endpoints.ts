import { z } from 'zod';

import {
  emptyBody,
  endpoint,
  idParams,
  idSchema,
  listOf,
  optionalText,
  pageQuery,
  requiredText,
} from '../api';
import { documentRequestSchema } from '../documents';
import { appointmentSchema, appointmentStateSchema } from './appointment';
import { MOVES, type Move } from './moves';
import { practiceQuery } from './slots';

export const MAX_NOTE_LENGTH = 500;

export const bookingInputSchema = z.object({
  petId: idSchema,
  slotId: idSchema,
  /** An owner picks one of the practice's reasons; staff may write any. */
  reason: requiredText(80),
  note: optionalText(MAX_NOTE_LENGTH),
});

/** The refusals after which another time must be chosen. */
export const SLOT_REFUSALS = ['slot_taken', 'slot_closed', 'slot_begun', 'already_booked'] as const;
export type SlotRefusal = (typeof SLOT_REFUSALS)[number];

export const bookAppointment = endpoint({
  method: 'POST',
  path: '/appointments',
  summary: 'Book a slot; the same pet and slot again answers 200 with the appointment it has',
  access: 'user',
  body: bookingInputSchema,
  response: appointmentSchema,
  creates: true,
  subjects: ['appointment', 'slot', 'document'],
});

export const listAppointments = endpoint({
  method: 'GET',
  path: '/appointments',
  summary: "List one's own appointments or, as staff, a pet's or the practice's",
  access: 'user',
  query: pageQuery.extend({
    /** Upcoming ones come soonest first; otherwise the latest are first. */
    when: z.enum(['upcoming', 'past']).optional(),
    petId: idSchema.optional(),
    /** Staff who keep pets of their own say so to see only those. */
    own: z.enum(['true']).optional(),
  }),
  response: listOf(appointmentSchema),
  subjects: ['appointment', 'document', 'pet'],
});

export const listRequests = endpoint({
  method: 'GET',
  path: '/appointments/requests',
  summary: 'List the requests that await an answer, soonest first',
  access: 'staff',
  query: pageQuery.extend(practiceQuery.shape),
  response: listOf(appointmentSchema),
  subjects: ['appointment'],
});

const appointmentDetailSchema = appointmentSchema.extend({
  documents: z.array(documentRequestSchema),
});
export type AppointmentDetail = z.infer<typeof appointmentDetailSchema>;

export const getAppointment = endpoint({
  method: 'GET',
  path: '/appointments/:id',
  summary: 'Read an appointment with its documents',
  access: 'user',
  params: idParams,
  response: appointmentDetailSchema,
  subjects: ['appointment', 'document', 'pet'],
});

export const listAppointmentMoves = endpoint({
  method: 'GET',
  path: '/appointments/:id/moves',
  summary: 'List who did what to an appointment, and when',
  access: 'staff',
  params: idParams,
  query: pageQuery,
  response: listOf(
    z.object({
      position: z.number(),
      move: z.enum(['book', ...(Object.keys(MOVES) as Move[])]),
      state: appointmentStateSchema,
      start: z.string(),
      by: z.string().nullable(),
      at: z.string(),
    }),
  ),
  subjects: ['appointment'],
});

export const stateReasonSchema = z.object({ reason: optionalText(300) });

const moveRoute = {
  method: 'POST',
  params: idParams,
  response: appointmentSchema,
  subjects: ['appointment', 'slot', 'document'],
} as const;

export const confirmAppointment = endpoint({
  ...moveRoute,
  path: '/appointments/:id/confirm',
  summary: 'Confirm a request',
  access: 'staff',
  body: emptyBody,
});

export const declineAppointment = endpoint({
  ...moveRoute,
  path: '/appointments/:id/decline',
  summary: 'Decline a request and free its place',
  access: 'staff',
  body: stateReasonSchema,
});

export const cancelAppointment = endpoint({
  ...moveRoute,
  path: '/appointments/:id/cancel',
  summary: 'Cancel an appointment and free its place',
  access: 'user',
  body: stateReasonSchema,
});

export const moveAppointment = endpoint({
  ...moveRoute,
  path: '/appointments/:id/move',
  summary: 'Move an appointment to another slot, with its documents',
  access: 'user',
  body: z.object({ slotId: idSchema }),
});
