import type { EndpointInput } from '@vetpractice/contract/api';
import type { Pet } from '@vetpractice/contract/pets';
import type { createPlanItem, PlanItem, updatePlanItem } from '@vetpractice/contract/plans';
import { and, eq } from 'drizzle-orm';

import { transact, type CallerContext, type Context } from '../../platform/context';
import { hasChanges, onlyRow } from '../../platform/database/results';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { conflict } from '../../platform/refusal';
import { findPatient } from '../pets/findPet';
import { readPlanItem } from './readPlan';
import { planItems } from './tables';

export function alreadyClosed(): Error {
  return conflict('plan_item_closed', 'The item is already done or skipped');
}

/** Tells the owner and the practice, and gives the item as it is now. */
export async function announceItem(context: Context, pet: Pet, id: string): Promise<PlanItem> {
  await publishChange(context, ownerAndStaff(pet), 'plan', id);
  return readPlanItem(context, id);
}

/** Of two requests at once that close an item, only one gets its row. */
export async function changeIfOpen(
  { db }: Context,
  id: string,
  changes: Partial<typeof planItems.$inferInsert>,
): Promise<typeof planItems.$inferSelect | undefined> {
  const [row] = await db
    .update(planItems)
    .set(changes)
    .where(and(eq(planItems.id, id), eq(planItems.state, 'open')))
    .returning();
  return row;
}

export function addPlanItem(
  outer: CallerContext,
  { params, body }: EndpointInput<typeof createPlanItem>,
): Promise<PlanItem> {
  return transact(outer, async (context) => {
    const pet = await findPatient(context, params.id);
    if (pet.deceasedOn)
      throw conflict('plan_pet_deceased', 'Nothing is planned for a deceased pet');
    const values = { ...body, petId: pet.id };
    const { id } = onlyRow(await context.db.insert(planItems).values(values).returning());
    return announceItem(context, pet, id);
  });
}

export function editPlanItem(
  outer: CallerContext,
  { params: { id }, body }: EndpointInput<typeof updatePlanItem>,
): Promise<PlanItem> {
  return transact(outer, async (context) => {
    const pet = await findPatient(context, (await readPlanItem(context, id)).petId, 'Plan item');
    if (hasChanges(body) && !(await changeIfOpen(context, id, body))) throw alreadyClosed();
    return announceItem(context, pet, id);
  });
}
