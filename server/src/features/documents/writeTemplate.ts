import type { DocumentTemplate } from '@vetpractice/contract/documents';

import type { Context } from '../../platform/context';
import { documentTemplates, documentWordings } from './tables';

/** Stores the text as a new wording and points the template, new or not, at it. */
export async function writeTemplate(
  { db }: Context,
  position: number,
  { id, practiceId, skippedReasons, sample, ...wording }: DocumentTemplate,
): Promise<void> {
  const wordingId = crypto.randomUUID();
  const current = { wordingId, skippedReasons, sample };
  await db.insert(documentWordings).values({ ...wording, id: wordingId, templateId: id });
  await db
    .insert(documentTemplates)
    .values({ ...current, id, practiceId, position })
    .onConflictDoUpdate({ target: documentTemplates.id, set: current });
}
