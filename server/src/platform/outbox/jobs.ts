import type { Instant } from '@vetpractice/contract/time';
import { sql } from 'drizzle-orm';

import type { Context } from '../context';
import { outbox } from './tables';

/** Work that runs after its transaction, at least once, and again until it succeeds. */
export interface Job<Payload = unknown> {
  kind: string;
  /** Makes it recurring: it runs at the first start, and then this long after each run. */
  everyMs?: number;
  run(context: Context, payload: Payload): Promise<void>;
}

/** Call it in the transaction that makes the work necessary. */
export async function enqueue<Payload extends object>(
  { db, clock }: Context,
  job: Job<Payload>,
  payload: Payload,
  runAt: Instant = clock.now(),
): Promise<void> {
  await db.insert(outbox).values({ kind: job.kind, payload, runAt });
}

/** `enqueue` for any number of payloads, in one statement. */
export async function enqueueAll<Payload extends object>(
  { db, clock }: Context,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  await db.execute(sql`
    insert into ${outbox} (kind, payload, run_at)
    select ${job.kind}::text, value, ${clock.now()}::timestamptz
    from jsonb_array_elements(${JSON.stringify(payloads)}::text::jsonb)`);
}
