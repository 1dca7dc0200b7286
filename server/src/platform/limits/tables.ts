import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

/** In the database, so that a limit holds across processes. */
export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
