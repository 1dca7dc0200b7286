import { z } from 'zod';

import { emptyBody, endpoint, idParams, requiredText } from '../api';
import { type Appointment, appointmentSchema } from '../booking';
import { type Instant, msBetween } from '../time';

/** After this long an unseen call reads "Not reached", and an unanswered one is mailed. */
export const CALL_PATIENCE_MS = 20_000;
/** How often the app asks for a call that no push could announce. */
export const CALL_POLL_MS = 15_000;

export type Receipt = 'no_app' | 'sent' | 'seen' | 'on_my_way' | 'not_reached';

/** What reception knows of a visit's latest call. */
export function callReceipt(
  call: Pick<Appointment, 'ownerHasApp' | 'calledAt' | 'callSeenAt' | 'callAnsweredAt'>,
  now: Instant,
): Receipt {
  if (call.callAnsweredAt) return 'on_my_way';
  if (call.callSeenAt) return 'seen';
  if (!call.ownerHasApp) return 'no_app';
  return msBetween(call.calledAt ?? now, now) < CALL_PATIENCE_MS ? 'sent' : 'not_reached';
}

/** For the sentence "Please come in, room …", where staff may have typed the word too. */
export function bareRoom(room: string | null): string {
  return (room ?? '').replace(/^(room|raum)\s+(?=\S)/i, '');
}

export const callSchema = z.object({
  room: requiredText(30),
  /** The `callCount` that this desk had on its screen. */
  callsSeen: z.int().min(0).optional(),
});

const staffMove = {
  method: 'POST',
  access: 'staff',
  params: idParams,
  body: emptyBody,
  response: appointmentSchema,
  subjects: ['appointment'],
} as const;

export const callIn = endpoint({
  ...staffMove,
  path: '/appointments/:id/call',
  summary: 'Call a waiting patient into a room, or call again',
  body: callSchema,
});

export const undoCall = endpoint({
  ...staffMove,
  path: '/appointments/:id/undo-call',
  summary: 'Take a call back; the patient has their place again',
});

export const completeVisit = endpoint({
  ...staffMove,
  path: '/appointments/:id/complete',
  summary: 'End a visit',
});

export const markNoShow = endpoint({
  ...staffMove,
  path: '/appointments/:id/no-show',
  summary: 'Record that the patient did not come',
});

export const reopenVisit = endpoint({
  ...staffMove,
  path: '/appointments/:id/reopen',
  summary: 'Take back "completed" or "no-show", on the same day',
});

export const sendReceipt = endpoint({
  method: 'POST',
  path: '/appointments/:id/receipt',
  summary: 'Tell reception that a call was seen or answered',
  access: 'user',
  params: idParams,
  body: z.object({
    receipt: z.enum(['seen', 'on_my_way']),
    /** Which call. A receipt for an earlier one changes nothing. */
    callCount: z.int32().min(1),
  }),
  response: appointmentSchema,
  subjects: ['appointment'],
});
