import { z } from 'zod';

import { SUBJECTS } from '../api';

export const LIVE_PATH = '/live';
export const HEARTBEAT_MS = 10_000;
/** The close code for a token that is wrong or has ended. Reconnect after any other. */
export const CLOSE_UNAUTHORIZED = 4401;

export const liveHelloSchema = z.object({ token: z.string().max(200) });

export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('changed'), subject: z.enum(SUBJECTS), id: z.string().optional() }),
  z.object({
    type: z.literal('called'),
    appointmentId: z.string(),
    room: z.string(),
    /** Counts this visit's calls, so that a repeated message rings once. */
    callCount: z.number(),
  }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
