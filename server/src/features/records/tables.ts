import type { RecordType } from '@vetpractice/contract/records';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../platform/database/columns';
import { users } from '../auth/tables';
import { files } from '../files/tables';
import { pets } from '../pets/tables';

export const medicalRecords = pgTable(
  'medical_records',
  {
    id: primaryId(),
    petId: uuid()
      .notNull()
      .references(() => pets.id),
    type: text().$type<RecordType>().notNull(),
    title: text().notNull(),
    date: date().notNull(),
    fileId: uuid()
      .unique()
      .references(() => files.id),
    text: text(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    withdrawnBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    withdrawnAt: instant(),
  },
  (table) => [
    index().on(table.petId, table.date, table.createdAt, table.id),
    // Erasing any account looks for it in both.
    index().on(table.createdBy),
    index().on(table.withdrawnBy),
  ],
);

export const medications = pgTable(
  'medications',
  {
    id: primaryId(),
    petId: uuid()
      .notNull()
      .references(() => pets.id),
    name: text().notNull(),
    dose: text().notNull(),
    frequency: text().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    withdrawnAt: instant(),
  },
  (table) => [index().on(table.petId)],
);
