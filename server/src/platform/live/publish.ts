import type { Subject } from '@vetpractice/contract/api';
import type { LiveEvent } from '@vetpractice/contract/live';
import { sql } from 'drizzle-orm';

import type { Context } from '../context';

export const LIVE_CHANNEL = 'live';

/** Who hears an event. `practice` is everyone linked to it: owners and staff, but no display. */
export type Topic = `${'user' | 'session' | 'client' | 'staff' | 'practice' | 'display'}:${string}`;

/** The JSON of a NOTIFY on `LIVE_CHANNEL`, under 8,000 bytes. */
export interface Announcement {
  to: Topic[];
  event: LiveEvent;
  /** These sockets' tokens or links have changed. */
  recheck?: true;
}

const TOPICS_A_NOTIFY = 100;

async function notify({ db }: Context, { to, ...rest }: Announcement): Promise<void> {
  for (let start = 0; start < to.length; start += TOPICS_A_NOTIFY) {
    const payload = JSON.stringify({ to: to.slice(start, start + TOPICS_A_NOTIFY), ...rest });
    await db.execute(sql`select pg_notify(${LIVE_CHANNEL}, ${payload})`);
  }
}

/** Goes out on commit, from every server process. */
export function publish(context: Context, to: Topic[], event: LiveEvent): Promise<void> {
  return notify(context, { to, event });
}

export function publishChange(
  context: Context,
  to: Topic[],
  subject: Subject,
  id?: string,
): Promise<void> {
  return publish(context, to, { type: 'changed', subject, id });
}

/** Call it whenever a token ends, or a link or client record is added, changed or removed. */
export function publishAccessChange(context: Context, to: Topic[]): Promise<void> {
  return notify(context, { to, recheck: true, event: { type: 'changed', subject: 'account' } });
}

export function ownerAndStaff(row: { clientId: string; practiceId: string }): Topic[] {
  return [`client:${row.clientId}`, `staff:${row.practiceId}`];
}
