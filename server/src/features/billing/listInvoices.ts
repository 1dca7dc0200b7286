import { MAX_PAGE_ROWS, type EndpointInput, type Page } from '@vetpractice/contract/api';
import {
  UNPAID_STATES,
  type Invoice,
  type InvoiceGroup,
  type listInvoices,
} from '@vetpractice/contract/billing';
import { and, asc, eq, gte, inArray, lt, or, sql, type SQL } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { keyset, type Keyset } from '../../platform/database/paging';
import { clients } from '../auth/tables';
import { searchFor, type Search } from '../pets/search';
import { searchList } from '../pets/searchList';
import { todayAt } from '../practice/readPractice';
import { ownSentInvoices, selectInvoices, type StoredInvoice } from './findInvoice';
import { invoiceNumber } from './numbering';
import { invoices } from './tables';

const unpaid = inArray(invoices.state, [...UNPAID_STATES]);

async function inGroup(
  context: CallerContext,
  group: InvoiceGroup,
  practiceIds: string[],
): Promise<SQL | undefined> {
  if (group === 'draft' || group === 'paid') return eq(invoices.state, group);
  if (group === 'cancelled') return inArray(invoices.state, ['cancelled', 'cancellation']);
  if (group === 'review') return sql`${invoices.needsReview}`;
  // Each practice's own date decides what is overdue.
  const compare = group === 'overdue' ? lt : gte;
  const atEach = practiceIds.map(async (id) =>
    and(eq(invoices.practiceId, id), compare(invoices.dueAt, await todayAt(context, id))),
  );
  return and(unpaid, or(...(await Promise.all(atEach))));
}

function numberIn(typed = ''): string | undefined {
  const [, year, count] = /^(2\d{3})\W+(\d{1,9})$/.exec(typed) ?? [];
  return year && count ? invoiceNumber(year, Number(count)) : undefined;
}

function clientIsFound({ clientMatches }: Search): SQL {
  return sql`(select ${clientMatches} from ${clients} where ${eq(clients.id, invoices.clientId)})`;
}

/** The page is cut from the bills alone, so that only its rows are joined. */
function selectPage(
  context: CallerContext,
  where: SQL | undefined,
  paging: Keyset,
): Promise<StoredInvoice[]> {
  const ids = context.db
    .select({ id: invoices.id })
    .from(invoices)
    .where(where)
    .orderBy(...paging.order)
    .limit(paging.limit);
  return selectInvoices(context, inArray(invoices.id, ids), paging);
}

export async function pageOfInvoices(
  context: CallerContext,
  query: EndpointInput<typeof listInvoices>['query'],
): Promise<Page<Invoice>> {
  const { caller } = context;
  const worksThere = caller.staffPracticeIds.some((id) => id === (query.practiceId ?? id));
  const asStaff = query.of ? query.of === 'practice' : worksThere;
  const practiceId =
    asStaff || query.practiceId
      ? practiceFor(caller, asStaff ? 'staff' : 'linked', query.practiceId)
      : undefined;
  const practiceIds = practiceId ? [practiceId] : caller.links.map((link) => link.practiceId);
  const paging = keyset(query, 'desc', [invoices.listedAt, invoices.id]);
  const number = numberIn(query.q);
  const search = query.q && !number ? searchFor(query.q) : undefined;
  const scope = and(
    practiceId ? eq(invoices.practiceId, practiceId) : undefined,
    asStaff ? undefined : ownSentInvoices(context),
    query.group && (await inGroup(context, query.group, practiceIds)),
    number ? eq(invoices.number, number) : undefined,
  );
  const rows = await searchList(context, search, {
    clientId: invoices.clientId,
    key: invoices.listedAt,
    direction: 'desc',
    paging,
    scope,
    matches: search && clientIsFound(search),
    select: (where) => selectPage(context, where, paging),
  });
  return paging.page(rows, (row) => [row.listedAt, row.id]);
}

/** For Home: the caller's own bills that wait to be paid, the most pressing first. */
export function unpaidInvoices(context: CallerContext): Promise<Invoice[]> {
  const order = [asc(invoices.dueAt), asc(invoices.number)];
  const where = and(ownSentInvoices(context), unpaid);
  return selectInvoices(context, where, { order, limit: MAX_PAGE_ROWS });
}
