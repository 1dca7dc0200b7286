import type { Practice } from '@vetpractice/contract/practice';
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
