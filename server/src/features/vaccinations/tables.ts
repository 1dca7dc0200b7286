import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../platform/database/columns';
import { pets } from '../pets/tables';
import { practices } from '../practice/tables';

/** One row for each disease of a dose. A row is voided, never edited or deleted. */
export const vaccinations = pgTable(
  'vaccinations',
  {
    id: primaryId(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    petId: uuid()
      .notNull()
      .references(() => pets.id),
    /** Shared by the rows of a combination. */
    injectionId: uuid().notNull().defaultRandom(),
    vaccine: text().notNull(),
    product: text(),
    batch: text().notNull(),
    givenAt: date().notNull(),
    validUntil: date().notNull(),
    vetName: text().notNull(),
    // User ids with no foreign key: the clinical record outlives an erased account.
    createdBy: uuid(),
    createdAt: instant().notNull(),
    voidedBy: uuid(),
    voidedAt: instant(),
    voidReason: text(),
  },
  (table) => [
    index().on(table.petId),
    index().on(table.practiceId, table.createdAt),
    check('vaccinations_given_while_valid', sql`${table.givenAt} <= ${table.validUntil}`),
    check(
      'vaccinations_voided_with_reason',
      sql`(${table.voidedAt} is null) = (${table.voidReason} is null)`,
    ),
  ],
);

/** The secret in the address of a pet's public page. It is made when first asked for. */
export const certificateLinks = pgTable('certificate_links', {
  petId: uuid()
    .primaryKey()
    .references(() => pets.id),
  token: text().notNull().unique(),
});
