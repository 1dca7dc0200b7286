import { randomUUID } from 'node:crypto';

import type { InjectionInput, Vaccination } from '@vetpractice/contract/vaccinations';
import { and, eq, isNull } from 'drizzle-orm';

import { transact, type CallerContext, type Context } from '../../platform/context';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { lockPatient } from '../pets/lockPet';
import { checkDay } from './checkDay';
import { vaccinations } from './tables';

/** The rows of the very same entry, if a retry or a second desk has recorded it already. */
async function alreadyRecorded(
  { db }: Context,
  petId: string,
  { diseases, givenAt, batch, product = null, vetName }: InjectionInput,
): Promise<Vaccination[] | null> {
  const ofVial = await db
    .select()
    .from(vaccinations)
    .where(
      and(
        eq(vaccinations.petId, petId),
        eq(vaccinations.givenAt, givenAt),
        eq(vaccinations.batch, batch),
        eq(vaccinations.vetName, vetName),
        isNull(vaccinations.voidedAt),
      ),
    );
  const rows = diseases.map(({ vaccine, validUntil }) =>
    ofVial.find(
      (row) => row.vaccine === vaccine && row.validUntil === validUntil && row.product === product,
    ),
  );
  return rows.every((row) => row !== undefined) ? rows : null;
}

export function recordInjection(
  outer: CallerContext,
  petId: string,
  input: InjectionInput,
): Promise<Vaccination[]> {
  return transact(outer, async (context) => {
    const pet = await lockPatient(context, petId);
    await checkDay(context, pet, 'givenAt', input.givenAt);
    const recorded = await alreadyRecorded(context, petId, input);
    if (recorded) return recorded;

    const { diseases, ...vial } = input;
    const shared = {
      ...vial,
      petId,
      practiceId: pet.practiceId,
      injectionId: randomUUID(),
      createdBy: context.caller.userId,
      createdAt: context.clock.now(),
    };
    const rows = await context.db
      .insert(vaccinations)
      .values(diseases.map((disease) => ({ ...shared, ...disease })))
      .returning();
    await publishChange(context, ownerAndStaff(pet), 'vaccination', petId);
    return rows;
  });
}
