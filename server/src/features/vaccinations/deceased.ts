import type { Pet } from '@vetpractice/contract/pets';
import type { CalendarDate } from '@vetpractice/contract/time';
import { eq } from 'drizzle-orm';

import { transact, type CallerContext, type Context } from '../../platform/context';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { cancelFutureAppointments } from '../booking/cancelFuture';
import { pets } from '../pets/tables';
import { checkDay } from './checkDay';
import { lockPatient } from './lockPatient';

async function save(context: Context, pet: Pet, deceasedOn: CalendarDate | null): Promise<Pet> {
  await context.db.update(pets).set({ deceasedOn }).where(eq(pets.id, pet.id));
  await publishChange(context, ownerAndStaff(pet), 'pet', pet.id);
  return { ...pet, deceasedOn };
}

export function recordDeath(outer: CallerContext, petId: string, day?: CalendarDate): Promise<Pet> {
  return transact(outer, async (context) => {
    const pet = await lockPatient(context, petId);
    // Marking again keeps the day, or corrects it to an earlier or a later one.
    const living = { ...pet, deceasedOn: null };
    const checked = await checkDay(
      context,
      living,
      'deceasedOn',
      day ?? pet.deceasedOn ?? undefined,
    );
    await cancelFutureAppointments(context, { petId }, context.caller.userId);
    return save(context, pet, checked);
  });
}

export function takeBackDeath(outer: CallerContext, petId: string): Promise<Pet> {
  return transact(outer, async (context) => save(context, await lockPatient(context, petId), null));
}
