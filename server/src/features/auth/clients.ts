import type { Language } from '@vetpractice/contract/api';
import { and, eq, or, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { firstOrNotFound } from '../../platform/refusal';
import { practices } from '../practice/tables';
import { clients, users } from './tables';

/** The API's `ownerId`, for a query that joins `clients`. */
export const ownerIdColumn = sql<string>`coalesce(${clients.userId}, ${clients.id})`;

/** The client that an `ownerId` or a client id means at a practice. */
export async function findClient(
  { db }: Context,
  practiceId: string,
  ownerId: string,
): Promise<typeof clients.$inferSelect> {
  const rows = await db
    .select()
    .from(clients)
    .where(
      and(
        eq(clients.practiceId, practiceId),
        or(eq(clients.id, ownerId), eq(clients.userId, ownerId)),
      ),
    );
  return firstOrNotFound(rows, 'Owner');
}

/** Where and in which language to write to a client; null if they have no address. */
export async function mailboxOf(
  { db }: Context,
  clientId: string,
): Promise<{ to: string; language: Language; senderName: string } | null> {
  const [row] = await db
    .select({
      to: sql<string | null>`coalesce(${users.email}, ${clients.email})`,
      language: sql<Language>`coalesce(${users.language}, ${practices.language})`,
      senderName: practices.name,
    })
    .from(clients)
    .innerJoin(practices, eq(practices.id, clients.practiceId))
    .leftJoin(users, eq(users.id, clients.userId))
    .where(eq(clients.id, clientId));
  return row?.to ? { ...row, to: row.to } : null;
}
