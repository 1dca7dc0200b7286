import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../database/columns';

export const outbox = pgTable(
  'outbox',
  {
    id: primaryId(),
    kind: text().notNull(),
    payload: jsonb().notNull(),
    runAt: instant().notNull(),
    attempts: integer().notNull().default(0),
    /** Set for a recurring job, whose single row stays. */
    recurring: text().unique(),
    position: integer().generatedByDefaultAsIdentity({ cycle: true }),
  },
  (table) => [index().on(table.runAt)],
);
