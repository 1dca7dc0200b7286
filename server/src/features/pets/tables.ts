import type { Sex, Species } from '@vetpractice/contract/pets';
import type { SQL } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../platform/database/columns';
import { searchTextOf } from '../../platform/database/searchable';
import { clients } from '../auth/tables';
import { practices } from '../practice/tables';

export const pets = pgTable(
  'pets',
  {
    id: primaryId(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    clientId: uuid()
      .notNull()
      .references(() => clients.id),
    name: text().notNull(),
    species: text().$type<Species>().notNull(),
    breed: text(),
    sex: text().$type<Sex>().notNull().default('unknown'),
    neutered: boolean().notNull().default(false),
    birthDate: date(),
    microchip: text(),
    passportNumber: text(),
    photoUrl: text(),
    searchText: text().generatedAlwaysAs((): SQL =>
      searchTextOf([pets.name], [pets.microchip, pets.passportNumber]),
    ),
    deceasedOn: date(),
    deletedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.clientId),
    index().on(table.practiceId, table.name, table.id),
    index('pets_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);
