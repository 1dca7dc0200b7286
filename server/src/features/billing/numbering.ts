import { sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { todayAt } from '../practice/readPractice';
import { invoiceCounters } from './tables';

export function invoiceNumber(year: string, count: number): string {
  return `${year}-${String(count).padStart(4, '0')}`;
}

/** Call it in the transaction that issues the invoice, so that the numbers have no gaps. */
export async function nextIssue(
  context: Context,
  practiceId: string,
): Promise<{ number: string; issuedOn: string; listedAt: string }> {
  const issuedOn = await todayAt(context, practiceId);
  const { year, last } = onlyRow(
    await context.db
      .insert(invoiceCounters)
      .values({ practiceId, year: issuedOn.slice(0, 4), last: 1 })
      .onConflictDoUpdate({
        target: [invoiceCounters.practiceId, invoiceCounters.year],
        set: { last: sql`${invoiceCounters.last} + 1` },
      })
      .returning(),
  );
  return { number: invoiceNumber(year, last), issuedOn, listedAt: context.clock.now() };
}
