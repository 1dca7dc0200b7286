import type { User } from '@vetpractice/contract/auth';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { firstOrNotFound } from '../../platform/refusal';
import { toPractice } from '../practice/readPractice';
import { practices } from '../practice/tables';
import { clients, practiceLinks, users } from './tables';

const WIDEST_FIRST = ['vet', 'staff'] as const;

const userWithLinks = prepared('user_with_links', (db) =>
  db
    .select({ user: users, link: practiceLinks, practice: practices, clientId: clients.id })
    .from(users)
    .leftJoin(practiceLinks, eq(practiceLinks.userId, users.id))
    .leftJoin(practices, eq(practices.id, practiceLinks.practiceId))
    .leftJoin(clients, and(eq(clients.userId, users.id), eq(clients.practiceId, practices.id)))
    .where(eq(users.id, sql.placeholder('id')))
    .orderBy(practiceLinks.createdAt, practices.name),
);

export async function readUser({ db }: Context, id: string): Promise<User> {
  const rows = await userWithLinks(db).execute({ id });
  const { user } = firstOrNotFound(rows, 'User');
  const links = rows.flatMap(({ link, practice, clientId }) =>
    link && practice ? [{ ...link, clientId, practice: toPractice(practice) }] : [],
  );
  return {
    ...user,
    authSubject: `email:${user.email}`,
    role: WIDEST_FIRST.find((role) => links.some((link) => link.role === role)) ?? 'owner',
    practiceIds: links.map((link) => link.practiceId),
    links,
  };
}
