import {
  MAX_DOCUMENT_TEMPLATES,
  type DocumentTemplate,
  type TemplateInput,
} from '@vetpractice/contract/documents';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import { transact, type CallerContext, type Context } from '../../platform/context';
import { publishChange } from '../../platform/live/publish';
import { conflict, firstOrNotFound } from '../../platform/refusal';
import { documentTemplates, documentWordings } from './tables';
import { writeTemplate } from './writeTemplate';

export function listTemplates(
  { db, caller }: CallerContext,
  practiceId?: string,
): Promise<(DocumentTemplate & { position: number })[]> {
  return db
    .select({ ...getTableColumns(documentWordings), ...getTableColumns(documentTemplates) })
    .from(documentTemplates)
    .innerJoin(documentWordings, eq(documentWordings.id, documentTemplates.wordingId))
    .where(eq(documentTemplates.practiceId, practiceFor(caller, 'staff', practiceId)))
    .orderBy(documentTemplates.position, documentTemplates.id);
}

export async function findTemplate(
  { db, caller }: CallerContext,
  id: string,
): Promise<typeof documentTemplates.$inferSelect> {
  const atWork = inArray(documentTemplates.practiceId, caller.staffPracticeIds);
  const rows = await db
    .select()
    .from(documentTemplates)
    .where(and(eq(documentTemplates.id, id), atWork));
  return firstOrNotFound(rows, 'Template');
}

function announce(context: Context, practiceId: string): Promise<void> {
  return publishChange(context, [`staff:${practiceId}`], 'document_template');
}

async function saveReviewed(
  context: Context,
  { id, practiceId, position }: { id: string; practiceId: string; position: number },
  input: TemplateInput,
): Promise<DocumentTemplate> {
  const template = { ...input, id, practiceId, sample: false };
  await writeTemplate(context, position, template);
  await announce(context, practiceId);
  return template;
}

export function createTemplate(
  outer: CallerContext,
  input: TemplateInput & { practiceId?: string },
): Promise<DocumentTemplate> {
  const practiceId = practiceFor(outer.caller, 'staff', input.practiceId);
  return transact(outer, async (context) => {
    const existing = await listTemplates(context, practiceId);
    const limit = MAX_DOCUMENT_TEMPLATES;
    if (existing.length >= limit) {
      throw conflict('too_many_templates', `A practice has at most ${limit} templates`, { limit });
    }
    const position = (existing.at(-1)?.position ?? -1) + 1;
    return saveReviewed(context, { id: crypto.randomUUID(), practiceId, position }, input);
  });
}

export function replaceTemplate(
  outer: CallerContext,
  id: string,
  input: TemplateInput,
): Promise<DocumentTemplate> {
  return transact(outer, async (context) =>
    saveReviewed(context, await findTemplate(context, id), input),
  );
}

export async function deleteTemplate(context: CallerContext, id: string): Promise<void> {
  const { practiceId } = await findTemplate(context, id);
  await context.db.delete(documentTemplates).where(eq(documentTemplates.id, id));
  await announce(context, practiceId);
}
