import { eq } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { conflict } from '../../platform/refusal';
import { hasFutureAppointment } from '../booking/cancelFuture';
import { lockPet } from './lockPet';
import { pets } from './tables';

export function deletePet(outer: CallerContext, id: string): Promise<void> {
  return transact(outer, async (context) => {
    const pet = await lockPet(context, id);
    if (pet.deletedAt) return;
    if (await hasFutureAppointment(context, id)) {
      throw conflict('pet_has_appointment', 'The pet has an appointment in the future');
    }
    await context.db.update(pets).set({ deletedAt: context.clock.now() }).where(eq(pets.id, id));
    await publishChange(context, ownerAndStaff(pet), 'pet', id);
  });
}
