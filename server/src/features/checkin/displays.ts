import type { EndpointInput, EndpointReply, Page } from '@vetpractice/contract/api';
import type * as api from '@vetpractice/contract/checkin';
import { and, eq, inArray } from 'drizzle-orm';

import { practiceFor, type Principal } from '../../platform/caller';
import { type CallerContext, type Context, transact } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { publishChange } from '../../platform/live/publish';
import { firstOrNotFound, forbidden, notFound } from '../../platform/refusal';
import { zoneOffsets } from '../../platform/zones';
import { endSession, openSession } from '../auth/sessions';
import { sessions } from '../auth/tables';
import { practices } from '../practice/tables';

type PrincipalContext = Context & { principal: Principal };

/** For the practice's own staff and displays. */
export async function readDisplayed(
  { db, principal }: PrincipalContext,
  practiceId: string,
): Promise<api.DisplayedPractice> {
  if (principal.kind === 'user') practiceFor(principal, 'staff', practiceId);
  else if (principal.practiceId !== practiceId) throw notFound('Practice');
  const rows = await db.select().from(practices).where(eq(practices.id, practiceId));
  const { id, name, timezone, checkinSecret } = firstOrNotFound(rows, 'Practice');
  return { id, name, timezone, checkinSecret, offsets: zoneOffsets(timezone) };
}

export function asDisplay({
  principal,
}: PrincipalContext): Extract<Principal, { kind: 'display' }> {
  if (principal.kind !== 'display') throw forbidden('Only a reception display may do this');
  return principal;
}

export function endDisplay(outer: Context, id: string, practiceId: string): Promise<void> {
  return transact(outer, async (context) => {
    await endSession(context, id);
    await publishChange(context, [`staff:${practiceId}`], 'display', id);
  });
}

export function createDisplay(
  outer: CallerContext,
  { name, practiceId: named }: EndpointInput<typeof api.createDisplay>['body'],
): Promise<EndpointReply<typeof api.createDisplay>> {
  const practiceId = practiceFor(outer.caller, 'staff', named);
  return transact(outer, async (context) => {
    const holder = {
      displayPracticeId: practiceId,
      displayName: name,
      displayCreatedBy: context.caller.userId,
    };
    const { id, token } = await openSession(context, holder);
    await publishChange(context, [`staff:${practiceId}`], 'display', id);
    return { id, name, token, createdAt: context.clock.now() };
  });
}

export async function listDisplays(
  { db, caller }: CallerContext,
  query: EndpointInput<typeof api.listDisplays>['query'],
): Promise<Page<api.ReceptionDisplay>> {
  const practiceId = practiceFor(caller, 'staff', query.practiceId);
  const paging = keyset(query, 'asc', [sessions.createdAt, sessions.id]);
  const rows = await db
    .select({ id: sessions.id, name: sessions.displayName, createdAt: sessions.createdAt })
    .from(sessions)
    .where(and(eq(sessions.displayPracticeId, practiceId), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const displays = rows.map((row) => ({ ...row, name: row.name ?? '' }));
  return paging.page(displays, ({ createdAt, id }) => [createdAt, id]);
}

export async function revokeDisplay(context: CallerContext, id: string): Promise<void> {
  const ours = inArray(sessions.displayPracticeId, context.caller.staffPracticeIds);
  const [display] = await context.db
    .select({ practiceId: sessions.displayPracticeId })
    .from(sessions)
    .where(and(eq(sessions.id, id), ours));
  if (!display?.practiceId) throw notFound('Display');
  await endDisplay(context, id, display.practiceId);
}
