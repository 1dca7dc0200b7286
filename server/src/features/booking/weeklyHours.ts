import type { EndpointInput, Page } from '@vetpractice/contract/api';
import {
  MAX_SLOT_TEMPLATES,
  type createSlotTemplate,
  type deleteSlotTemplate,
  type listSlotTemplates,
  type replaceSlotTemplate,
  type SlotTemplate,
  type WeeklyHours,
} from '@vetpractice/contract/booking';
import { and, eq, inArray } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { conflict, firstOrNotFound } from '../../platform/refusal';
import { editCalendar } from './publishSlots';
import { slotTemplates } from './tables';

const HOURS_KEYS = ['weekday', 'from', 'to', 'durationMin', 'capacity'] as const;

function sameHours(one: WeeklyHours, other: WeeklyHours): boolean {
  return HOURS_KEYS.every((key) => one[key] === other[key]);
}

async function findTemplate({ db, caller }: CallerContext, id: string): Promise<SlotTemplate> {
  const ours = inArray(slotTemplates.practiceId, caller.staffPracticeIds);
  const rows = await db
    .select()
    .from(slotTemplates)
    .where(and(eq(slotTemplates.id, id), ours));
  return firstOrNotFound(rows, 'Slot template');
}

export async function readHours(
  { db, caller }: CallerContext,
  { query }: EndpointInput<typeof listSlotTemplates>,
): Promise<Page<SlotTemplate>> {
  const items = await db
    .select()
    .from(slotTemplates)
    .where(eq(slotTemplates.practiceId, practiceFor(caller, 'staff', query.practiceId)))
    .orderBy(slotTemplates.weekday, slotTemplates.from, slotTemplates.id);
  return { items };
}

export function addHours(
  outer: CallerContext,
  { body }: EndpointInput<typeof createSlotTemplate>,
): Promise<SlotTemplate> {
  const practiceId = practiceFor(outer.caller, 'staff', body.practiceId);
  return editCalendar(outer, practiceId, async (context) => {
    const { items } = await readHours(context, { query: { practiceId } });
    // A request that is sent again must not double the places.
    const same = items.find((each) => sameHours(each, body));
    if (same) return same;
    if (items.length >= MAX_SLOT_TEMPLATES) {
      throw conflict(
        'too_many_hours',
        `A practice has at most ${MAX_SLOT_TEMPLATES} slot templates`,
      );
    }
    const values = { ...body, practiceId };
    return onlyRow(await context.db.insert(slotTemplates).values(values).returning());
  });
}

export async function changeHours(
  context: CallerContext,
  { params, body }: EndpointInput<typeof replaceSlotTemplate>,
): Promise<SlotTemplate> {
  const { id, practiceId } = await findTemplate(context, params.id);
  return editCalendar(context, practiceId, async ({ db }) => {
    const rows = await db
      .update(slotTemplates)
      .set(body)
      .where(eq(slotTemplates.id, id))
      .returning();
    return firstOrNotFound(rows, 'Slot template');
  });
}

export async function removeHours(
  context: CallerContext,
  { params }: EndpointInput<typeof deleteSlotTemplate>,
): Promise<void> {
  const { id, practiceId } = await findTemplate(context, params.id);
  await editCalendar(context, practiceId, ({ db }) =>
    db.delete(slotTemplates).where(eq(slotTemplates.id, id)),
  );
}
