import type { EndpointInput, Page } from '@vetpractice/contract/api';
import type { Invitation, listInvitations } from '@vetpractice/contract/auth';
import { and, eq, gt, inArray, isNull, ne } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { publishChange } from '../../platform/live/publish';
import { conflict, firstOrNotFound } from '../../platform/refusal';
import { toInvitation } from './invite';
import { invitations } from './tables';

export async function listOpenInvitations(
  context: CallerContext,
  query: EndpointInput<typeof listInvitations>['query'],
): Promise<Page<Invitation>> {
  const forTeam = query.for === 'team';
  const practiceId = practiceFor(context.caller, forTeam ? 'manager' : 'staff', query.practiceId);
  const paging = keyset(query, 'desc', [invitations.createdAt, invitations.id]);
  const rows = await context.db
    .select()
    .from(invitations)
    .where(
      and(
        eq(invitations.practiceId, practiceId),
        (forTeam ? ne : eq)(invitations.role, 'owner'),
        query.clientId ? eq(invitations.clientId, query.clientId) : undefined,
        isNull(invitations.usedBy),
        gt(invitations.expiresAt, context.clock.now()),
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  const { items, next } = paging.page(rows, (row) => [row.createdAt, row.id]);
  return { items: items.map((row) => toInvitation(context, row)), next };
}

export function revokeInvitation(outer: CallerContext, id: string): Promise<void> {
  return transact(outer, async (context) => {
    const { db, caller } = context;
    const rows = await db
      .delete(invitations)
      .where(and(eq(invitations.id, id), inArray(invitations.practiceId, caller.staffPracticeIds)))
      .returning();
    // A refusal from here on rolls the deletion back.
    const { practiceId, role, usedBy } = firstOrNotFound(rows, 'Invitation');
    if (role !== 'owner') practiceFor(caller, 'manager', practiceId);
    if (usedBy) throw conflict('invitation_used', 'This invitation has already been used');
    await publishChange(context, [`staff:${practiceId}`], 'invitation');
  });
}
