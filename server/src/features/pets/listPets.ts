import { MAX_PAGE_ROWS, type EndpointInput, type Page } from '@vetpractice/contract/api';
import type { listPets as endpoint, Pet } from '@vetpractice/contract/pets';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import { isStaffOf, practiceFor, type Caller } from '../../platform/caller';
import type { CallerContext, Context } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { clients } from '../auth/tables';
import { petColumns } from './findPet';
import { searchFor } from './search';
import { searchList } from './searchList';
import { pets } from './tables';

type Query = EndpointInput<typeof endpoint>['query'];

function scopeOf(caller: Caller, { practiceId, mine }: Query): SQL | undefined {
  const asStaff = practiceId ? isStaffOf(caller, practiceId) : caller.staffPracticeIds.length > 0;
  if (asStaff && !mine) return eq(pets.practiceId, practiceFor(caller, 'staff', practiceId));
  return and(
    inArray(pets.clientId, caller.clientIds),
    practiceId ? eq(pets.practiceId, practiceFor(caller, 'linked', practiceId)) : undefined,
  );
}

export async function petsWhere(
  { db }: Context,
  condition: SQL | undefined,
  limit?: number,
): Promise<Pet[]> {
  const query = db
    .select(petColumns)
    .from(pets)
    .innerJoin(clients, eq(clients.id, pets.clientId))
    .where(condition)
    .orderBy(pets.name, pets.id);
  return limit ? query.limit(limit) : query;
}

export async function listPets(context: CallerContext, query: Query): Promise<Page<Pet>> {
  const paging = keyset(query, 'asc', [pets.name, pets.id]);
  const scope = and(scopeOf(context.caller, query), isNull(pets.deletedAt));
  const search = query.q ? searchFor(query.q) : undefined;
  const select = (where: SQL | undefined): Promise<Pet[]> =>
    petsWhere(context, and(where, search?.petMatches), paging.limit);
  const rows = await searchList(context, search, {
    clientId: pets.clientId,
    key: pets.name,
    direction: 'asc',
    paging,
    scope,
    select,
  });
  return paging.page(rows, (pet) => [pet.name, pet.id]);
}

export async function ownPets(context: CallerContext): Promise<Pet[]> {
  return (await listPets(context, { mine: 'true', limit: MAX_PAGE_ROWS })).items;
}
