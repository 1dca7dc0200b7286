import type { Pet } from '@vetpractice/contract/pets';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { isStaffOf, visibleTo } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { firstOrNotFound, forbidden, notFound } from '../../platform/refusal';
import { ownerIdColumn } from '../auth/clients';
import { clients } from '../auth/tables';
import { pets } from './tables';

const { searchText, ...storedColumns } = getTableColumns(pets);

/** For a query that joins `clients`. */
export const petColumns = {
  ...storedColumns,
  ownerId: ownerIdColumn,
  ownerName: clients.name,
};

/**
 * A pet that the caller may see. One that its owner deleted is left to the practice alone. When
 * something of the pet's was `sought`, a 404 names that, just as if it did not exist.
 */
export async function findPet(
  { db, caller }: CallerContext,
  id: string,
  sought = 'Pet',
): Promise<Pet> {
  const rows = await db
    .select(petColumns)
    .from(pets)
    .innerJoin(clients, eq(clients.id, pets.clientId))
    .where(and(eq(pets.id, id), visibleTo(caller, pets)));
  const pet = firstOrNotFound(rows, sought);
  if (pet.deletedAt && !isStaffOf(caller, pet.practiceId)) throw notFound(sought);
  return pet;
}

/** A pet of a practice where the caller works. */
export async function findPatient(
  context: CallerContext,
  id: string,
  sought?: string,
): Promise<Pet> {
  const pet = await findPet(context, id, sought);
  if (!isStaffOf(context.caller, pet.practiceId)) throw forbidden();
  return pet;
}
