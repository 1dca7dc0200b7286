import type { EndpointInput, Page } from '@vetpractice/contract/api';
import type { Client, listClients as endpoint } from '@vetpractice/contract/pets';
import { and, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { firstOrNotFound } from '../../platform/refusal';
import { ownerIdColumn } from '../auth/clients';
import { clients, users } from '../auth/tables';
import { petsWhere } from './listPets';
import { searchFor } from './search';
import { searchList } from './searchList';
import { pets } from './tables';

const clientColumns = {
  ...getTableColumns(clients),
  ownerId: ownerIdColumn,
  email: sql<string | null>`coalesce(${users.email}, ${clients.email})`,
};

/** A client of a practice where the caller works. */
export async function readClient(context: CallerContext, id: string): Promise<Client> {
  const rows = await context.db
    .select(clientColumns)
    .from(clients)
    .leftJoin(users, eq(users.id, clients.userId))
    .where(and(eq(clients.id, id), inArray(clients.practiceId, context.caller.staffPracticeIds)));
  const client = firstOrNotFound(rows, 'Client');
  return { ...client, pets: await petsWhere(context, eq(pets.clientId, id)) };
}

export async function listClients(
  context: CallerContext,
  query: EndpointInput<typeof endpoint>['query'],
): Promise<Page<Client>> {
  const practiceId = practiceFor(context.caller, 'staff', query.practiceId);
  const paging = keyset(query, 'asc', [clients.sortName, clients.id]);
  const search = query.q ? searchFor(query.q) : undefined;
  const rows = await searchList(context, search, {
    clientId: clients.id,
    key: clients.sortName,
    direction: 'asc',
    paging,
    scope: eq(clients.practiceId, practiceId),
    matches: search?.clientMatches,
    select: (where) =>
      context.db
        .select(clientColumns)
        .from(clients)
        .leftJoin(users, eq(users.id, clients.userId))
        .where(where)
        .orderBy(...paging.order)
        .limit(paging.limit),
  });
  const { items, next } = paging.page(rows, (row) => [row.sortName, row.id]);

  const ids = items.map((client) => client.id);
  const theirs = and(inArray(pets.clientId, ids), isNull(pets.deletedAt), search?.petMatches);
  const found = await petsWhere(context, theirs);
  return {
    items: items.map((client) => ({
      ...client,
      pets: found.filter((pet) => pet.clientId === client.id),
    })),
    next,
  };
}
