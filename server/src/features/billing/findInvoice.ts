import { CURRENCY, invoiceStateOn, type Invoice } from '@vetpractice/contract/billing';
import { dateAt } from '@vetpractice/contract/time';
import { and, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';

import { isStaffOf } from '../../platform/caller';
import type { CallerContext, Context } from '../../platform/context';
import { firstOrNotFound, forbidden } from '../../platform/refusal';
import { zoneOffsets } from '../../platform/zones';
import { ownerIdColumn } from '../auth/clients';
import { clients } from '../auth/tables';
import { pets } from '../pets/tables';
import { practices } from '../practice/tables';
import { invoices, type Heading, type InvoiceRow } from './tables';

export type StoredInvoice = Invoice & Pick<InvoiceRow, 'listedAt' | 'needsReview'>;

const presentHeading = sql<Heading>`jsonb_build_object(
  'issuer', jsonb_build_object(
    'name', ${practices.name}, 'address', ${practices.address}, 'taxNumber', ${practices.taxNumber}),
  'recipient', jsonb_build_object('name', ${clients.name}, 'address', ${clients.address}),
  'petName', ${pets.name})`;

/** Checks no access. */
export async function selectInvoices(
  { db, clock }: Context,
  where: SQL | undefined,
  { order = [], limit = 1 }: { order?: SQL[]; limit?: number } = {},
): Promise<StoredInvoice[]> {
  const rows = await db
    .select({
      row: invoices,
      heading: sql`coalesce(${invoices.heading}, ${presentHeading})`.mapWith(invoices.heading),
      ownerId: ownerIdColumn,
      timezone: practices.timezone,
    })
    .from(invoices)
    .innerJoin(clients, eq(clients.id, invoices.clientId))
    .innerJoin(practices, eq(practices.id, invoices.practiceId))
    .leftJoin(pets, eq(pets.id, invoices.petId))
    .where(where)
    .orderBy(...order)
    .limit(limit);
  return rows.map(({ row, heading, ownerId, timezone }) => ({
    ...row,
    ...heading,
    ownerId,
    currency: CURRENCY,
    state: invoiceStateOn(row, dateAt(clock.now(), zoneOffsets(timezone))),
  }));
}

export function ownSentInvoices({ caller }: CallerContext): SQL | undefined {
  return and(inArray(invoices.clientId, caller.clientIds), ne(invoices.state, 'draft'));
}

export async function findInvoice(context: CallerContext, id: string): Promise<StoredInvoice> {
  const atWork = inArray(invoices.practiceId, context.caller.staffPracticeIds);
  const where = and(eq(invoices.id, id), or(ownSentInvoices(context), atWork));
  return firstOrNotFound(await selectInvoices(context, where), 'Invoice');
}

/** A bill of a practice where the caller works. */
export async function findInvoiceAsStaff(
  context: CallerContext,
  id: string,
): Promise<StoredInvoice> {
  const invoice = await findInvoice(context, id);
  if (!isStaffOf(context.caller, invoice.practiceId)) throw forbidden();
  return invoice;
}

/** Every change to a bill or its attempts takes this lock first, in a transaction. */
export async function lockInvoice({ db }: Context, id: string): Promise<InvoiceRow> {
  const rows = await db.select().from(invoices).where(eq(invoices.id, id)).for('no key update');
  return firstOrNotFound(rows, 'Invoice');
}
