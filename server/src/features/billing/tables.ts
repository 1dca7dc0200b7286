import type { Language } from '@vetpractice/contract/api';
import type {
  Attempt,
  Invoice,
  InvoiceLine,
  Issuer,
  Party,
  PaymentMethod,
  StoredInvoiceState,
} from '@vetpractice/contract/billing';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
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
import { clients, users } from '../auth/tables';
import { pets } from '../pets/tables';
import { practices } from '../practice/tables';
import type { KlarnaAccount, PayPalAccount, ProviderName } from './providers/provider';

/** What a bill says of the people and the pet on it. */
export interface Heading {
  issuer: Issuer;
  recipient: Party;
  petName: string | null;
}

export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    clientId: uuid()
      .notNull()
      .references(() => clients.id),
    petId: uuid().references(() => pets.id),
    state: text().$type<StoredInvoiceState>().notNull(),
    number: text(),
    lines: jsonb().$type<InvoiceLine[]>().notNull(),
    totalCents: integer().notNull(),
    /** Frozen on sending; a draft shows the present names. */
    heading: jsonb().$type<Heading>(),
    issuedOn: date(),
    serviceOn: date().notNull(),
    dueAt: date().notNull(),
    paidOn: date(),
    paidWith: text().$type<PaymentMethod>(),
    paymentRef: text(),
    counterpart: jsonb().$type<Invoice['counterpart']>(),
    needsReview: boolean().notNull().default(false),
    /** When it was drafted, and then when it was sent. */
    listedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.practiceId, table.number),
    index().on(table.practiceId, table.listedAt, table.id),
    index().on(table.practiceId, table.state, table.listedAt, table.id),
    index().on(table.clientId, table.state),
    index('invoices_unpaid')
      .on(table.practiceId, table.listedAt, table.id, table.dueAt)
      .where(sql`state in ('open', 'pending', 'failed')`),
    index('invoices_to_review')
      .on(table.practiceId)
      .where(sql`needs_review`),
    check('invoices_numbered_once_sent', sql`(state = 'draft') = (number is null)`),
  ],
);
export type InvoiceRow = typeof invoices.$inferSelect;

export const invoiceCounters = pgTable(
  'invoice_counters',
  {
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    year: text().notNull(),
    last: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.practiceId, table.year] })],
);

export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    id: primaryId(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    method: text().$type<PaymentMethod>().notNull(),
    /** Null for a payment at the desk. */
    provider: text().$type<ProviderName>(),
    state: text().$type<Attempt['state']>().notNull(),
    amountCents: integer().notNull(),
    /** Of the secret in the addresses of this attempt's pages. */
    tokenHash: text().unique(),
    returnTo: text().$type<'app' | 'web'>(),
    language: text().$type<Language>(),
    /** The provider's order or session; null until the provider has answered. */
    sessionRef: text(),
    receivedCents: integer(),
    receivedCurrency: text(),
    paymentRef: text(),
    problem: text().$type<NonNullable<Attempt['problem']>>(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.invoiceId, table.createdAt),
    index().on(table.createdBy),
    uniqueIndex('payment_attempts_one_open')
      .on(table.invoiceId)
      .where(sql`state = 'open'`),
    uniqueIndex('payment_attempts_one_settles')
      .on(table.invoiceId)
      .where(sql`state = 'received' and problem is null`),
  ],
);
export type AttemptRow = typeof paymentAttempts.$inferSelect;

/** Holds credentials: nothing read from here may reach a reply or a log. */
export const paymentAccounts = pgTable('payment_accounts', {
  practiceId: uuid()
    .primaryKey()
    .references(() => practices.id),
  paypal: jsonb().$type<PayPalAccount>(),
  klarna: jsonb().$type<KlarnaAccount>(),
});
