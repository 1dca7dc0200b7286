import type { InjectionInput, Vaccination } from '@vetpractice/contract/vaccinations';
import { and, eq, isNull } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { conflict, firstOrNotFound } from '../../platform/refusal';
import { lockPatient } from '../pets/lockPet';
import { recordInjection } from './recordInjection';
import { vaccinations } from './tables';

/** Voids a dose and the other rows of its combination. */
export function voidInjection(
  outer: CallerContext,
  doseId: string,
  reason: string,
): Promise<Vaccination[]> {
  return transact(outer, async (context) => {
    const { db, clock, caller } = context;
    const found = await db.select().from(vaccinations).where(eq(vaccinations.id, doseId));
    const { petId, injectionId } = firstOrNotFound(found, 'Pet');
    const pet = await lockPatient(context, petId);
    const rows = await db
      .update(vaccinations)
      .set({ voidedAt: clock.now(), voidedBy: caller.userId, voidReason: reason })
      .where(
        and(
          eq(vaccinations.petId, petId),
          eq(vaccinations.injectionId, injectionId),
          isNull(vaccinations.voidedAt),
        ),
      )
      .returning();
    if (rows.length === 0) throw conflict('already_voided', 'This dose is already voided');
    await publishChange(context, ownerAndStaff(pet), 'vaccination', petId);
    return rows;
  });
}

export function replaceInjection(
  outer: CallerContext,
  doseId: string,
  { reason, ...replacement }: InjectionInput & { reason: string },
): Promise<Vaccination[]> {
  return transact(outer, async (context) => {
    const { petId } = onlyRow(await voidInjection(context, doseId, reason));
    return recordInjection(context, petId, replacement);
  });
}
