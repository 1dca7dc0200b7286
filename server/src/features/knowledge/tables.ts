import type { Species } from '@vetpractice/contract/pets';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../platform/database/columns';
import { practices } from '../practice/tables';

export const articles = pgTable(
  'articles',
  {
    id: primaryId(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    title: text().notNull(),
    category: text().notNull(),
    body: text().notNull(),
    species: text().array().$type<Species[]>().notNull(),
    /** Title, category and body as the search compares them: too long to fold on every search. */
    searchText: text().notNull(),
    publishedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.practiceId, table.publishedAt, table.id),
    index().on(table.practiceId, table.updatedAt, table.id),
    index('articles_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);
