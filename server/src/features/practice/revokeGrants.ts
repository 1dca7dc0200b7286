import { and, eq, isNotNull, isNull, ne, or, type SQL } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { publishChange } from '../../platform/live/publish';
import { endSession } from '../auth/sessions';
import { invitations, sessions } from '../auth/tables';
import { replaceCheckinSecret } from './checkinSecret';

const toTheTeam = ne(invitations.role, 'owner');

async function revokeInvitations(
  context: Context,
  practiceId: string,
  which: SQL | undefined,
): Promise<void> {
  await context.db
    .delete(invitations)
    .where(and(eq(invitations.practiceId, practiceId), isNull(invitations.usedBy), which));
  await publishChange(context, [`staff:${practiceId}`], 'invitation');
}

/** Someone who is no longer a manager could make themselves one again with their own invitation. */
export function revokeManagerGrants(
  context: Context,
  practiceId: string,
  userId: string,
): Promise<void> {
  return revokeInvitations(context, practiceId, and(eq(invitations.createdBy, userId), toTheTeam));
}

/** Ends whatever would let someone who has left the team back in, under any address. */
export async function revokeStaffGrants(
  context: Context,
  practiceId: string,
  { id, email }: { id: string; email: string },
): Promise<void> {
  // An invitation for a new client opens nobody's file, so those that they sent stay usable.
  const sentByThem = and(
    eq(invitations.createdBy, id),
    or(toTheTeam, isNotNull(invitations.clientId)),
  );
  await revokeInvitations(context, practiceId, or(eq(invitations.email, email), sentByThem));

  // A display would be told the new secret.
  const displays = await context.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.displayPracticeId, practiceId), eq(sessions.displayCreatedBy, id)));
  for (const display of displays) await endSession(context, display.id);
  await publishChange(context, [`staff:${practiceId}`], 'display');

  await replaceCheckinSecret(context, practiceId);
}
