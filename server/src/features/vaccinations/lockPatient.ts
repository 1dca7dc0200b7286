import type { Pet } from '@vetpractice/contract/pets';
import { and, eq } from 'drizzle-orm';

import { visibleTo } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { findPatient } from '../pets/findPet';
import { pets } from '../pets/tables';

/** Inside a transaction: changes to this pet and its certificate wait for one another. */
export async function lockPatient(context: CallerContext, id: string): Promise<Pet> {
  await context.db
    .select({ id: pets.id })
    .from(pets)
    .where(and(eq(pets.id, id), visibleTo(context.caller, pets)))
    .for('update');
  return findPatient(context, id);
}
