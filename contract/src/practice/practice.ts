import { z } from 'zod';

import {
  because,
  blankAsNull,
  endpoint,
  idParams,
  languageSchema,
  optionalText,
  phoneSchema,
  requiredText,
} from '../api';
import { zoneOffsetsSchema } from '../time';

export const practiceSchema = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  offsets: zoneOffsetsSchema,
  /** Of the practice's sample texts, and of mail to people with no account. */
  language: languageSchema,
  phone: z.string().nullable(),
  address: z.string().nullable(),
  taxNumber: z.string().nullable(),
  bankDetails: z.string().nullable(),
  autoAccept: z.boolean(),
  cancelHours: z.number(),
  bookingDays: z.number(),
  reasons: z.array(z.string()),
  rooms: z.array(z.string()),
});
export type Practice = z.infer<typeof practiceSchema>;

function distinctNames(maxLength: number): z.ZodArray<z.ZodString> {
  return z
    .array(requiredText(maxLength))
    .max(50)
    .refine(
      (names) => new Set(names.map((name) => name.toLowerCase())).size === names.length,
      because('repeated_entry', 'An entry appears twice'),
    );
}

export const practiceChangesSchema = z.object({
  name: requiredText(100).optional(),
  timezone: requiredText(60).optional(),
  phone: blankAsNull(phoneSchema).optional(),
  address: optionalText(300),
  taxNumber: optionalText(40),
  bankDetails: optionalText(300),
  autoAccept: z.boolean().optional(),
  cancelHours: z.int().min(0).max(720).optional(),
  bookingDays: z.int().min(1).max(365).optional(),
  reasons: distinctNames(80).min(1).optional(),
  rooms: distinctNames(30).optional(),
});

export const getPractice = endpoint({
  method: 'GET',
  path: '/practices/:id',
  summary: 'Read a linked practice',
  access: 'user',
  params: idParams,
  response: practiceSchema,
  subjects: ['practice'],
});

export const updatePractice = endpoint({
  method: 'PATCH',
  path: '/practices/:id',
  summary: "Change the practice's settings",
  access: 'manager',
  params: idParams,
  body: practiceChangesSchema,
  response: practiceSchema,
  subjects: ['practice', 'slot'],
});
