import { z } from 'zod';

import { because, endpoint, idParams, idSchema, listOf, MAX_PAGE_ROWS, pageQuery } from '../api';
import { dateSchema, daysBetween, instantSchema, type CalendarDate } from '../time';

export const MAX_RANGE_DAYS = 366;
export const MAX_SLOT_MINUTES = 480;

export const durationSchema = z.int().min(5).max(MAX_SLOT_MINUTES);
export const capacitySchema = z.int().min(1).max(100_000);

export const slotSchema = z.object({
  id: z.string(),
  practiceId: z.string(),
  start: z.string(),
  durationMin: z.number(),
  capacity: z.number(),
  booked: z.number(),
});
export type Slot = z.infer<typeof slotSchema>;

interface DayRange {
  from?: CalendarDate;
  to?: CalendarDate;
}

/** Adds the rules for `from` and `to`, which are inclusive dates of the practice. */
export function withRangeRules<Schema extends z.ZodType<DayRange>>(schema: Schema): Schema {
  const days = ({ from, to }: DayRange): number => (from && to ? daysBetween(from, to) + 1 : 1);
  return schema
    .refine((range) => !(days(range) < 1), {
      ...because('range_reversed', 'The end is before the start'),
      path: ['to'],
    })
    .refine((range) => !(days(range) > MAX_RANGE_DAYS), {
      ...because('range_too_long', `A range has at most ${MAX_RANGE_DAYS} days`),
      path: ['to'],
    });
}

export const practiceQuery = z.object({ practiceId: idSchema.optional() });

export const listSlots = endpoint({
  method: 'GET',
  path: '/slots',
  summary: 'List free future slots by start',
  access: 'user',
  query: withRangeRules(
    pageQuery.extend({
      ...practiceQuery.shape,
      from: dateSchema.optional(),
      to: dateSchema.optional(),
      limit: pageQuery.shape.limit.unwrap().default(MAX_PAGE_ROWS),
    }),
  ),
  response: listOf(slotSchema),
  subjects: ['slot'],
});

export const listFreeDays = endpoint({
  method: 'GET',
  path: '/slots/days',
  summary: 'List the coming days that have a free slot, and the earliest slot',
  access: 'user',
  query: practiceQuery,
  response: z.object({ days: z.array(z.string()), earliest: slotSchema.nullable() }),
  subjects: ['slot'],
});

export const listSingleSlots = endpoint({
  method: 'GET',
  path: '/slots/single',
  summary: 'List the coming slots that were published by hand',
  access: 'staff',
  query: pageQuery.extend(practiceQuery.shape),
  response: listOf(slotSchema),
  subjects: ['slot', 'appointment'],
});

export const createSlot = endpoint({
  method: 'POST',
  path: '/slots',
  summary: 'Publish a single slot',
  access: 'staff',
  body: practiceQuery.extend({
    start: instantSchema,
    durationMin: durationSchema,
    capacity: capacitySchema,
  }),
  response: slotSchema,
  creates: true,
  subjects: ['slot'],
});

export const withdrawSlot = endpoint({
  method: 'DELETE',
  path: '/slots/:id',
  summary: 'Stop offering a single slot; its appointments stay',
  access: 'staff',
  params: idParams,
  subjects: ['slot'],
});
