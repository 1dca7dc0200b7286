import type { Language } from '@vetpractice/contract/api';
import type { Role } from '@vetpractice/contract/auth';
import type { SQL } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../platform/database/columns';
import { searchable, searchTextOf } from '../../platform/database/searchable';
import { practices } from '../practice/tables';

export const users = pgTable('users', {
  id: primaryId(),
  email: text().notNull().unique(),
  name: text().notNull(),
  phone: text(),
  address: text(),
  language: text().$type<Language>().notNull(),
  pushToken: text(),
  /** Set while the account is deleted and signing in would still bring it back. */
  eraseAt: instant(),
  createdAt: instant().notNull(),
});

export const practiceLinks = pgTable(
  'practice_links',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    role: text().$type<Role>().notNull(),
    manager: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.practiceId] }),
    index().on(table.practiceId, table.role),
  ],
);

export interface ContactDetails {
  name: string;
  phone: string | null;
  email: string | null;
  address: string | null;
}

/** An owner as one practice knows them. Pets, visits and bills belong to this, not to the account. */
export const clients = pgTable(
  'clients',
  {
    id: primaryId(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    phone: text(),
    email: text(),
    address: text(),
    /** What the desk had on record when an account was attached, in case that was a mistake. */
    deskDetails: jsonb().$type<ContactDetails>(),
    sortName: text()
      .notNull()
      .generatedAlwaysAs((): SQL => searchable(clients.name)),
    searchText: text().generatedAlwaysAs((): SQL =>
      searchTextOf([clients.name, clients.email], [clients.phone]),
    ),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.practiceId),
    index('clients_by_name').on(table.practiceId, table.sortName, table.id),
    index('clients_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

/** A token: a user's, or a reception display's. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    tokenHash: text().notNull().unique(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    displayPracticeId: uuid().references(() => practices.id),
    displayName: text(),
    /** The member of staff who set the display up. */
    displayCreatedBy: uuid(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.displayPracticeId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  /** A long code can't be guessed, so wrong tries don't end it. */
  long: boolean().notNull(),
  wrongTries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    code: text().notNull().unique(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    email: text().notNull(),
    role: text().$type<Role>().notNull(),
    manager: boolean().notNull(),
    clientId: uuid().references(() => clients.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
    usedBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
    createdBy: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.practiceId, table.createdAt, table.id),
    index().on(table.email),
    index().on(table.clientId),
    index().on(table.usedBy),
  ],
);
