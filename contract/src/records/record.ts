import { z } from 'zod';

import {
  emptyBody,
  endpoint,
  idParams,
  listOf,
  optionalText,
  pageQuery,
  requiredText,
} from '../api';
import { fileTypeSchema, fileUrlSchema } from '../files';
import { dateSchema } from '../time';
import type { CalendarDate } from '../time';

export const RECORD_TYPES = [
  'xray',
  'blood',
  'finding',
  'purchase_exam',
  'ultrasound',
  'other',
] as const;
export const recordTypeSchema = z.enum(RECORD_TYPES);
export type RecordType = z.infer<typeof recordTypeSchema>;

export const RECORD_SUMMARY_LENGTH = 140;

/** A record as the file lists it: small, so that a phone can keep the whole list. */
export const recordEntrySchema = z.object({
  id: z.string(),
  petId: z.string(),
  type: recordTypeSchema,
  title: z.string(),
  date: z.string(),
  fileUrl: z.string().nullable(),
  mime: fileTypeSchema.nullable(),
  /** The start of `text`. */
  summary: z.string().nullable(),
});
export type RecordEntry = z.infer<typeof recordEntrySchema>;

export const medicalRecordSchema = recordEntrySchema.extend({
  practiceId: z.string(),
  petName: z.string(),
  text: z.string().nullable(),
  createdBy: z.string().nullable(),
  createdByName: z.string().nullable(),
  /** Only staff are shown a withdrawn record. */
  withdrawnAt: z.string().nullable(),
});
export type MedicalRecord = z.infer<typeof medicalRecordSchema>;

export const recordInputSchema = z.object({
  type: recordTypeSchema,
  title: requiredText(200),
  date: dateSchema,
  fileUrl: fileUrlSchema.nullish(),
  text: optionalText(20_000),
});

export function isRecordDateAllowed(date: CalendarDate, today: CalendarDate): boolean {
  return date <= today;
}

export const listRecords = endpoint({
  method: 'GET',
  path: '/pets/:id/records',
  summary: "List a pet's records, newest first",
  access: 'user',
  params: idParams,
  query: pageQuery.extend({ type: recordTypeSchema.optional() }),
  response: listOf(recordEntrySchema),
  subjects: ['record'],
});

export const getRecord = endpoint({
  method: 'GET',
  path: '/records/:id',
  summary: 'Read a record',
  access: 'user',
  params: idParams,
  response: medicalRecordSchema,
  subjects: ['record'],
});

export const createRecord = endpoint({
  method: 'POST',
  path: '/pets/:id/records',
  summary: "Add a record to a pet's file",
  access: 'staff',
  params: idParams,
  body: recordInputSchema,
  response: medicalRecordSchema,
  creates: true,
  subjects: ['record'],
});

export const withdrawRecord = endpoint({
  method: 'POST',
  path: '/records/:id/withdraw',
  summary: "Take a misfiled record out of the pet's file",
  access: 'staff',
  params: idParams,
  body: emptyBody,
  response: medicalRecordSchema,
  subjects: ['record'],
});
