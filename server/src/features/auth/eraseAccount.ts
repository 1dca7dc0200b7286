import type { Language } from '@vetpractice/contract/api';
import { and, eq, inArray, lte, or } from 'drizzle-orm';

import { transact, type Context } from '../../platform/context';
import { publishChange } from '../../platform/live/publish';
import { eraseMail } from '../../platform/mail/mail';
import type { Job } from '../../platform/outbox/jobs';
import { appointments } from '../booking/tables';
import { revokeStaffGrants } from '../practice/revokeGrants';
import { endLinksOfClients } from '../vaccinations/certificateLinks';
import { readUser } from './readUser';
import { clients, invitations, signInCodes, users } from './tables';

/** The client record itself stays, because the pets' files and the invoices hang on it. */
const NAMELESS: Record<Language, string> = { en: 'Former client', de: 'Ehemaliger Kunde' };

async function erase(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const { email, links } = await readUser(context, userId);
  const clientIds = links.flatMap((link) => link.clientId ?? []);

  for (const { practice, role, clientId } of links) {
    if (role !== 'owner') await revokeStaffGrants(context, practice.id, { id: userId, email });
    if (!clientId) continue;
    const blank = { phone: null, email: null, address: null, deskDetails: null };
    await db
      .update(clients)
      .set({ name: NAMELESS[practice.language], ...blank })
      .where(eq(clients.id, clientId));
    await publishChange(context, [`staff:${practice.id}`], 'client', clientId);
  }
  // A booking's note is the owner's own words, and no clinical record.
  await db
    .update(appointments)
    .set({ note: null })
    .where(inArray(appointments.clientId, clientIds));
  await endLinksOfClients(context, clientIds);
  await db
    .delete(invitations)
    .where(or(eq(invitations.email, email), inArray(invitations.clientId, clientIds)));
  await db.delete(signInCodes).where(eq(signInCodes.email, email));
  await db.delete(users).where(eq(users.id, userId));
  await eraseMail(context, email);
}

export const eraseAccount: Job<{ userId: string }> = {
  kind: 'erase_account',
  run: (outer, { userId }) =>
    transact(outer, async (context) => {
      // A sign-in since the deletion has cleared `eraseAt`, and a second deletion has moved it.
      const due = await context.db
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, userId), lte(users.eraseAt, context.clock.now())))
        .for('update');
      if (due.length > 0) await erase(context, userId);
    }),
};
