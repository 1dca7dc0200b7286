import type { EndpointReply } from '@vetpractice/contract/api';
import type { getClientAccount } from '@vetpractice/contract/auth';
import { and, eq, inArray } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { publishAccessChange, publishChange } from '../../platform/live/publish';
import { conflict, firstOrNotFound } from '../../platform/refusal';
import { endLinksOfClients } from '../vaccinations/certificateLinks';
import type { UserRow } from './createUser';
import { clients, practiceLinks, users, type ContactDetails } from './tables';

type ClientRow = typeof clients.$inferSelect;

async function findClientWithAccount(
  { db, caller }: CallerContext,
  id: string,
): Promise<{ client: ClientRow; user: UserRow | null }> {
  const rows = await db
    .select({ client: clients, user: users })
    .from(clients)
    .leftJoin(users, eq(users.id, clients.userId))
    .where(and(eq(clients.id, id), inArray(clients.practiceId, caller.staffPracticeIds)));
  return firstOrNotFound(rows, 'Client');
}

export async function readClientAccount(
  context: CallerContext,
  id: string,
): Promise<EndpointReply<typeof getClientAccount>> {
  const { client, user } = await findClientWithAccount(context, id);
  return { name: client.name, email: (user ?? client).email, attached: user !== null };
}

/** What came from the account gives way to what the desk had before, and no more mail goes to it. */
function detailsWithout(user: UserRow, client: ClientRow): ContactDetails {
  const desk = client.deskDetails ?? client;
  const restored = <Key extends keyof ContactDetails>(key: Key): ContactDetails[Key] =>
    client[key] === user[key] ? desk[key] : client[key];
  return {
    name: restored('name'),
    phone: restored('phone'),
    address: restored('address'),
    email: desk.email === user.email ? null : desk.email,
  };
}

export function detachAccount(outer: CallerContext, id: string): Promise<void> {
  return transact(outer, async (context) => {
    const { db } = context;
    const { client, user } = await findClientWithAccount(context, id);
    if (!user) throw conflict('client_has_no_account', 'This client has no account');
    const { practiceId } = client;
    await db
      .update(clients)
      .set({ ...detailsWithout(user, client), userId: null, deskDetails: null })
      .where(eq(clients.id, id));
    // Staff who kept pets here stay staff.
    await db
      .delete(practiceLinks)
      .where(
        and(
          eq(practiceLinks.userId, user.id),
          eq(practiceLinks.practiceId, practiceId),
          eq(practiceLinks.role, 'owner'),
        ),
      );
    await endLinksOfClients(context, [id]);
    await publishAccessChange(context, [`user:${user.id}`]);
    await publishChange(context, [`staff:${practiceId}`], 'client', id);
  });
}
