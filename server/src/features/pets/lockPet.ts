import type { Pet } from '@vetpractice/contract/pets';
import { eq } from 'drizzle-orm';

import type { CallerContext } from '../../platform/context';
import { findPet } from './findPet';
import { pets } from './tables';

/** Holds off a new appointment or vaccination for the pet until the transaction ends. */
export async function lockPet(context: CallerContext, id: string): Promise<Pet> {
  await context.db.select({ id: pets.id }).from(pets).where(eq(pets.id, id)).for('update');
  return findPet(context, id);
}
