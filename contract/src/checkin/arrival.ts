import { z } from 'zod';

import { because, endpoint, idParams, plainText, withoutSeparators } from '../api';
import {
  type Appointment,
  appointmentSchema,
  isOneOf,
  PRESENT_STATES,
  waitLocationSchema,
} from '../booking';
import { addMs, type Instant, MINUTE_MS } from '../time';
import { CHECKIN_DIGITS } from './dayCode';

export const OPENS_MS_BEFORE = 60 * MINUTE_MS;
export const CLOSES_MS_AFTER = 30 * MINUTE_MS;

/** Both ends are inclusive. */
export function checkinWindow(start: Instant): { opensAt: Instant; closesAt: Instant } {
  return { opensAt: addMs(start, -OPENS_MS_BEFORE), closesAt: addMs(start, CLOSES_MS_AFTER) };
}

export function windowRefusal(start: Instant, now: Instant): 'too_early' | 'too_late' | null {
  const { opensAt, closesAt } = checkinWindow(start);
  if (now < opensAt) return 'too_early';
  return now > closesAt ? 'too_late' : null;
}

export const checkinRefusalSchema = z.enum([
  'not_confirmed',
  'too_early',
  'too_late',
  'documents_pending',
]);
export type CheckinRefusal = z.infer<typeof checkinRefusalSchema>;

export function isPresent({ state }: Pick<Appointment, 'state'>): boolean {
  return isOneOf(state, PRESENT_STATES);
}

/** The first reason why a visit can't be checked in, given a right code. The desk has no window. */
export function checkinRefusal(
  visit: Pick<Appointment, 'state' | 'start' | 'pendingDocuments'>,
  now: Instant,
  by: 'code' | 'desk',
): CheckinRefusal | null {
  if (visit.state !== 'confirmed') return 'not_confirmed';
  const outside = by === 'code' ? windowRefusal(visit.start, now) : null;
  return outside ?? (visit.pendingDocuments.length > 0 ? 'documents_pending' : null);
}

const typedDigits = plainText(40).transform((typed) => withoutSeparators(typed.normalize('NFKC')));

export const codeEntrySchema = z.object({
  code: typedDigits.refine(
    (code) => code.length === CHECKIN_DIGITS,
    because('code_incomplete', 'Enter all 6 digits'),
  ),
});

const arrivalSchema = z.object({
  payload: z.string().trim().toLowerCase().max(8000).optional(),
  code: typedDigits.optional(),
  waitLocation: waitLocationSchema.nullish(),
});
export type Arrival = z.output<typeof arrivalSchema>;

export const checkIn = endpoint({
  method: 'POST',
  path: '/appointments/:id/checkin',
  summary: "Check in with the day's QR payload or 6-digit code. Staff at the desk send neither",
  access: 'user',
  params: idParams,
  body: arrivalSchema,
  response: appointmentSchema,
  subjects: ['appointment'],
});

const scanOutcomeSchema = z.object({
  practiceId: z.string(),
  /** Includes those that were checked in already. */
  checkedIn: z.array(appointmentSchema),
  refused: z.array(z.object({ appointment: appointmentSchema, code: checkinRefusalSchema })),
});
export type ScanOutcome = z.infer<typeof scanOutcomeSchema>;

export const checkInAll = endpoint({
  method: 'POST',
  path: '/checkin',
  summary: "Check in all of the caller's pets that are due, and say which could not be",
  access: 'user',
  body: arrivalSchema,
  response: scanOutcomeSchema,
  subjects: ['appointment'],
});
