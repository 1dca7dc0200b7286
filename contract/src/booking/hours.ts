import { z } from 'zod';

import { because, endpoint, idParams, listOf } from '../api';
import { timeOfDaySchema, type TimeOfDay } from '../time';
import { capacitySchema, durationSchema, practiceQuery } from './slots';

export const MAX_SLOT_TEMPLATES = 100;
export const END_OF_DAY = '24:00';

export const slotTemplateSchema = z.object({
  id: z.string(),
  practiceId: z.string(),
  /** 1 is Monday. */
  weekday: z.number(),
  from: z.string(),
  to: z.string(),
  durationMin: z.number(),
  capacity: z.number(),
});
export type SlotTemplate = z.infer<typeof slotTemplateSchema>;
export type WeeklyHours = Omit<SlotTemplate, 'id' | 'practiceId'>;

export function minutesOf(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export const weekdaySchema = z.int().min(1).max(7);

/** A day's opening hours. Midnight as the end means the end of that day. */
export const openingSchema = z
  .object({
    from: timeOfDaySchema,
    to: timeOfDaySchema
      .or(z.literal(END_OF_DAY))
      .overwrite((to) => (to === '00:00' ? END_OF_DAY : to)),
    durationMin: durationSchema,
    capacity: capacitySchema,
  })
  .refine(({ from, to }) => from < to, {
    ...because('range_reversed', 'The end is before the start'),
    path: ['to'],
    abort: true,
  })
  .refine(({ from, to, durationMin }) => minutesOf(from) + durationMin <= minutesOf(to), {
    ...because('no_slot_fits', 'No slot of this length fits into these hours'),
    path: ['durationMin'],
  });

const weeklyHoursSchema = openingSchema.safeExtend({ weekday: weekdaySchema });
const staffRoute = { access: 'staff', subjects: ['slot'] } as const;

export const listSlotTemplates = endpoint({
  ...staffRoute,
  method: 'GET',
  path: '/slot-templates',
  summary: 'List the weekly hours',
  query: practiceQuery,
  response: listOf(slotTemplateSchema),
});

export const createSlotTemplate = endpoint({
  ...staffRoute,
  method: 'POST',
  path: '/slot-templates',
  summary: 'Add weekly hours and publish their slots `bookingDays` ahead',
  body: weeklyHoursSchema.safeExtend(practiceQuery.shape),
  response: slotTemplateSchema,
  creates: true,
});

export const replaceSlotTemplate = endpoint({
  ...staffRoute,
  method: 'PUT',
  path: '/slot-templates/:id',
  summary: 'Change weekly hours; booked appointments stay',
  params: idParams,
  body: weeklyHoursSchema,
  response: slotTemplateSchema,
});

export const deleteSlotTemplate = endpoint({
  ...staffRoute,
  method: 'DELETE',
  path: '/slot-templates/:id',
  summary: 'Remove weekly hours and their free slots; booked appointments stay',
  params: idParams,
});
