import type { Pet, PetFields } from '@vetpractice/contract/pets';
import { eq } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { hasChanges } from '../../platform/database/results';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { checkBirthDate } from './checkBirthDate';
import { findPet } from './findPet';
import { pets } from './tables';

export function updatePet(
  outer: CallerContext,
  id: string,
  changes: Partial<PetFields>,
): Promise<Pet> {
  return transact(outer, async (context) => {
    const pet = await findPet(context, id);
    if (!hasChanges(changes)) return pet;
    await checkBirthDate(context, pet.practiceId, changes);
    await context.db.update(pets).set(changes).where(eq(pets.id, id));
    await publishChange(context, ownerAndStaff(pet), 'pet', id);
    return findPet(context, id);
  });
}
