import {
  fittingAnswers,
  type Answers,
  type DocumentRequest,
  type DocumentToSign,
} from '@vetpractice/contract/documents';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { visibleTo } from '../../platform/caller';
import type { CallerContext, Context } from '../../platform/context';
import { firstOrNotFound } from '../../platform/refusal';
import { appointments } from '../booking/tables';
import { pets } from '../pets/tables';
import { documents, documentWordings } from './tables';
import { documentsOf } from './visitDocuments';

/** For each pending document of a visit, the pet's latest answers to the same template. */
async function lastAnswersByDocument(
  { db }: Context,
  visit: { id: string; petId: string },
): Promise<Map<string, Answers | null>> {
  const earlier = alias(documents, 'earlier');
  const earlierWording = alias(documentWordings, 'earlier_wording');
  const rows = await db
    .selectDistinctOn([documents.id], { id: documents.id, answers: earlier.answers })
    .from(documents)
    .innerJoin(documentWordings, eq(documentWordings.id, documents.wordingId))
    .innerJoin(appointments, eq(appointments.petId, visit.petId))
    .innerJoin(earlier, eq(earlier.appointmentId, appointments.id))
    .innerJoin(earlierWording, eq(earlierWording.id, earlier.wordingId))
    .where(
      and(
        eq(documents.appointmentId, visit.id),
        eq(documents.state, 'pending'),
        eq(earlierWording.templateId, documentWordings.templateId),
        isNotNull(earlier.submittedAt),
      ),
    )
    .orderBy(documents.id, desc(earlier.submittedAt));
  return new Map(rows.map((row) => [row.id, row.answers]));
}

/** Consent is given afresh each time; only a medical history carries over. */
function startingAnswers(document: DocumentRequest, last?: Answers | null): Answers | null {
  return last && document.type === 'history_form' ? fittingAnswers(document.fields, last) : null;
}

export async function listVisitDocuments(
  context: CallerContext,
  id: string,
): Promise<{ petName: string; items: DocumentToSign[] }> {
  const rows = await context.db
    .select({ petId: pets.id, petName: pets.name, sent: documentsOf(appointments.id) })
    .from(appointments)
    .innerJoin(pets, eq(pets.id, appointments.petId))
    .where(and(eq(appointments.id, id), visibleTo(context.caller, appointments)));
  const { petId, petName, sent } = firstOrNotFound(rows, 'Appointment');
  const last = await lastAnswersByDocument(context, { id, petId });
  return {
    petName,
    items: sent.map((each) => ({ ...each, lastAnswers: startingAnswers(each, last.get(each.id)) })),
  };
}
