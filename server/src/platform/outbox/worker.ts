import { addMs, MINUTE_MS } from '@vetpractice/contract/time';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { Job } from './jobs';
import { outbox } from './tables';

const POLL_MS = 200;
/** A job whose process died is taken up again after this long. */
const LEASE_MS = 2 * MINUTE_MS;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;
/** So that one slow job, such as a backup, holds up no sign-in code. */
const AT_ONCE = 4;

type Row = typeof outbox.$inferSelect;

export interface Worker {
  /** Resolves once nothing is due or running. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

const given = sql.placeholder;

const leaseDue = prepared('lease_due_jobs', (db) => {
  const due = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(
      sql`${outbox.runAt} <= ${given('now')} and ${outbox.kind} = any(${given('kinds')})
        and ${outbox.id} <> all(${given('busyIds')})`,
    )
    .orderBy(outbox.runAt, outbox.position)
    .limit(given('limit'))
    .for('update', { skipLocked: true });
  return db
    .update(outbox)
    .set({ runAt: sql`${given('until')}`, attempts: sql`${outbox.attempts} + 1` })
    .where(sql`${outbox.id} = any(array(${due}))`)
    .returning();
});

function lease({ db, clock }: Context, kinds: string[], busyIds: string[]): Promise<Row[]> {
  const now = clock.now();
  const limit = AT_ONCE - busyIds.length;
  return leaseDue(db).execute({ now, until: addMs(now, LEASE_MS), kinds, busyIds, limit });
}

async function perform(context: Context, job: Job, row: Row): Promise<void> {
  const { db, clock, log } = context;
  const thisRow = eq(outbox.id, row.id);
  const runAgain = async (inMs: number, attempts: number): Promise<void> => {
    await db
      .update(outbox)
      .set({ runAt: addMs(clock.now(), inMs), attempts })
      .where(thisRow);
  };
  try {
    await job.run(context, row.payload);
  } catch (err) {
    log.warn({ err, job: job.kind, attempts: row.attempts }, 'job failed and will run again');
    return runAgain(Math.min(1000 * 2 ** row.attempts, LONGEST_WAIT_MS), row.attempts);
  }
  if (job.everyMs) await runAgain(job.everyMs, 0);
  else await db.delete(outbox).where(thisRow);
}

/** In a rush requests come first: jobs then start only at each poll, and catch up afterwards. */
export async function startWorker(
  context: Context,
  jobs: Job[],
  inRush: () => boolean,
): Promise<Worker> {
  const jobsByKind = new Map(jobs.map((job) => [job.kind, job]));
  const runAt = context.clock.now();
  const recurring = jobs
    .filter((job) => job.everyMs)
    .map(({ kind }) => ({ kind, recurring: kind, payload: {}, runAt }));
  await context.db.insert(outbox).values(recurring).onConflictDoNothing();

  const running = new Map<string, Promise<void>>();
  const report = (err: unknown): void => context.log.error({ err }, 'outbox unavailable');
  let filling = Promise.resolve();
  let stopped = false;

  async function takeDue(): Promise<void> {
    if (stopped || running.size >= AT_ONCE) return;
    const rows = await lease(context, [...jobsByKind.keys()], [...running.keys()]);
    for (const row of rows.sort((a, b) => a.position - b.position)) {
      const job = jobsByKind.get(row.kind);
      if (!job) continue;
      const work = perform(context, job, row)
        .catch(report)
        .finally(() => {
          running.delete(row.id);
          // The embedded database never waits for I/O, so let requests in between jobs.
          if (!inRush()) setImmediate(fill);
        });
      running.set(row.id, work);
    }
  }

  function fill(): Promise<void> {
    filling = filling.then(takeDue).catch(report);
    return filling;
  }

  const timer = setTimeout(() => void fill().then(() => stopped || timer.refresh()), POLL_MS);

  return {
    async drain() {
      do {
        await Promise.all(running.values());
        await fill();
      } while (running.size > 0);
    },
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await filling;
      await Promise.all(running.values());
    },
  };
}
