import type {
  Answers,
  DocumentState,
  DocumentType,
  FormField,
  Strokes,
} from '@vetpractice/contract/documents';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../platform/database/columns';
import { appointments } from '../booking/tables';
import { practices } from '../practice/tables';

/**
 * One version of a template's text, never changed once written. Pointing at it is what freezes
 * a sent document, and spares each booking from copying the text.
 */
export const documentWordings = pgTable('document_wordings', {
  id: primaryId(),
  /** Outlives the template. */
  templateId: uuid().notNull(),
  type: text().$type<DocumentType>().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  fields: jsonb().$type<FormField[]>().notNull(),
});

export const documentTemplates = pgTable(
  'document_templates',
  {
    id: primaryId(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    wordingId: uuid()
      .notNull()
      .references(() => documentWordings.id),
    position: integer().notNull(),
    skippedReasons: text().array().notNull(),
    sample: boolean().notNull(),
  },
  (table) => [index().on(table.practiceId, table.position)],
);

export const documents = pgTable(
  'documents',
  {
    id: primaryId(),
    appointmentId: uuid()
      .notNull()
      .references(() => appointments.id),
    wordingId: uuid()
      .notNull()
      .references(() => documentWordings.id),
    position: integer().notNull(),
    state: text().$type<DocumentState>().notNull().default('pending'),
    answers: jsonb().$type<Answers>(),
    signature: jsonb().$type<Strokes>(),
    submittedAt: instant(),
    /** Names as they were then: a signed document outlasts the account. */
    signedBy: text(),
    acceptedAt: instant(),
    acceptedBy: text(),
  },
  (table) => [index().on(table.appointmentId)],
);
