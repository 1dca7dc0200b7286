import type { PlanKind, PlanState } from '@vetpractice/contract/plans';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../platform/database/columns';
import { pets } from '../pets/tables';

export const planItems = pgTable(
  'plan_items',
  {
    id: primaryId(),
    petId: uuid()
      .notNull()
      .references(() => pets.id),
    kind: text().$type<PlanKind>().notNull(),
    title: text().notNull(),
    dueAt: instant().notNull(),
    repeatDays: integer(),
    state: text().$type<PlanState>().notNull().default('open'),
    /** When it was done or skipped. */
    closedAt: instant(),
  },
  (table) => [index().on(table.petId, table.state, table.dueAt)],
);
