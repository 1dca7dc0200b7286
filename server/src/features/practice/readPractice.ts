import type { Practice } from '@vetpractice/contract/practice';
import { dateAt, type CalendarDate } from '@vetpractice/contract/time';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { firstOrNotFound } from '../../platform/refusal';
import { zoneOffsets } from '../../platform/zones';
import { practices } from './tables';

export function toPractice(row: typeof practices.$inferSelect): Practice {
  const { checkinSecret, createdAt, ...practice } = row;
  return { ...practice, offsets: zoneOffsets(row.timezone) };
}

const practiceById = prepared('practice_by_id', (db) =>
  db
    .select()
    .from(practices)
    .where(eq(practices.id, sql.placeholder('id'))),
);

/** Checks no access. */
export async function readPractice({ db }: Context, id: string): Promise<Practice> {
  return toPractice(firstOrNotFound(await practiceById(db).execute({ id }), 'Practice'));
}

export async function todayAt(context: Context, practiceId: string): Promise<CalendarDate> {
  return dateAt(context.clock.now(), (await readPractice(context, practiceId)).offsets);
}

/** One change to its calendar or its managers at a time, until the transaction ends. */
export async function lockPractice({ db }: Context, id: string): Promise<void> {
  await db
    .select({ id: practices.id })
    .from(practices)
    .where(eq(practices.id, id))
    .for('no key update');
}
