import { CURRENCY, isUnpaid } from '@vetpractice/contract/billing';
import { and, eq, inArray } from 'drizzle-orm';

import { transact, type Context } from '../../../platform/context';
import { onlyRow } from '../../../platform/database/results';
import { todayAt } from '../../practice/readPractice';
import { changeInvoice, publishInvoice } from '../changeInvoice';
import { lockInvoice } from '../findInvoice';
import type { Money, ProviderName } from '../providers/provider';
import { paymentAttempts, type AttemptRow, type InvoiceRow } from '../tables';

export function isLive({ state }: AttemptRow): boolean {
  return state === 'open' || state === 'capturing';
}

export async function readAttempt({ db }: Context, id: string): Promise<AttemptRow | undefined> {
  return (await db.select().from(paymentAttempts).where(eq(paymentAttempts.id, id)))[0];
}

export function attemptsIn(
  { db }: Context,
  invoiceId: string,
  states: AttemptRow['state'][],
): Promise<AttemptRow[]> {
  return db
    .select()
    .from(paymentAttempts)
    .where(and(eq(paymentAttempts.invoiceId, invoiceId), inArray(paymentAttempts.state, states)));
}

export function isRightAmount({ amountCents }: AttemptRow, money: Money): boolean {
  return money.cents === amountCents && money.currency === CURRENCY;
}

/** Brings a bill's state in line with an attempt that has just changed. */
async function followAttempt(
  context: Context,
  invoice: InvoiceRow,
  attempt: AttemptRow,
): Promise<void> {
  if (attempt.state === 'received' && !attempt.problem) {
    const paidOn = await todayAt(context, invoice.practiceId);
    const { method: paidWith, paymentRef } = attempt;
    return changeInvoice(context, invoice, { state: 'paid', paidOn, paidWith, paymentRef });
  }
  if (attempt.problem) await changeInvoice(context, invoice, { needsReview: true });
  if (!isUnpaid(invoice.state)) return publishInvoice(context, invoice);
  const live = await attemptsIn(context, invoice.id, ['open', 'capturing']);
  await changeInvoice(context, invoice, { state: live.length > 0 ? 'pending' : 'failed' });
}

/** For a bill that `lockInvoice` holds. */
export async function addAttempt(
  context: Context,
  invoice: InvoiceRow,
  values: Pick<AttemptRow, 'method' | 'state'> & Partial<AttemptRow>,
): Promise<AttemptRow> {
  const { id: invoiceId, practiceId, totalCents: amountCents } = invoice;
  const attempt = onlyRow(
    await context.db
      .insert(paymentAttempts)
      .values({ ...values, invoiceId, practiceId, amountCents, createdAt: context.clock.now() })
      .returning(),
  );
  await followAttempt(context, invoice, attempt);
  return attempt;
}

/**
 * The only way an attempt changes. `decide` sees the attempt and its bill as they are under the
 * lock, and may decline. Money that was received stays received, whatever is heard later.
 */
export function moveAttempt(
  outer: Context,
  { id, invoiceId }: AttemptRow,
  decide: (attempt: AttemptRow, invoice: InvoiceRow) => Partial<AttemptRow> | false,
): Promise<AttemptRow> {
  return transact(outer, async (context) => {
    const invoice = await lockInvoice(context, invoiceId);
    const thisOne = eq(paymentAttempts.id, id);
    const before = onlyRow(await context.db.select().from(paymentAttempts).where(thisOne));
    const changes = before.state !== 'received' && decide(before, invoice);
    if (!changes) return before;
    await context.db.update(paymentAttempts).set(changes).where(thisOne);
    const after = { ...before, ...changes };
    if (after.state !== before.state) await followAttempt(context, invoice, after);
    return after;
  });
}

export function failAttempt(context: Context, attempt: AttemptRow): Promise<AttemptRow> {
  return moveAttempt(context, attempt, () => ({ state: 'failed' }));
}

function problemWith(
  attempt: AttemptRow,
  invoice: InvoiceRow,
  money: Money,
): AttemptRow['problem'] {
  if (invoice.state === 'paid') return 'paid_twice';
  if (invoice.state === 'cancelled') return 'bill_cancelled';
  return isRightAmount(attempt, money) ? null : 'wrong_amount';
}

/** Money is always recorded. It settles the bill only if it is what the bill still waits for. */
export function receiveMoney(
  context: Context,
  attempt: AttemptRow,
  { money, paymentRef }: { money: Money; paymentRef: string },
): Promise<AttemptRow> {
  return moveAttempt(context, attempt, (current, invoice) => ({
    state: 'received',
    receivedCents: money.cents,
    receivedCurrency: money.currency,
    paymentRef,
    problem: problemWith(current, invoice, money),
  }));
}

export async function hasLiveAttempts(
  { db }: Context,
  practiceId: string,
  provider: ProviderName,
): Promise<boolean> {
  const live = and(
    eq(paymentAttempts.practiceId, practiceId),
    eq(paymentAttempts.provider, provider),
    inArray(paymentAttempts.state, ['open', 'capturing']),
  );
  return (await db.$count(paymentAttempts, live)) > 0;
}
