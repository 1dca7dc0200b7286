import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { publishAccessChange, publishChange } from '../../platform/live/publish';
import { conflict, Refusal } from '../../platform/refusal';
import type { UserRow } from './createUser';
import { clients, invitations, practiceLinks } from './tables';

type InvitationRow = typeof invitations.$inferSelect;

function invalidInvitation(): Refusal {
  return new Refusal(422, 'invalid_invitation', 'Invitation not valid, ask your practice');
}

/** Locks it until the transaction ends, so that it works once. */
export async function findUsableInvitation(
  { db, clock }: Context,
  email: string,
  code: string,
): Promise<InvitationRow> {
  const [invitation] = await db
    .select()
    .from(invitations)
    .where(
      and(
        eq(invitations.code, code),
        eq(invitations.email, email),
        isNull(invitations.usedBy),
        gt(invitations.expiresAt, clock.now()),
      ),
    )
    .for('update');
  if (!invitation) throw invalidInvitation();
  return invitation;
}

async function attachClient(
  { db, clock }: Context,
  { practiceId, clientId }: InvitationRow,
  user: UserRow,
): Promise<void> {
  const [own] = await db
    .select()
    .from(clients)
    .where(and(eq(clients.userId, user.id), eq(clients.practiceId, practiceId)));
  if (own && clientId && own.id !== clientId) {
    throw conflict(
      'already_a_client',
      'This account already belongs to another client of the practice',
    );
  }
  if (own) return;
  const { id: userId, name, phone, email, address } = user;
  if (!clientId) {
    await db
      .insert(clients)
      .values({ practiceId, userId, name, phone, email, address, createdAt: clock.now() });
    return;
  }
  const attached = await db
    .update(clients)
    .set({
      userId,
      email,
      phone: sql`coalesce(${clients.phone}, ${phone})`,
      address: sql`coalesce(${clients.address}, ${address})`,
      deskDetails: sql`jsonb_build_object('name', ${clients.name}, 'phone', ${clients.phone},
        'email', ${clients.email}, 'address', ${clients.address})`,
    })
    .where(and(eq(clients.id, clientId), isNull(clients.userId)))
    .returning({ id: clients.id });
  if (attached.length === 0) throw invalidInvitation();
}

export async function acceptInvitation(
  context: Context,
  invitation: InvitationRow,
  user: UserRow,
): Promise<void> {
  const { db, clock } = context;
  const { practiceId, role, manager } = invitation;
  const link = db
    .insert(practiceLinks)
    .values({ userId: user.id, practiceId, role, manager, createdAt: clock.now() });
  if (role === 'owner') {
    // Staff who keep pets at their own practice stay staff.
    await link.onConflictDoNothing();
    await attachClient(context, invitation, user);
  } else {
    await link.onConflictDoUpdate({
      target: [practiceLinks.userId, practiceLinks.practiceId],
      set: { role, manager: sql`${practiceLinks.manager} or ${manager}` },
    });
  }
  await db.update(invitations).set({ usedBy: user.id }).where(eq(invitations.id, invitation.id));
  // A client has one account, so the other invitations sent for them are of no more use.
  if (invitation.clientId) {
    await db
      .delete(invitations)
      .where(and(eq(invitations.clientId, invitation.clientId), isNull(invitations.usedBy)));
  }
  await publishAccessChange(context, [`user:${user.id}`]);
  await publishChange(context, [`staff:${practiceId}`], 'invitation');
  await publishChange(context, [`staff:${practiceId}`], 'client');
}
