import type { EndpointInput, Page, PageQuery } from '@vetpractice/contract/api';
import { staffRoleSchema } from '@vetpractice/contract/practice';
import type { TeamMember, updateTeamMember } from '@vetpractice/contract/practice';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { hasChanges } from '../../platform/database/results';
import { publishAccessChange, publishChange } from '../../platform/live/publish';
import { firstOrNotFound } from '../../platform/refusal';
import { dropLapsedStaffSessions } from '../auth/sessions';
import { clients, practiceLinks, users } from '../auth/tables';
import { requireOtherManager } from './managers';
import { revokeManagerGrants, revokeStaffGrants } from './revokeGrants';

type MemberInput = EndpointInput<typeof updateTeamMember>;

const memberColumns = {
  id: users.id,
  name: users.name,
  email: users.email,
  role: sql<TeamMember['role']>`${practiceLinks.role}`,
  manager: practiceLinks.manager,
};

function staffOf(practiceId: string, userId?: string): SQL | undefined {
  return and(
    eq(practiceLinks.practiceId, practiceId),
    inArray(practiceLinks.role, staffRoleSchema.options),
    userId ? eq(practiceLinks.userId, userId) : undefined,
  );
}

export async function listMembers(
  { db, caller }: CallerContext,
  id: string,
  query: PageQuery,
): Promise<Page<TeamMember>> {
  const paging = keyset(query, 'asc', [users.name, users.id]);
  const rows = await db
    .select(memberColumns)
    .from(practiceLinks)
    .innerJoin(users, eq(users.id, practiceLinks.userId))
    .where(and(staffOf(practiceFor(caller, 'manager', id)), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, (row) => [row.name, row.id]);
}

async function findMember(
  { db, caller }: CallerContext,
  { id, userId }: MemberInput['params'],
): Promise<TeamMember & { clientId: string | null }> {
  const rows = await db
    .select({ ...memberColumns, clientId: clients.id })
    .from(practiceLinks)
    .innerJoin(users, eq(users.id, practiceLinks.userId))
    .leftJoin(clients, and(eq(clients.userId, users.id), eq(clients.practiceId, id)))
    .where(staffOf(practiceFor(caller, 'manager', id), userId));
  return firstOrNotFound(rows, 'Member of staff');
}

export function changeMember(outer: CallerContext, { params, body }: MemberInput): Promise<void> {
  return transact(outer, async (context) => {
    const { id, userId } = params;
    await findMember(context, params);
    if (!hasChanges(body)) return;
    if (body.manager === false) {
      await requireOtherManager(context, id, userId);
      await revokeManagerGrants(context, id, userId);
    }
    await context.db.update(practiceLinks).set(body).where(staffOf(id, userId));
    await publishAccessChange(context, [`user:${userId}`]);
    await publishChange(context, [`staff:${id}`], 'practice');
  });
}

export function removeMember(outer: CallerContext, params: MemberInput['params']): Promise<void> {
  return transact(outer, async (context) => {
    const { db } = context;
    const { id, userId } = params;
    const { email, clientId } = await findMember(context, params);
    await requireOtherManager(context, id, userId);
    // Whoever keeps pets here stays their owner.
    const asOwner = { role: 'owner', manager: false } as const;
    if (clientId) await db.update(practiceLinks).set(asOwner).where(staffOf(id, userId));
    else await db.delete(practiceLinks).where(staffOf(id, userId));
    await dropLapsedStaffSessions(context, userId);
    await publishAccessChange(context, [`user:${userId}`]);
    await revokeStaffGrants(context, id, { id: userId, email });
  });
}
