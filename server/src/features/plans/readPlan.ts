import {
  MAX_PAGE_ROWS,
  type EndpointInput,
  type Page,
  type PageQuery,
} from '@vetpractice/contract/api';
import {
  isUpcomingTask,
  UPCOMING_TASK_DAYS,
  type listPlanItems,
  type PlanItem,
} from '@vetpractice/contract/plans';
import { addMs, dateAt, DAY_MS } from '@vetpractice/contract/time';
import { and, eq, getTableColumns, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { CallerContext, Context } from '../../platform/context';
import { keyset, type Keyset } from '../../platform/database/paging';
import { firstOrNotFound } from '../../platform/refusal';
import { zoneOffsets } from '../../platform/zones';
import { findPet } from '../pets/findPet';
import { pets } from '../pets/tables';
import { practices } from '../practice/tables';
import { planItems } from './tables';

type PlanRow = PlanItem & { closedAt: string | null; timezone: string };

async function selectItems(
  { db }: Context,
  condition: SQL | undefined,
  { after, order, limit }: Omit<Keyset, 'page'> = { after: undefined, order: [], limit: 1 },
): Promise<PlanRow[]> {
  const rows = await db
    .select({
      ...getTableColumns(planItems),
      petName: pets.name,
      practiceId: pets.practiceId,
      timezone: practices.timezone,
    })
    .from(planItems)
    .innerJoin(pets, eq(pets.id, planItems.petId))
    .innerJoin(practices, eq(practices.id, pets.practiceId))
    .where(and(condition, after))
    .orderBy(...order)
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    dueOn: dateAt(row.dueAt, zoneOffsets(row.timezone)),
    doneAt: row.state === 'done' ? row.closedAt : null,
  }));
}

/** Checks no access. */
export async function readPlanItem(context: Context, id: string): Promise<PlanItem> {
  return firstOrNotFound(await selectItems(context, eq(planItems.id, id)), 'Plan item');
}

export async function findPlanItem(context: CallerContext, id: string): Promise<PlanItem> {
  const item = await readPlanItem(context, id);
  await findPet(context, item.petId, 'Plan item');
  return item;
}

export async function pageOfPlan(
  context: CallerContext,
  { params, query }: EndpointInput<typeof listPlanItems>,
): Promise<Page<PlanItem>> {
  const pet = await findPet(context, params.id);
  const isClosed = sql`(${planItems.closedAt} is not null)::int`;
  const position = sql`1000 * coalesce(
    -extract(epoch from ${planItems.closedAt}), extract(epoch from ${planItems.dueAt}))`;
  const paging = keyset(query, 'asc', [isClosed, position, planItems.id]);
  const rows = await selectItems(context, eq(planItems.petId, pet.id), paging);
  return paging.page(rows, ({ closedAt, dueAt, id }) =>
    closedAt ? [1, -Date.parse(closedAt), id] : [0, Date.parse(dueAt), id],
  );
}

export async function pageOfOpenItems(
  context: CallerContext,
  query: PageQuery,
  narrowed?: SQL,
): Promise<Page<PlanRow>> {
  const paging = keyset(query, 'asc', [planItems.dueAt, planItems.id]);
  const ownAndOpen = and(
    inArray(pets.clientId, context.caller.clientIds),
    isNull(pets.deletedAt),
    isNull(pets.deceasedOn),
    eq(planItems.state, 'open'),
    narrowed,
  );
  return paging.page(await selectItems(context, ownAndOpen, paging), (row) => [row.dueAt, row.id]);
}

/** For Home: the caller's open items that are overdue or due within a week. */
export async function ownUpcomingTasks(context: CallerContext): Promise<PlanItem[]> {
  const now = context.clock.now();
  // Wide enough for any zone; the rule then decides by each practice's own day.
  const near = lt(planItems.dueAt, addMs(now, (UPCOMING_TASK_DAYS + 2) * DAY_MS));
  const { items } = await pageOfOpenItems(context, { limit: MAX_PAGE_ROWS }, near);
  return items.filter((item) => isUpcomingTask(item, dateAt(now, zoneOffsets(item.timezone))));
}
