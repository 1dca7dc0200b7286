import { addMs, HOUR_MS, msBetween } from '@vetpractice/contract/time';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { onlyRow } from '../database/results';
import type { Job } from '../outbox/jobs';
import { Refusal } from '../refusal';
import { digestOf } from '../secrets';
import { rateCounters } from './tables';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
  message: string;
}

/** Hashed, so that the table holds nobody's address. */
function keyOf(limit: RateLimit, who: string): string {
  return `${limit.name}:${digestOf(who)}`;
}

/** Counts a try, and refuses with 429 past the limit. A rolled-back transaction undoes the count. */
export async function countTry(
  { db, clock }: Context,
  limit: RateLimit,
  who: string,
): Promise<void> {
  const now = clock.now();
  const lapsed = lte(rateCounters.resetsAt, now);
  const { count, resetsAt } = onlyRow(
    await db
      .insert(rateCounters)
      .values({ key: keyOf(limit, who), count: 1, resetsAt: addMs(now, limit.windowMs) })
      .onConflictDoUpdate({
        target: rateCounters.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${rateCounters.count} + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateCounters.resetsAt} end`,
        },
      })
      .returning(),
  );
  if (count <= limit.max) return;
  const retryAfterSeconds = Math.ceil(msBetween(now, resetsAt) / 1000);
  throw new Refusal(429, 'rate_limited', limit.message, { retryAfterSeconds });
}

/** For limits on wrong tries: count first, so that parallel guesses can't slip by, then take back a right one. */
export async function takeBackTry({ db }: Context, limit: RateLimit, who: string): Promise<void> {
  await db
    .update(rateCounters)
    .set({ count: sql`${rateCounters.count} - 1` })
    .where(eq(rateCounters.key, keyOf(limit, who)));
}

export async function triesSoFar(
  { db, clock }: Context,
  limit: RateLimit,
  who: string,
): Promise<number> {
  const [counter] = await db
    .select()
    .from(rateCounters)
    .where(and(eq(rateCounters.key, keyOf(limit, who)), gt(rateCounters.resetsAt, clock.now())));
  return counter?.count ?? 0;
}

export const forgetLapsedCounters: Job = {
  kind: 'forget_lapsed_counters',
  everyMs: HOUR_MS,
  async run({ db, clock }) {
    await db.delete(rateCounters).where(lte(rateCounters.resetsAt, clock.now()));
  },
};
