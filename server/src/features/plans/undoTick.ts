import { mayReopen, nextDueAt, ownerMayFinish, type PlanItem } from '@vetpractice/contract/plans';
import { dateAt, type Instant } from '@vetpractice/contract/time';
import { and, eq, inArray } from 'drizzle-orm';

import { isStaffOf } from '../../platform/caller';
import { transact, type CallerContext, type Context } from '../../platform/context';
import { conflict, forbidden } from '../../platform/refusal';
import { findPet } from '../pets/findPet';
import { readPractice } from '../practice/readPractice';
import { announceItem } from './editPlan';
import { readPlanItem } from './readPlan';
import { planItems } from './tables';

/** Only one that is still as the tick planned it: nobody's later work is thrown away. */
async function removeRepeat({ db }: Context, item: PlanItem, dueAt: Instant): Promise<void> {
  const untouched = and(
    eq(planItems.petId, item.petId),
    eq(planItems.state, 'open'),
    eq(planItems.dueAt, dueAt),
    eq(planItems.title, item.title),
  );
  const first = db.select({ id: planItems.id }).from(planItems).where(untouched).limit(1);
  const removed = await db
    .delete(planItems)
    .where(and(untouched, inArray(planItems.id, first)))
    .returning({ id: planItems.id });
  if (removed.length === 0) throw conflict('plan_repeat_changed', 'Its repeat has changed since');
}

/** An item that is open already stays as it is, so a retry does no harm. */
export function undoTick(outer: CallerContext, id: string): Promise<PlanItem> {
  return transact(outer, async (context) => {
    const item = await readPlanItem(context, id);
    const pet = await findPet(context, item.petId, 'Plan item');
    if (!ownerMayFinish(item) && !isStaffOf(context.caller, pet.practiceId)) throw forbidden();
    if (item.state === 'open') return item;

    const { offsets } = await readPractice(context, pet.practiceId);
    if (!item.doneAt || !mayReopen(item, dateAt(context.clock.now(), offsets), offsets)) {
      throw conflict('undo_too_late', 'Only a tick can be taken back, and only on the same day');
    }
    const [reopened] = await context.db
      .update(planItems)
      .set({ state: 'open', closedAt: null })
      .where(and(eq(planItems.id, id), eq(planItems.closedAt, item.doneAt)))
      .returning({ id: planItems.id });
    if (reopened && item.repeatDays) {
      await removeRepeat(context, item, nextDueAt(item.doneAt, item.repeatDays, offsets));
    }
    return announceItem(context, pet, id);
  });
}
