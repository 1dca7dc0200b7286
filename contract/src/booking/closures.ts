import { z } from 'zod';

import { because, endpoint, idParams, listOf, optionalText, pageQuery } from '../api';
import { dateSchema, instantFrom, spanOfDays, timeOfDaySchema } from '../time';
import type { Instant, ZoneOffsets } from '../time';
import { appointmentSchema } from './appointment';
import { practiceQuery, withRangeRules } from './slots';

export const closureSchema = z.object({
  id: z.string(),
  practiceId: z.string(),
  start: z.string(),
  /** The first moment after it. */
  end: z.string(),
  reason: z.string().nullable(),
  /** Those in it that are still to be moved or cancelled. */
  appointmentCount: z.number(),
});
export type Closure = z.infer<typeof closureSchema>;

export const closureInputSchema = withRangeRules(
  practiceQuery.extend({
    from: dateSchema,
    to: dateSchema,
    /** Left out, the first and the last day are closed whole. */
    fromTime: timeOfDaySchema.nullish(),
    toTime: timeOfDaySchema.nullish(),
    reason: optionalText(200),
  }),
).refine(
  ({ from, to, fromTime, toTime }) => from !== to || !toTime || (fromTime ?? '00:00') < toTime,
  { ...because('range_reversed', 'The end is before the start'), path: ['toTime'] },
);

export function closureSpan(
  { from, to, fromTime, toTime }: z.output<typeof closureInputSchema>,
  offsets: ZoneOffsets,
): { start: Instant; end: Instant } {
  const days = spanOfDays(from, to, offsets);
  return {
    start: fromTime ? instantFrom(from, fromTime, offsets) : days.start,
    end: toTime ? instantFrom(to, toTime, offsets) : days.end,
  };
}

const staffRoute = { access: 'staff', subjects: ['slot', 'appointment'] } as const;

export const listClosures = endpoint({
  ...staffRoute,
  method: 'GET',
  path: '/closures',
  summary: 'List the closures that have not ended',
  query: pageQuery.extend(practiceQuery.shape),
  response: listOf(closureSchema),
});

export const createClosure = endpoint({
  ...staffRoute,
  method: 'POST',
  path: '/closures',
  summary: 'Close a range: its slots are no longer offered, and its appointments stay',
  body: closureInputSchema,
  response: closureSchema,
  creates: true,
});

export const getClosure = endpoint({
  ...staffRoute,
  method: 'GET',
  path: '/closures/:id',
  summary: 'Read a closure',
  params: idParams,
  response: closureSchema,
});

export const listClosureAppointments = endpoint({
  ...staffRoute,
  method: 'GET',
  path: '/closures/:id/appointments',
  summary: 'List the appointments in a closure that are still to be moved or cancelled',
  params: idParams,
  query: pageQuery,
  response: listOf(appointmentSchema),
});

export const clearClosure = endpoint({
  ...staffRoute,
  method: 'POST',
  path: '/closures/:id/clear',
  summary: 'Cancel all appointments in a closure, or move each to the next free slot after it',
  params: idParams,
  body: z.object({ action: z.enum(['cancel', 'move']), reason: optionalText(300) }),
  response: z.object({
    done: z.number(),
    /** Found no free slot, and stay as they were. */
    left: z.number(),
    /** Those of `done` whose owners have no app, as they are now. */
    toPhone: z.array(appointmentSchema),
  }),
});

export const deleteClosure = endpoint({
  ...staffRoute,
  method: 'DELETE',
  path: '/closures/:id',
  summary: 'Open a closed range again',
  params: idParams,
});
