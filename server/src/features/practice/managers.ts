import { staffRoleSchema } from '@vetpractice/contract/practice';
import { and, eq, inArray, isNull, ne } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { conflict } from '../../platform/refusal';
import { practiceLinks, users } from '../auth/tables';
import { lockPractice } from './readPractice';

/**
 * Refuses unless the practice has a manager besides this user. It locks the practice until the
 * transaction ends, so two managers can't remove each other at once.
 */
export async function requireOtherManager(
  context: Context,
  practiceId: string,
  userId: string,
): Promise<void> {
  await lockPractice(context, practiceId);
  const others = await context.db
    .select({ id: users.id })
    .from(practiceLinks)
    .innerJoin(users, eq(users.id, practiceLinks.userId))
    .where(
      and(
        eq(practiceLinks.practiceId, practiceId),
        inArray(practiceLinks.role, staffRoleSchema.options),
        eq(practiceLinks.manager, true),
        ne(users.id, userId),
        isNull(users.eraseAt),
      ),
    )
    .limit(1);
  if (others.length === 0) {
    throw conflict('last_manager', 'A practice needs a manager: make someone else one first');
  }
}
