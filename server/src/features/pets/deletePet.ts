import { eq } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { findPet } from './findPet';
import { pets } from './tables';

export function deletePet(outer: CallerContext, id: string): Promise<void> {
  return transact(outer, async (context) => {
    const pet = await findPet(context, id);
    if (pet.deletedAt) return;
    await context.db.update(pets).set({ deletedAt: context.clock.now() }).where(eq(pets.id, id));
    await publishChange(context, ownerAndStaff(pet), 'pet', id);
  });
}
