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
import { keyset } from '../../platform/database/paging';
import { searchFor } from '../pets/search';
import { todayAt } from '../practice/readPractice';
import { ownSentInvoices, selectInvoices } from './findInvoice';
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

function matching(typed: string): SQL | undefined {
  const [, year, count] = /^(2\d{3})\W+(\d{1,9})$/.exec(typed) ?? [];
  if (year && count) return eq(invoices.number, invoiceNumber(year, Number(count)));
  const { candidates, clientMatches } = searchFor(typed);
  return and(candidates, clientMatches);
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
  const where = and(
    practiceId ? eq(invoices.practiceId, practiceId) : undefined,
    asStaff ? undefined : ownSentInvoices(context),
    query.group && (await inGroup(context, query.group, practiceIds)),
    query.q ? matching(query.q) : undefined,
    paging.after,
  );
  return paging.page(await selectInvoices(context, where, paging), (row) => [row.listedAt, row.id]);
}

/** For Home: the caller's own bills that wait to be paid, the most pressing first. */
export function unpaidInvoices(context: CallerContext): Promise<Invoice[]> {
  const order = [asc(invoices.dueAt), asc(invoices.number)];
  const where = and(ownSentInvoices(context), unpaid);
  return selectInvoices(context, where, { order, limit: MAX_PAGE_ROWS });
}
