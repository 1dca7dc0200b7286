import { z } from 'zod';

import { endpoint, idParams, idSchema, listOf, requiredText } from '../api';
import { documentTypeSchema } from './document';
import { formFieldSchema, formFieldsInputSchema } from './formFields';

export const MAX_DOCUMENT_TEMPLATES = 20;

export const documentTemplateSchema = z.object({
  id: z.string(),
  practiceId: z.string(),
  type: documentTypeSchema,
  title: z.string(),
  body: z.string(),
  fields: z.array(formFieldSchema),
  /** The reasons that do not send it, so that a new or renamed reason never goes without. */
  skippedReasons: z.array(z.string()),
  /** As it came with the practice: nobody has reviewed and saved it yet. */
  sample: z.boolean(),
});
export type DocumentTemplate = z.infer<typeof documentTemplateSchema>;

export const templateInputSchema = z.object({
  type: documentTypeSchema,
  title: requiredText(100),
  body: requiredText(30_000),
  fields: formFieldsInputSchema.default([]),
  skippedReasons: z.array(requiredText(80)).max(50).default([]),
});
export type TemplateInput = z.output<typeof templateInputSchema>;

const staffRoute = { access: 'staff', subjects: ['document_template'] } as const;

export const listDocumentTemplates = endpoint({
  ...staffRoute,
  method: 'GET',
  path: '/document-templates',
  summary: "List the practice's document templates",
  query: z.object({ practiceId: idSchema.optional() }),
  response: listOf(documentTemplateSchema),
});

export const createDocumentTemplate = endpoint({
  ...staffRoute,
  method: 'POST',
  path: '/document-templates',
  summary: 'Add a document template',
  body: templateInputSchema.extend({ practiceId: idSchema.optional() }),
  response: documentTemplateSchema,
  creates: true,
});

export const replaceDocumentTemplate = endpoint({
  ...staffRoute,
  method: 'PUT',
  path: '/document-templates/:id',
  summary: 'Save a document template; documents already sent keep their text',
  params: idParams,
  body: templateInputSchema,
  response: documentTemplateSchema,
});

export const deleteDocumentTemplate = endpoint({
  ...staffRoute,
  method: 'DELETE',
  path: '/document-templates/:id',
  summary: 'Remove a document template; documents already sent stay',
  params: idParams,
});
