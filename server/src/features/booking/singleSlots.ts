import type { EndpointInput, Page } from '@vetpractice/contract/api';
import {
  endOf,
  type createSlot,
  type listSingleSlots,
  type Slot,
  type withdrawSlot,
} from '@vetpractice/contract/booking';
import { and, eq, gt, inArray, lt, not } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import { transact, type CallerContext } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { onlyRow } from '../../platform/database/results';
import { publishChange } from '../../platform/live/publish';
import { conflict, firstOrNotFound } from '../../platform/refusal';
import { lockPractice } from '../practice/readPractice';
import { closures, slots } from './tables';

export function addSingleSlot(
  outer: CallerContext,
  { body }: EndpointInput<typeof createSlot>,
): Promise<Slot> {
  const practiceId = practiceFor(outer.caller, 'staff', body.practiceId);
  return transact(outer, async (context) => {
    await lockPractice(context, practiceId);
    const covering = and(
      eq(closures.practiceId, practiceId),
      gt(closures.end, body.start),
      lt(closures.start, endOf(body)),
    );
    if (await context.db.$count(closures, covering)) {
      throw conflict('practice_closed', 'The practice is closed at that time');
    }
    const rows = await context.db
      .insert(slots)
      .values({ ...body, practiceId })
      .returning();
    await publishChange(context, [`practice:${practiceId}`], 'slot');
    return onlyRow(rows);
  });
}

export async function readSingleSlots(
  { db, clock, caller }: CallerContext,
  { query }: EndpointInput<typeof listSingleSlots>,
): Promise<Page<Slot>> {
  const { after, order, limit, page } = keyset(query, 'asc', [slots.start, slots.id]);
  const rows = await db
    .select()
    .from(slots)
    .where(
      and(
        eq(slots.practiceId, practiceFor(caller, 'staff', query.practiceId)),
        gt(slots.start, clock.now()),
        not(slots.weekly),
        not(slots.withdrawn),
        after,
      ),
    )
    .orderBy(...order)
    .limit(limit);
  return page(rows, ({ start, id }) => [start, id]);
}

export function withdrawSingleSlot(
  outer: CallerContext,
  { params }: EndpointInput<typeof withdrawSlot>,
): Promise<void> {
  return transact(outer, async (context) => {
    const rows = await context.db
      .update(slots)
      .set({ withdrawn: true })
      .where(and(eq(slots.id, params.id), inArray(slots.practiceId, outer.caller.staffPracticeIds)))
      .returning();
    const { practiceId, weekly } = firstOrNotFound(rows, 'Slot');
    if (weekly) {
      throw conflict('weekly_slot', 'This slot follows the weekly hours. Close that time instead');
    }
    await publishChange(context, [`practice:${practiceId}`], 'slot');
  });
}
