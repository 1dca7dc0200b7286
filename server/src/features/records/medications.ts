import type { EndpointInput, Page } from '@vetpractice/contract/api';
import type { createMedication, listMedications, Medication } from '@vetpractice/contract/records';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { transact, type CallerContext } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { onlyRow } from '../../platform/database/results';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { firstOrNotFound } from '../../platform/refusal';
import { findPatient, findPet } from '../pets/findPet';
import { medications } from './tables';

/** Sorts a medication with no end before all that have one. */
const NO_END = '9999-12-31';

export async function pageOfMedications(
  context: CallerContext,
  { params, query }: EndpointInput<typeof listMedications>,
): Promise<Page<Medication>> {
  const pet = await findPet(context, params.id);
  const lastDay = sql`coalesce(${medications.endDate}, ${NO_END})`;
  const paging = keyset(query, 'desc', [lastDay, medications.startDate, medications.id]);
  const rows = await context.db
    .select()
    .from(medications)
    .where(and(eq(medications.petId, pet.id), isNull(medications.withdrawnAt), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, (row) => [row.endDate ?? NO_END, row.startDate, row.id]);
}

export async function findMedication(context: CallerContext, id: string): Promise<Medication> {
  const rows = await context.db
    .select()
    .from(medications)
    .where(and(eq(medications.id, id), isNull(medications.withdrawnAt)));
  const medication = firstOrNotFound(rows, 'Medication');
  await findPet(context, medication.petId, 'Medication');
  return medication;
}

export function addMedication(
  outer: CallerContext,
  { params, body }: EndpointInput<typeof createMedication>,
): Promise<Medication> {
  return transact(outer, async (context) => {
    const pet = await findPatient(context, params.id);
    const values = { ...body, petId: pet.id };
    const medication = onlyRow(await context.db.insert(medications).values(values).returning());
    await publishChange(context, ownerAndStaff(pet), 'record', medication.id);
    return medication;
  });
}

export function changeMedication(
  outer: CallerContext,
  id: string,
  changes: Partial<typeof medications.$inferInsert>,
): Promise<Medication> {
  return transact(outer, async (context) => {
    const pet = await findPatient(context, (await findMedication(context, id)).petId);
    await publishChange(context, ownerAndStaff(pet), 'record', id);
    return onlyRow(
      await context.db.update(medications).set(changes).where(eq(medications.id, id)).returning(),
    );
  });
}
