import type { Language } from '@vetpractice/contract/api';
import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../platform/database/columns';

export const practices = pgTable('practices', {
  id: primaryId(),
  name: text().notNull(),
  timezone: text().notNull(),
  language: text().$type<Language>().notNull(),
  checkinSecret: text().notNull(),
  phone: text(),
  address: text(),
  taxNumber: text(),
  bankDetails: text(),
  autoAccept: boolean().notNull().default(true),
  cancelHours: integer().notNull().default(24),
  bookingDays: integer().notNull().default(84),
  reasons: text().array().notNull(),
  rooms: text().array().notNull(),
  createdAt: instant().notNull(),
});
