import { isUnpaid } from '@vetpractice/contract/billing';
import { addMs, HOUR_MS, MINUTE_MS, msBetween } from '@vetpractice/contract/time';

import type { Context } from '../../../platform/context';
import { enqueue, type Job } from '../../../platform/outbox/jobs';
import { providerOf } from '../providers/accounts';
import { ProviderFailure, type Standing } from '../providers/provider';
import type { AttemptRow } from '../tables';
import {
  attemptsIn,
  failAttempt,
  isLive,
  isRightAmount,
  moveAttempt,
  readAttempt,
  receiveMoney,
} from './attempts';

const ABANDONED_AFTER_MS = HOUR_MS;
/** Klarna's page, the longest-lived, can be paid for about 47 hours. */
const UNPAYABLE_AFTER_MS = 48 * HOUR_MS;

const ageOf = ({ clock }: Context, attempt: AttemptRow): number =>
  msBetween(attempt.createdAt, clock.now());

async function captureApproved(
  context: Context,
  attempt: AttemptRow,
  approval: Extract<Standing, { is: 'approved' }>,
): Promise<AttemptRow> {
  // Stored before the money moves, so that nothing closes the attempt meanwhile.
  const claimed = await moveAttempt(context, attempt, (current, invoice) => {
    const wanted = isUnpaid(invoice.state) && isRightAmount(current, approval.money);
    return isLive(current) && { state: wanted ? 'capturing' : 'failed' };
  });
  if (claimed.state !== 'capturing') return claimed;
  return follow(context, claimed, await approval.capture());
}

async function follow(
  context: Context,
  attempt: AttemptRow,
  standing: Standing,
): Promise<AttemptRow> {
  switch (standing.is) {
    case 'waiting':
      // Back with the payer after a capture was asked for: that capture was refused.
      return attempt.state === 'capturing' ? failAttempt(context, attempt) : attempt;
    case 'approved':
      return captureApproved(context, attempt, standing);
    case 'capturing':
      if (attempt.state === 'failed') await watchAttempt(context, attempt);
      return moveAttempt(context, attempt, () => ({ state: 'capturing' }));
    case 'received': {
      const received = await receiveMoney(context, attempt, standing);
      for (const other of await attemptsIn(context, attempt.invoiceId, ['open'])) {
        await enqueue(context, checkAttemptJob, { id: other.id, close: true });
      }
      return received;
    }
    case 'duplicate':
      return lookForEarlierPayment(context, attempt);
    case 'failed':
      return failAttempt(context, attempt);
  }
}

/** Asks the provider, whose own word is all that settles a bill. Webhooks only prompt this. */
export async function reconcile(context: Context, attempt: AttemptRow): Promise<AttemptRow> {
  if (attempt.state === 'received' || !attempt.sessionRef) return attempt;
  const provider = await providerOf(context, attempt);
  return follow(context, attempt, await provider.read(attempt.sessionRef));
}

/** The provider refused `attempt` because it already holds money for the bill. */
export async function lookForEarlierPayment(
  context: Context,
  attempt: AttemptRow,
): Promise<AttemptRow> {
  const earlier = await attemptsIn(context, attempt.invoiceId, ['failed']);
  const failed = await failAttempt(context, attempt);
  for (const other of earlier) {
    if (other.provider === attempt.provider) await reconcile(context, other);
  }
  return failed;
}

async function withdraw(context: Context, attempt: AttemptRow, sessionRef: string): Promise<void> {
  const provider = await providerOf(context, attempt);
  if (!provider.withdraw) return;
  await provider.withdraw(sessionRef);
  if ((await reconcile(context, attempt)).state === 'open') {
    throw new ProviderFailure('The payment page is still open');
  }
}

/** Ends an open attempt so that it can't be paid any more, unless it turns out to be paid. */
export async function closeAttempt(context: Context, attempt: AttemptRow): Promise<AttemptRow> {
  const { sessionRef, state } = attempt;
  if (state === 'open' && sessionRef) {
    await withdraw(context, attempt, sessionRef).catch(async (error: unknown) => {
      if (ageOf(context, attempt) < UNPAYABLE_AFTER_MS) throw error;
      // An outage must not hold a bill for ever. The job goes on asking what became of it.
      await enqueue(context, checkAttemptJob, { id: attempt.id });
    });
  }
  return moveAttempt(
    context,
    attempt,
    (now) => now.state === 'open' && now.sessionRef === sessionRef && { state: 'failed' },
  );
}

/** Checks soon at first, then ever less often: a pending capture can take days. */
export function watchAttempt(context: Context, attempt: AttemptRow): Promise<void> {
  const wait = Math.min(Math.max(ageOf(context, attempt) / 4, MINUTE_MS), HOUR_MS);
  return enqueue(context, checkAttemptJob, { id: attempt.id }, addMs(context.clock.now(), wait));
}

/** Follows an attempt to its end, whether or not a webhook comes. */
export const checkAttemptJob: Job<{ id: string; close?: true }> = {
  kind: 'check_payment_attempt',
  async run(context, { id, close }) {
    const stored = await readAttempt(context, id);
    if (!stored) return;
    let attempt = await reconcile(context, stored);
    if (close || ageOf(context, attempt) >= ABANDONED_AFTER_MS) {
      attempt = await closeAttempt(context, attempt);
    }
    if (isLive(attempt)) await watchAttempt(context, attempt);
  },
};
