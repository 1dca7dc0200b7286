import { nextDueAt, ownerMayFinish, type PlanItem } from '@vetpractice/contract/plans';

import { isStaffOf } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { forbidden } from '../../platform/refusal';
import { findPet } from '../pets/findPet';
import { readPractice } from '../practice/readPractice';
import { alreadyClosed, announceItem, changeIfOpen } from './editPlan';
import { readPlanItem } from './readPlan';
import { planItems } from './tables';

/** Closing an item the same way again changes nothing, so a retry plans no second successor. */
export function closePlanItem(
  outer: CallerContext,
  id: string,
  state: 'done' | 'skipped',
): Promise<PlanItem> {
  return transact(outer, async (context) => {
    const before = await readPlanItem(context, id);
    const pet = await findPet(context, before.petId, 'Plan item');
    const openToOwner = state === 'done' && ownerMayFinish(before);
    if (!openToOwner && !isStaffOf(context.caller, pet.practiceId)) throw forbidden();

    const closedAt = context.clock.now();
    const closed = await changeIfOpen(context, id, { state, closedAt });
    if (state === 'done' && closed?.repeatDays && !pet.deceasedOn) {
      const { petId, kind, title, repeatDays } = closed;
      const { offsets } = await readPractice(context, pet.practiceId);
      const dueAt = nextDueAt(closedAt, repeatDays, offsets);
      await context.db.insert(planItems).values({ petId, kind, title, repeatDays, dueAt });
    }
    const item = await announceItem(context, pet, id);
    if (item.state !== state) throw alreadyClosed();
    return item;
  });
}
