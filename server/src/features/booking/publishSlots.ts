import { MAX_SLOT_MINUTES, planSlots, weeklySlots } from '@vetpractice/contract/booking';
import { addMs, HOUR_MS, MINUTE_MS } from '@vetpractice/contract/time';
import { and, eq, gt, sql } from 'drizzle-orm';

import { transact, type Context } from '../../platform/context';
import { publishChange } from '../../platform/live/publish';
import type { Job } from '../../platform/outbox/jobs';
import { lockPractice, readPractice } from '../practice/readPractice';
import { closures, slots, slotTemplates } from './tables';

/** Runs `edit`, then makes the slots match the hours and closures as they are after it. */
export function editCalendar<C extends Context, Result>(
  outer: C,
  practiceId: string,
  edit: (context: C) => Promise<Result>,
): Promise<Result> {
  return transact(outer, async (context) => {
    await lockPractice(context, practiceId);
    const result = await edit(context);
    await bringSlotsInStep(context, practiceId);
    return result;
  });
}

async function bringSlotsInStep(context: Context, practiceId: string): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const practice = await readPractice(context, practiceId);
  const templates = await db
    .select()
    .from(slotTemplates)
    .where(eq(slotTemplates.practiceId, practiceId));
  const current = and(
    eq(slots.practiceId, practiceId),
    gt(slots.start, addMs(now, -MAX_SLOT_MINUTES * MINUTE_MS)),
  );
  const existing = await db
    .select()
    .from(slots)
    .where(current)
    .orderBy(slots.id)
    .for('no key update');
  const { added, changed } = planSlots(
    weeklySlots(templates, practice, now),
    existing.filter((slot) => slot.weekly),
    now,
  );

  await db.execute(sql`
    insert into ${slots} (practice_id, start, duration_min, capacity, weekly)
    select ${practiceId}::uuid, start, "durationMin", capacity, true
    from json_to_recordset(${JSON.stringify(added)}::text::json)
      as added(start timestamptz, "durationMin" int, capacity int)`);
  await db.execute(sql`
    update ${slots} set capacity = changed.capacity, withdrawn = changed.withdrawn
    from json_to_recordset(${JSON.stringify(changed)}::text::json)
      as changed(id uuid, capacity int, withdrawn boolean)
    where ${slots.id} = changed.id`);
  const inClosure = sql`exists (
    select from ${closures}
    where ${closures.practiceId} = ${slots.practiceId} and ${closures.end} > ${slots.start}
      and ${closures.start} < ${slots.start} + make_interval(mins => ${slots.durationMin}))`;
  await db
    .update(slots)
    .set({ closed: inClosure })
    .where(and(current, sql`${slots.closed} <> ${inClosure}`));
  await publishChange(context, [`practice:${practiceId}`], 'slot');
}

/** Call it when the practice's time zone or `bookingDays` has changed. */
export function publishSlots(context: Context, practiceId: string): Promise<void> {
  return editCalendar(context, practiceId, () => Promise.resolve());
}

export const publishSlotsJob: Job<{ practiceId: string }> = {
  kind: 'publish_slots',
  run: (context, { practiceId }) => publishSlots(context, practiceId),
};

/** Keeps every practice's slots `bookingDays` ahead. */
export const extendSlotsJob: Job = {
  kind: 'extend_slots',
  everyMs: HOUR_MS,
  async run(context) {
    const withHours = await context.db
      .selectDistinct({ practiceId: slotTemplates.practiceId })
      .from(slotTemplates);
    for (const { practiceId } of withHours) await publishSlots(context, practiceId);
  },
};
