import type { Role } from '@vetpractice/contract/auth';
import { inArray, sql, type AnyColumn, type SQL } from 'drizzle-orm';

import { forbidden, InvalidField, notFound } from './refusal';

export interface CallerLink {
  practiceId: string;
  role: Role;
  manager: boolean;
  clientId: string | null;
}

/** A signed-in user. */
export interface Caller {
  kind: 'user';
  sessionId: string;
  userId: string;
  links: CallerLink[];
  /** Their own client records, one at most for each practice. */
  clientIds: string[];
  staffPracticeIds: string[];
}

/** A reception display. */
export interface Display {
  kind: 'display';
  sessionId: string;
  practiceId: string;
}

export type Principal = Caller | Display;

export function isStaffOf(caller: Caller, practiceId: string): boolean {
  return caller.staffPracticeIds.includes(practiceId);
}

/** Rows that are the caller's own, or of a practice where they work. */
export function visibleTo(
  caller: Caller,
  table: { clientId: AnyColumn; practiceId: AnyColumn },
): SQL {
  // Left in, staff's own records would keep the practice's list from being read in index order.
  const asOwner = caller.links.flatMap(({ role, clientId }) =>
    role === 'owner' && clientId ? [clientId] : [],
  );
  const own = inArray(table.clientId, asOwner);
  return sql`(${own} or ${inArray(table.practiceId, caller.staffPracticeIds)})`;
}

type Need = 'linked' | 'staff' | 'manager';

function meets(link: CallerLink, need: Need): boolean {
  return need === 'linked' || (need === 'staff' ? link.role !== 'owner' : link.manager);
}

export function refuseLacking(need: Need): Error {
  return need === 'manager' ? forbidden('Only a manager of the practice may do this') : forbidden();
}

/**
 * The practice that a request is about: the one it names, or the caller's only one.
 * Answers 404 for a practice they are not linked to, and 403 where their role is too small.
 */
export function practiceFor(caller: Caller, need: Need, practiceId?: string): string {
  if (practiceId) {
    const link = caller.links.find((each) => each.practiceId === practiceId);
    if (!link) throw notFound('Practice');
    if (!meets(link, need)) throw refuseLacking(need);
    return practiceId;
  }
  const [only, another] = caller.links.filter((link) => meets(link, need));
  if (!only) throw need === 'linked' ? notFound('Practice') : refuseLacking(need);
  if (another) throw new InvalidField('practiceId', 'practice_required', 'Say which practice');
  return only.practiceId;
}
