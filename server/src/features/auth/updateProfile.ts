import type { EndpointInput } from '@vetpractice/contract/api';
import type { updateMe, User } from '@vetpractice/contract/auth';
import { eq } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { hasChanges } from '../../platform/database/results';
import { publishChange } from '../../platform/live/publish';
import { lockCaller } from './lockCaller';
import { readUser } from './readUser';
import { clients, users } from './tables';

export function updateProfile(
  outer: CallerContext,
  changes: EndpointInput<typeof updateMe>['body'],
): Promise<User> {
  return transact(outer, async (context) => {
    const { db } = context;
    const before = await lockCaller(context);
    if (hasChanges(changes)) await db.update(users).set(changes).where(eq(users.id, before.id));

    // Only what the user changed goes to their practices, which may know more than the profile.
    const changed = <Key extends 'name' | 'phone' | 'address'>(key: Key): (typeof changes)[Key] =>
      changes[key] === before[key] ? undefined : changes[key];
    const contact = { name: changed('name'), phone: changed('phone'), address: changed('address') };
    if (hasChanges(contact)) {
      const own = await db
        .update(clients)
        .set(contact)
        .where(eq(clients.userId, before.id))
        .returning();
      for (const { id, practiceId } of own) {
        await publishChange(context, [`staff:${practiceId}`], 'client', id);
      }
    }
    if (hasChanges({ ...contact, language: changes.language })) {
      await publishChange(context, [`user:${before.id}`], 'account');
    }
    return readUser(context, before.id);
  });
}
