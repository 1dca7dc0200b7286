import { z } from 'zod';

import { emptyBody, endpoint, idParams, idSchema, listOf } from '../api';
import { answersSchema } from './answers';
import { formFieldSchema } from './formFields';
import { signatureDrawingSchema, signatureSchema } from './signature';

export const DOCUMENT_TYPES = ['contract', 'anaesthesia', 'privacy', 'history_form'] as const;
export const documentTypeSchema = z.enum(DOCUMENT_TYPES);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export const documentStateSchema = z.enum(['pending', 'submitted', 'accepted']);
export type DocumentState = z.infer<typeof documentStateSchema>;

/** What a list needs: no text and no answers. */
export const documentSummarySchema = z.object({
  id: z.string(),
  appointmentId: z.string(),
  type: documentTypeSchema,
  title: z.string(),
  state: documentStateSchema,
});
export type DocumentSummary = z.infer<typeof documentSummarySchema>;

export const documentRequestSchema = documentSummarySchema.extend({
  body: z.string(),
  fields: z.array(formFieldSchema),
  answers: answersSchema.nullable(),
  /** An SVG image, read with the bearer header. */
  signatureUrl: z.string().nullable(),
  /** Null on an accepted document means that it was signed on paper. */
  submittedAt: z.string().nullable(),
  signedBy: z.string().nullable(),
  acceptedAt: z.string().nullable(),
  acceptedBy: z.string().nullable(),
});
export type DocumentRequest = z.infer<typeof documentRequestSchema>;

export function pendingOf<Item extends { state: DocumentState }>(documents: Item[]): Item[] {
  return documents.filter((document) => document.state === 'pending');
}

export const documentDetailSchema = documentRequestSchema.extend({
  practiceId: z.string(),
  clientId: z.string(),
  petName: z.string(),
  signature: signatureDrawingSchema.nullable(),
});
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

const documentToSignSchema = documentRequestSchema.extend({
  /** For a pending history form, what was last answered for this pet. */
  lastAnswers: answersSchema.nullable(),
});
export type DocumentToSign = z.infer<typeof documentToSignSchema>;

export const listVisitDocuments = endpoint({
  method: 'GET',
  path: '/appointments/:id/documents',
  summary: "Read an appointment's documents in the order of signing",
  access: 'user',
  params: idParams,
  response: listOf(documentToSignSchema).extend({ petName: z.string() }),
  subjects: ['document', 'appointment'],
});

export const sendDocument = endpoint({
  method: 'POST',
  path: '/appointments/:id/documents',
  summary: 'Send one more document before a visit',
  access: 'staff',
  params: idParams,
  body: z.object({ templateId: idSchema }),
  response: documentRequestSchema,
  creates: true,
  subjects: ['document', 'appointment'],
});

export const getDocument = endpoint({
  method: 'GET',
  path: '/documents/:id',
  summary: 'Read a document with its answers and signature',
  access: 'user',
  params: idParams,
  response: documentDetailSchema,
  subjects: ['document'],
});

export const getSignatureImage = endpoint({
  method: 'GET',
  path: '/documents/:id/signature',
  summary: 'Read the signature as an SVG image',
  access: 'user',
  params: idParams,
});

export const submitDocument = endpoint({
  method: 'POST',
  path: '/documents/:id/submit',
  summary: 'Answer and sign a pending document, as its owner',
  access: 'user',
  params: idParams,
  body: z.object({
    /** By field key; checked against the document's own fields with `answersTo`. */
    answers: z.record(z.string(), z.unknown()).nullish(),
    signature: signatureSchema,
  }),
  response: documentRequestSchema,
  subjects: ['document', 'appointment'],
});

export const acceptDocument = endpoint({
  method: 'POST',
  path: '/documents/:id/accept',
  summary: 'Accept a submitted document, or a pending one as signed on paper',
  access: 'staff',
  params: idParams,
  body: emptyBody,
  response: documentRequestSchema,
  subjects: ['document', 'appointment'],
});
