import type { Pet } from '@vetpractice/contract/pets';
import type { CalendarDate } from '@vetpractice/contract/time';
import { and, eq, gt, isNull } from 'drizzle-orm';

import { transact, type CallerContext, type Context } from '../../platform/context';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { InvalidField } from '../../platform/refusal';
import { cancelFutureAppointments } from '../booking/cancelFuture';
import { lockPatient } from '../pets/lockPet';
import { pets } from '../pets/tables';
import { checkDay } from './checkDay';
import { vaccinations } from './tables';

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
    const laterDoses = and(
      eq(vaccinations.petId, petId),
      gt(vaccinations.givenAt, checked),
      isNull(vaccinations.voidedAt),
    );
    if (await context.db.$count(vaccinations, laterDoses)) {
      throw new InvalidField(
        'deceasedOn',
        'died_before_vaccination',
        'The pet was vaccinated after this day',
      );
    }
    await cancelFutureAppointments(context, { petId }, context.caller.userId);
    return save(context, pet, checked);
  });
}

export function takeBackDeath(outer: CallerContext, petId: string): Promise<Pet> {
  return transact(outer, async (context) => save(context, await lockPatient(context, petId), null));
}
