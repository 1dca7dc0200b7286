import type { Pet } from '@vetpractice/contract/pets';
import { and, eq } from 'drizzle-orm';

import { visibleTo } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { findPatient, findPet } from './findPet';
import { pets } from './tables';

/** Holds off other changes to the pet, and new appointments and doses, until the transaction ends. */
async function hold({ db, caller }: CallerContext, id: string): Promise<void> {
  await db
    .select({ id: pets.id })
    .from(pets)
    .where(and(eq(pets.id, id), visibleTo(caller, pets)))
    .for('update');
}

export async function lockPet(context: CallerContext, id: string): Promise<Pet> {
  await hold(context, id);
  return findPet(context, id);
}

export async function lockPatient(context: CallerContext, id: string): Promise<Pet> {
  await hold(context, id);
  return findPatient(context, id);
}
