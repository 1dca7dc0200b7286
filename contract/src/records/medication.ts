import { z } from 'zod';

import { because, emptyBody, endpoint, idParams, listOf, pageQuery, requiredText } from '../api';
import { dateSchema } from '../time';
import type { CalendarDate } from '../time';

export const medicationSchema = z.object({
  id: z.string(),
  petId: z.string(),
  name: z.string(),
  dose: z.string(),
  frequency: z.string(),
  startDate: z.string(),
  /** The last day on which it is given. */
  endDate: z.string().nullable(),
});
export type Medication = z.infer<typeof medicationSchema>;

export const medicationInputSchema = z
  .object({
    name: requiredText(200),
    dose: requiredText(100),
    frequency: requiredText(100),
    startDate: dateSchema,
    endDate: dateSchema.nullable().default(null),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    ...because('ends_before_start', 'The last day is before the first'),
    path: ['endDate'],
  });

export type MedicationPhase = 'planned' | 'current' | 'ended';

export function medicationPhase(
  { startDate, endDate }: Pick<Medication, 'startDate' | 'endDate'>,
  today: CalendarDate,
): MedicationPhase {
  if (startDate > today) return 'planned';
  return endDate !== null && endDate < today ? 'ended' : 'current';
}

export const listMedications = endpoint({
  method: 'GET',
  path: '/pets/:id/medications',
  summary: "List a pet's medications: those with no end first, then by last day, latest first",
  access: 'user',
  params: idParams,
  query: pageQuery,
  response: listOf(medicationSchema),
  subjects: ['record'],
});

export const getMedication = endpoint({
  method: 'GET',
  path: '/medications/:id',
  summary: 'Read a medication',
  access: 'user',
  params: idParams,
  response: medicationSchema,
  subjects: ['record'],
});

export const createMedication = endpoint({
  method: 'POST',
  path: '/pets/:id/medications',
  summary: "Add a medication to a pet's file",
  access: 'staff',
  params: idParams,
  body: medicationInputSchema,
  response: medicationSchema,
  creates: true,
  subjects: ['record'],
});

export const updateMedication = endpoint({
  method: 'PUT',
  path: '/medications/:id',
  summary: 'Correct or end a medication',
  access: 'staff',
  params: idParams,
  body: medicationInputSchema,
  response: medicationSchema,
  subjects: ['record'],
});

export const withdrawMedication = endpoint({
  method: 'POST',
  path: '/medications/:id/withdraw',
  summary: "Take a misfiled medication out of the pet's file",
  access: 'staff',
  params: idParams,
  body: emptyBody,
  subjects: ['record'],
});
