import { eq } from 'drizzle-orm';

import type { CallerContext } from '../../platform/context';
import { firstOrNotFound } from '../../platform/refusal';
import type { UserRow } from './createUser';
import { users } from './tables';

/** The caller's row, held until the transaction ends. */
export async function lockCaller({ db, caller }: CallerContext): Promise<UserRow> {
  const rows = await db
    .select()
    .from(users)
    .where(eq(users.id, caller.userId))
    .for('no key update');
  return firstOrNotFound(rows, 'User');
}
