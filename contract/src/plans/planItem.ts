import { z } from 'zod';

import { emptyBody, endpoint, idParams, listOf, pageQuery, requiredText } from '../api';
import { instantSchema } from '../time';

export const PLAN_KINDS = ['vaccination', 'treatment', 'home_task'] as const;
export const planKindSchema = z.enum(PLAN_KINDS);
export type PlanKind = z.infer<typeof planKindSchema>;

export const planStateSchema = z.enum(['open', 'done', 'skipped']);
export type PlanState = z.infer<typeof planStateSchema>;

export const planItemSchema = z.object({
  id: z.string(),
  petId: z.string(),
  petName: z.string(),
  practiceId: z.string(),
  kind: planKindSchema,
  title: z.string(),
  dueAt: z.string(),
  /** The day of `dueAt` at the practice. */
  dueOn: z.string(),
  repeatDays: z.number().nullable(),
  state: planStateSchema,
  doneAt: z.string().nullable(),
});
export type PlanItem = z.infer<typeof planItemSchema>;

export const planItemInputSchema = z.object({
  kind: planKindSchema,
  title: requiredText(200),
  dueAt: instantSchema,
  repeatDays: z.int().min(1).max(3650).nullish(),
});

export const listPlanItems = endpoint({
  method: 'GET',
  path: '/pets/:id/plan-items',
  summary: "List a pet's plan: open items by due time, then closed ones, the latest first",
  access: 'user',
  params: idParams,
  query: pageQuery,
  response: listOf(planItemSchema),
  subjects: ['plan'],
});

export const listOpenPlanItems = endpoint({
  method: 'GET',
  path: '/plan-items',
  summary: "List the open items of the user's own living pets, by due time",
  access: 'user',
  query: pageQuery,
  response: listOf(planItemSchema),
  subjects: ['plan', 'pet'],
});

export const createPlanItem = endpoint({
  method: 'POST',
  path: '/pets/:id/plan-items',
  summary: "Add an item to a pet's plan",
  access: 'staff',
  params: idParams,
  body: planItemInputSchema,
  response: planItemSchema,
  creates: true,
  subjects: ['plan'],
});

export const getPlanItem = endpoint({
  method: 'GET',
  path: '/plan-items/:id',
  summary: 'Read a plan item',
  access: 'user',
  params: idParams,
  response: planItemSchema,
  subjects: ['plan'],
});

export const updatePlanItem = endpoint({
  method: 'PATCH',
  path: '/plan-items/:id',
  summary: 'Change an open plan item',
  access: 'staff',
  params: idParams,
  body: planItemInputSchema.partial(),
  response: planItemSchema,
  subjects: ['plan'],
});

export const finishPlanItem = endpoint({
  method: 'POST',
  path: '/plan-items/:id/done',
  summary: 'Mark an item done, which plans a repeating one again. Owners may for home tasks',
  access: 'user',
  params: idParams,
  body: emptyBody,
  response: planItemSchema,
  subjects: ['plan'],
});

export const reopenPlanItem = endpoint({
  method: 'POST',
  path: '/plan-items/:id/reopen',
  summary: 'Take back a tick on the same day, and with it the repeat that it planned',
  access: 'user',
  params: idParams,
  body: emptyBody,
  response: planItemSchema,
  subjects: ['plan'],
});

export const skipPlanItem = endpoint({
  method: 'POST',
  path: '/plan-items/:id/skip',
  summary: 'Skip an item, which also ends its repeats',
  access: 'staff',
  params: idParams,
  body: emptyBody,
  response: planItemSchema,
  subjects: ['plan'],
});
