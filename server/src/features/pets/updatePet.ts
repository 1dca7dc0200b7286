import { changesIdentity, type Pet, type PetFields } from '@vetpractice/contract/pets';
import { and, eq, isNull, lt } from 'drizzle-orm';

import { isStaffOf } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { hasChanges } from '../../platform/database/results';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { conflict, InvalidField } from '../../platform/refusal';
import { attachPetPhoto, preparePetPhoto } from '../files/petPhoto';
import { isVaccinated } from '../vaccinations/isVaccinated';
import { vaccinations } from '../vaccinations/tables';
import { checkBirthDate } from './checkBirthDate';
import { findPet } from './findPet';
import { lockPet } from './lockPet';
import { pets } from './tables';

export async function isIdentityLocked(context: CallerContext, pet: Pet): Promise<boolean> {
  return !isStaffOf(context.caller, pet.practiceId) && isVaccinated(context, pet.id);
}

async function checkBornInTime({ db }: CallerContext, pet: Pet, birthDate: string): Promise<void> {
  const givenBeforeBirth = and(
    eq(vaccinations.petId, pet.id),
    isNull(vaccinations.voidedAt),
    lt(vaccinations.givenAt, birthDate),
  );
  if ((await db.$count(vaccinations, givenBeforeBirth)) > 0) {
    throw new InvalidField('birthDate', 'born_after_vaccination', 'The pet was vaccinated earlier');
  }
  if (pet.deceasedOn && pet.deceasedOn < birthDate) {
    throw new InvalidField('birthDate', 'born_after_death', 'The pet died before this date');
  }
}

export async function updatePet(
  outer: CallerContext,
  id: string,
  fields: Partial<PetFields>,
): Promise<Pet> {
  const before = await findPet(outer, id);
  const photoUrl = await preparePetPhoto(outer, fields.photoUrl, before.photoUrl);
  const changes = { ...fields, photoUrl };
  return transact(outer, async (context) => {
    const pet = await lockPet(context, id);
    if (!hasChanges(changes)) return pet;
    await checkBirthDate(context, pet.practiceId, changes);
    if (changesIdentity(pet, changes) && (await isIdentityLocked(context, pet))) {
      throw conflict(
        'identity_locked',
        'Only the practice can change the species, birth date or microchip of a vaccinated pet',
      );
    }
    if (changes.birthDate) await checkBornInTime(context, pet, changes.birthDate);
    await context.db.update(pets).set(changes).where(eq(pets.id, id));
    await attachPetPhoto(context, id, photoUrl, pet.photoUrl);
    await publishChange(context, ownerAndStaff(pet), 'pet', id);
    return findPet(context, id);
  });
}
