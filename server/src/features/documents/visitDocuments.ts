import type { DocumentRequest } from '@vetpractice/contract/documents';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { isoText } from '../../platform/database/columns';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { firstOrNotFound } from '../../platform/refusal';
import { documents } from './tables';

// These pieces go into other features' statements, so they name their own aliases: d and w.
const DOCUMENT = sql.raw(`'id', d.id, 'appointmentId', d.appointment_id, 'type', w.type,
  'title', w.title, 'state', d.state, 'body', w.body, 'fields', w.fields, 'answers', d.answers,
  'signatureUrl', case when d.submitted_at is not null
    then '/api/documents/' || d.id || '/signature' end,
  'submittedAt', ${isoText('d.submitted_at')}, 'signedBy', d.signed_by,
  'acceptedAt', ${isoText('d.accepted_at')}, 'acceptedBy', d.accepted_by`);

/** A column with an appointment's documents. */
export function documentsOf(appointmentId: SQLWrapper): SQL<DocumentRequest[]> {
  return sql`(select coalesce(json_agg(json_build_object(${DOCUMENT}) order by d.position, d.id), '[]')
    from documents d join document_wordings w on w.id = d.wording_id
    where d.appointment_id = ${appointmentId})`;
}

/** Checks no access. */
export async function readDocument({ db }: Context, id: string): Promise<DocumentRequest> {
  const rows = await db
    .select({ document: sql<DocumentRequest>`json_build_object(${DOCUMENT})` })
    .from(sql`documents d join document_wordings w on w.id = d.wording_id`)
    .where(sql`d.id = ${id}`);
  return firstOrNotFound(rows, 'Document').document;
}

/**
 * The body of a CTE that sends each appointment in `source` the documents that its reason calls
 * for. `source` names a CTE with the columns `id`, `practice_id` and `reason`.
 */
export function sendDocuments(source: string): SQL {
  return sql`insert into documents (appointment_id, wording_id, position)
    select visit.id, t.wording_id, t.position
    from ${sql.identifier(source)} visit
    join document_templates t on t.practice_id = visit.practice_id
    where visit.reason <> all (t.skipped_reasons)
    returning *`;
}

/** For visits that will not take place. What is signed stays. */
export async function removePendingDocuments(
  { db }: Context,
  appointmentIds: string[],
): Promise<void> {
  await db
    .delete(documents)
    .where(and(isAnyOf(documents.appointmentId, appointmentIds), eq(documents.state, 'pending')));
}
