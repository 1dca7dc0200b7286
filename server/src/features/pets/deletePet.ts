import { PLANNED_STATES, PRESENT_STATES } from '@vetpractice/contract/booking';
import { and, eq, gt, inArray } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { conflict } from '../../platform/refusal';
import { appointments } from '../booking/tables';
import { lockPet } from './lockPet';
import { pets } from './tables';

export function deletePet(outer: CallerContext, id: string): Promise<void> {
  return transact(outer, async (context) => {
    const pet = await lockPet(context, id);
    if (pet.deletedAt) return;
    const now = context.clock.now();
    const stillToCome = and(
      eq(appointments.petId, id),
      gt(appointments.start, now),
      inArray(appointments.state, [...PLANNED_STATES, ...PRESENT_STATES]),
    );
    if ((await context.db.$count(appointments, stillToCome)) > 0) {
      throw conflict('pet_has_appointment', 'The pet has an appointment in the future');
    }
    await context.db.update(pets).set({ deletedAt: now }).where(eq(pets.id, id));
    await publishChange(context, ownerAndStaff(pet), 'pet', id);
  });
}
